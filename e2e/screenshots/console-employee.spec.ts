import { consoleClient } from './support/console-client';
import { defineScenes } from './support/scenes';

defineScenes(consoleClient, 'amira.haddad', [
  { name: 'my-history', path: '/history', isStatic: true },
  { name: 'tracking-notice', path: '/settings/tracking-notice' },
  {
    name: 'access-log',
    path: '/settings/access-log',
    emptyPath: /access-events/,
  },
  { name: 'my-data', path: '/settings/my-data' },
  {
    name: 'request-deletion',
    path: '/settings/my-data?dialog=requestDeletion',
    isStatic: true,
  },
  { name: 'forbidden', path: '/admin/users', isStatic: true },
]);
