import { consoleClient } from './support/console-client';
import { defineScenes } from './support/scenes';

defineScenes(consoleClient, 'ines.vogel', [
  { name: 'users', path: '/admin/users' },
  { name: 'invite-user', path: '/admin/users?dialog=app', isStatic: true },
  { name: 'units', path: '/admin/units', emptyPath: /units/ },
  { name: 'add-unit', path: '/admin/units?dialog=add', isStatic: true },
  { name: 'add-tracker', path: '/admin/units?dialog=tracker', isStatic: true },
  {
    name: 'removed-units',
    path: '/admin/units?filter=archived',
    emptyPath: /archived-units/,
  },
  { name: 'teams', path: '/admin/teams', emptyPath: /teams/ },
  { name: 'team-editor', path: '/admin/teams?dialog=newTeam', isStatic: true },
  { name: 'drivers', path: '/admin/drivers', emptyPath: /units/ },
  { name: 'import', path: '/admin/import', isStatic: true },
  {
    name: 'deletion-queue',
    path: '/admin/deletion-requests',
    emptyPath: /deletion/,
  },
  { name: 'audit-log', path: '/admin/audit-log', emptyPath: /audit/ },
  { name: 'company', path: '/admin/company' },
  { name: 'settings', path: '/settings', isStatic: true },
  {
    name: 'change-password',
    path: '/settings?dialog=password',
    isStatic: true,
  },
  { name: 'not-found', path: '/missing', isStatic: true },
]);
