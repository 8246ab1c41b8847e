import { chooseAccountMenuItem } from '../support/console-app';
import { consoleClient } from './support/console-client';
import {
  fillInput,
  pressButton,
  selectRowAction,
  waitForText,
} from './support/console-steps';
import { interceptRequests } from './support/response-states';
import { defineScenes } from './support/scenes';

const requestSignOut = page => chooseAccountMenuItem(page, 'Sign out');

const reloadPage = page => page.reload();

const blockAuditLogChunk = page =>
  page.route(/AuditLogPage/, route => route.abort());

/** Answers in place of the server, because a real deletion would change the other scenes. */
const stubTeamDeletion = page =>
  page.route('**/teams/*', route => route.fulfill({ status: 204 }));

/** Toasts do not time out while the pointer is over one. */
async function hoverToast(page) {
  await page
    .getByRole('status')
    .filter({ hasText: 'Warehouse' })
    .dispatchEvent('mouseover');
}

/** Toasts and a failed chunk import outlive a navigation. */
const reloadingClient = { ...consoleClient, cleanUp: reloadPage };

defineScenes(reloadingClient, 'ines.vogel', [
  {
    name: 'splash',
    path: '/settings',
    steps: [interceptRequests('/auth/session', 'loading'), reloadPage],
    isStatic: true,
    isEnglishOnly: true,
  },
  {
    name: 'session-error',
    path: '/settings',
    steps: [interceptRequests('/auth/session', 'error'), reloadPage],
    isStatic: true,
  },
  {
    name: 'page-error',
    path: '/admin/users',
    steps: [
      blockAuditLogChunk,
      'Audit log',
      waitForText('This page stopped working'),
    ],
    isStatic: true,
  },
  {
    name: 'toasts',
    path: '/admin/teams',
    steps: [
      stubTeamDeletion,
      selectRowAction('Warehouse', 'Delete team'),
      pressButton('Delete team'),
      hoverToast,
      interceptRequests('/auth/logout', 'error'),
      requestSignOut,
      waitForText('You are still signed in'),
    ],
    isStatic: true,
    isEnglishOnly: true,
  },
  {
    name: 'sign-out',
    path: '/chats?dialog=new',
    steps: ['Nora Klein', fillInput('Message', 'Can you take'), requestSignOut],
    isStatic: true,
  },
]);
