import { randomInt } from 'node:crypto';
import { fillField } from '../support/user-actions';
import { phoneClientWithoutMap } from './support/phone-client';
import { defineScenes } from './support/scenes';

async function fillInvitation(page) {
  await fillField(page, 'Name', 'Robin Achterberg');
  await fillField(page, 'Login', `robin.${randomInt(10_000)}`);
}

const ADMIN = ['Settings', 'Users, units and privacy'];
const DELETION_QUEUE = [...ADMIN, 'Deletion requests'];
const MANAGE_UNIT = [...ADMIN, 'Units', 'Oskar Lund'];

defineScenes(phoneClientWithoutMap, 'ines.vogel', [
  { name: 'settings', steps: ['Settings'], isStatic: true },
  {
    name: 'change-password',
    steps: ['Settings', 'Change password'],
    isStatic: true,
  },
  { name: 'language-sheet', steps: ['Settings', 'Language'], isStatic: true },
  { name: 'sign-out-sheet', steps: ['Settings', 'Sign out'], isStatic: true },
  { name: 'admin', steps: ADMIN },
  { name: 'users', steps: [...ADMIN, 'Users'] },
  { name: 'manage-user', steps: [...ADMIN, 'Users', 'Amira Haddad'] },
  { name: 'invite-user', steps: [...ADMIN, 'Invite a person'], isStatic: true },
  {
    name: 'invitation-code',
    steps: [
      ...ADMIN,
      'Invite a person',
      fillInvitation,
      'Manager',
      'Create invitation',
    ],
    isStatic: true,
  },
  { name: 'add-tracker', steps: [...ADMIN, 'Add a tracker'], isStatic: true },
  {
    name: 'add-basic-phone',
    steps: [...ADMIN, 'Add a basic phone'],
    isStatic: true,
  },
  { name: 'managed-units', steps: [...ADMIN, 'Units'], emptyPath: /units/ },
  {
    name: 'add-unit',
    steps: [...ADMIN, 'Units', 'Add a unit'],
    isStatic: true,
  },
  { name: 'manage-unit', steps: MANAGE_UNIT },
  { name: 'rename', steps: [...MANAGE_UNIT, 'Rename'], isStatic: true },
  {
    name: 'removed-units',
    steps: [...ADMIN, 'Removed units'],
    emptyPath: /archived-units/,
  },
  { name: 'teams', steps: [...ADMIN, 'Teams'], emptyPath: /teams/ },
  { name: 'team-editor', steps: [...ADMIN, 'Teams', 'New team'] },
  { name: 'deletion-queue', steps: DELETION_QUEUE, emptyPath: /deletion/ },
  {
    name: 'reject-deletion',
    steps: [...DELETION_QUEUE, 'Reject'],
    isStatic: true,
  },
  { name: 'audit-log', steps: [...ADMIN, 'Audit log'], emptyPath: /audit/ },
  { name: 'time-zone', steps: [...ADMIN, 'Time zone'], isStatic: true },
  {
    name: 'notice-editor',
    steps: [...ADMIN, 'Tracking notice'],
    isStatic: true,
  },
]);
