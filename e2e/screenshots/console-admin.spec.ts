import { consoleClient } from './support/console-client';
import {
  chooseImportSample,
  fillInput,
  pressButton,
  selectOption,
  selectRowAction,
} from './support/console-steps';
import { logFleetReport } from './support/response-states';
import { defineScenes } from './support/scenes';

/** Answers in place of the server, because a real import would change the other scenes. */
async function submitImport(page) {
  const json = {
    invitations: [{ activationCode: 'first' }, { activationCode: 'second' }],
    trackerCount: 3,
    basicPhoneCount: 2,
    newTeamCount: 1,
  };
  await page.route(/\/imports\?/, route => route.fulfill({ json }), {
    times: 1,
  });
  await page.getByRole('button', { name: /^Import \d+ rows/ }).click();
  await page.getByText('Import complete').waitFor();
}

const chooseValidFile = chooseImportSample('new-branch.csv');

defineScenes(consoleClient, 'ines.vogel', [
  { name: 'users', path: '/admin/users' },
  { name: 'users-no-matches', path: '/admin/users?search=zz', isStatic: true },
  {
    name: 'user-menu',
    path: '/admin/users',
    steps: ['Actions for Clara Jansen'],
    isStatic: true,
  },
  { name: 'invite-user', path: '/admin/users?dialog=app', isStatic: true },
  {
    name: 'invite-user-invalid',
    path: '/admin/users?dialog=app',
    steps: ['Create invitation'],
    isStatic: true,
  },
  {
    name: 'discard-changes',
    path: '/admin/users?dialog=app',
    steps: [fillInput('Name', 'Luca'), 'Cancel'],
    isStatic: true,
  },
  {
    name: 'rename',
    path: '/admin/users',
    steps: [selectRowAction('Clara Jansen', 'Rename')],
    isStatic: true,
  },
  {
    name: 'change-role',
    path: '/admin/users',
    steps: [selectRowAction('Clara Jansen', 'Change role')],
    states: ['long'],
  },
  {
    name: 'reset-password',
    path: '/admin/users',
    steps: [selectRowAction('Clara Jansen', 'Reset password')],
    isStatic: true,
  },
  {
    name: 'invitation-code',
    path: '/admin/users',
    steps: [
      selectRowAction('Bruno Keller', 'Create a new code'),
      pressButton('Create a new code'),
    ],
    isStatic: true,
  },
  {
    name: 'deactivate-user',
    path: '/admin/users',
    steps: [selectRowAction('Clara Jansen', 'Deactivate account')],
    states: ['long'],
  },
  {
    name: 'file-deletion',
    path: '/admin/users',
    steps: [selectRowAction('Clara Jansen', 'Request data deletion')],
    isStatic: true,
  },
  { name: 'units', path: '/admin/units', emptyPath: /units/ },
  { name: 'add-unit', path: '/admin/units?dialog=add', isStatic: true },
  { name: 'add-tracker', path: '/admin/units?dialog=tracker', isStatic: true },
  {
    name: 'add-basic-phone',
    path: '/admin/units?dialog=network',
    isStatic: true,
  },
  {
    name: 'request-consent',
    path: '/admin/units?search=Yusuf',
    steps: [selectRowAction('Yusuf Aydin', 'Ask for consent again')],
    isStatic: true,
  },
  {
    name: 'remove-unit',
    path: '/admin/units?search=Van',
    steps: [selectRowAction('Van 02', 'Remove unit')],
    isStatic: true,
  },
  {
    name: 'removed-units',
    path: '/admin/units?filter=archived',
    emptyPath: /archived-units/,
  },
  { name: 'teams', path: '/admin/teams', emptyPath: /teams/ },
  {
    name: 'team-editor',
    path: '/admin/teams',
    steps: ['Edit team'],
    states: ['long'],
  },
  {
    name: 'delete-team',
    path: '/admin/teams',
    steps: [selectRowAction('Warehouse', 'Delete team')],
    isStatic: true,
  },
  { name: 'drivers', path: '/admin/drivers', emptyPath: /units/ },
  {
    name: 'driver-editor',
    path: '/admin/drivers',
    steps: ['Change'],
    states: ['long'],
  },
  { name: 'import', path: '/admin/import', isStatic: true },
  {
    name: 'import-review',
    path: '/admin/import',
    steps: [chooseValidFile],
    isStatic: true,
  },
  {
    name: 'import-errors',
    path: '/admin/import',
    steps: [chooseImportSample('new-branch-with-errors.csv')],
    isStatic: true,
  },
  {
    name: 'import-result',
    path: '/admin/import',
    steps: [chooseValidFile, submitImport],
    isStatic: true,
  },
  {
    name: 'import-leave',
    path: '/admin/import',
    steps: [chooseValidFile, submitImport, 'View units'],
    isStatic: true,
  },
  {
    name: 'deletion-queue',
    path: '/admin/deletion-requests',
    emptyPath: /deletion/,
  },
  {
    name: 'complete-deletion',
    path: '/admin/deletion-requests',
    steps: ['Delete data'],
    isStatic: true,
  },
  {
    name: 'reject-deletion',
    path: '/admin/deletion-requests',
    steps: ['Reject'],
    isStatic: true,
  },
  { name: 'audit-log', path: '/admin/audit-log', emptyPath: /audit/ },
  {
    name: 'audit-log-fleet-report',
    path: '/admin/users',
    steps: [logFleetReport, 'Audit log'],
    isStatic: true,
  },
  {
    name: 'audit-log-expanded',
    path: '/admin/users',
    steps: [logFleetReport, 'Audit log', 'Show more'],
    isStatic: true,
  },
  { name: 'company', path: '/admin/company' },
  {
    name: 'notice-editor',
    path: '/admin/company?dialog=notice',
    isStatic: true,
  },
  {
    name: 'change-time-zone',
    path: '/admin/company',
    steps: [
      page => page.getByPlaceholder('Search by city').fill('Lisbon'),
      selectOption('Lisbon'),
    ],
    isStatic: true,
  },
  {
    name: 'change-retention',
    path: '/admin/company',
    steps: [
      page => page.getByLabel('Keep history').first().click(),
      selectOption('30 days'),
    ],
    isStatic: true,
  },
  { name: 'settings', path: '/settings', isStatic: true },
  {
    name: 'change-password',
    path: '/settings?dialog=password',
    isStatic: true,
  },
  {
    name: 'account-menu',
    path: '/settings',
    steps: [/^Account:/],
    isStatic: true,
  },

  { name: 'not-found', path: '/missing', isStatic: true },
]);

defineScenes(consoleClient, 'emma.lind', [
  { name: 'map-new-company', path: '/map', isStatic: true },
]);
