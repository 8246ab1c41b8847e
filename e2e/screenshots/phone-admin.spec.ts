import { randomInt } from 'node:crypto';
import moment from 'moment';
import { clearApiCache, phoneClientWithoutMap } from './support/phone-client';
import { typeText } from './support/phone-steps';
import { corruptAuditLog, replaceResponse } from './support/response-states';
import { defineScenes } from './support/scenes';
import { toScrolledScenes, toStaticScenes } from './support/phone-scenes';

const addEarlierDriver = replaceResponse('/driver-assignments', [
  {
    id: 'earlier-assignment',
    driverName: 'Lena Hoffmann',
    startedAt: moment().subtract(40, 'days').toISOString(),
    endedAt: moment().subtract(9, 'days').toISOString(),
  },
]);

const ADMIN = ['Settings', 'Users, units and privacy'];
const manageUnit = name => [
  ...ADMIN,
  'Units',
  typeText('Name, ID or number', name),
  name,
];

const DELETION_QUEUE = [...ADMIN, 'Deletion requests'];
const INVITATION = [...ADMIN, 'Invite a person'];
const MANAGE_UNIT = manageUnit('Oskar Lund');
const MANAGE_VEHICLE = manageUnit('Van 05');
const MANAGE_USER = [...ADMIN, 'Users', 'Amira Haddad'];
const TEAM = [...ADMIN, 'Teams', 'Warehouse'];

defineScenes(phoneClientWithoutMap, 'ines.vogel', [
  { name: 'admin', steps: ADMIN },
  { name: 'users', steps: [...ADMIN, 'Users'] },
  { name: 'manage-user', steps: MANAGE_USER },
  { name: 'managed-units', steps: [...ADMIN, 'Units'], emptyPath: /units/ },
  { name: 'manage-unit', steps: MANAGE_UNIT },
  {
    name: 'removed-units',
    steps: [...ADMIN, 'Removed units'],
    emptyPath: /archived-units/,
  },
  { name: 'teams', steps: [...ADMIN, 'Teams'], emptyPath: /teams/ },
  { name: 'team-editor', steps: TEAM },
  { name: 'deletion-queue', steps: DELETION_QUEUE, emptyPath: /deletion/ },
  { name: 'audit-log', steps: [...ADMIN, 'Audit log'], emptyPath: /audit/ },
  ...toScrolledScenes({ 'settings-end': ['Settings'], 'admin-end': ADMIN }),
  ...toStaticScenes({
    settings: ['Settings'],
    'change-password': ['Settings', 'Change password'],
    'theme-sheet': ['Settings', 'Theme'],
    'language-sheet': ['Settings', 'Language'],
    'distance-unit-sheet': ['Settings', 'Distances'],
    'sign-out-sheet': ['Settings', 'Sign out'],
    'invite-user': INVITATION,
    'invite-user-refused': [
      ...INVITATION,
      typeText('Name', 'Jonas Weber'),
      typeText('Login', 'jonas.weber'),
      'Create invitation',
    ],
    'invitation-code': [
      ...INVITATION,
      typeText('Name', 'Robin Achterberg'),
      typeText('Login', `robin.${randomInt(10_000)}`),
      'Manager',
      'Create invitation',
    ],
    'role-sheet': [...MANAGE_USER, 'Role'],
    'change-role-sheet': [...MANAGE_USER, 'Role', 'Admin'],
    'reset-password-sheet': [...MANAGE_USER, 'Reset password'],
    'deactivate-user-sheet': [...MANAGE_USER, 'Deactivate account'],
    'request-deletion-sheet': [...MANAGE_USER, 'Request data deletion'],
    'add-unit': [...ADMIN, 'Units', 'Add a unit'],
    'add-tracker': [...ADMIN, 'Add a tracker'],
    'add-basic-phone': [...ADMIN, 'Add a basic phone'],
    'manage-unit-consent-pending': manageUnit('Yusuf Aydin'),
    'manage-vehicle': MANAGE_VEHICLE,
    'driver-picker': [...MANAGE_VEHICLE, 'Change driver'],
    'earlier-drivers-sheet': [
      addEarlierDriver,
      clearApiCache,
      ...MANAGE_VEHICLE,
      'Earlier drivers',
    ],
    rename: [...MANAGE_UNIT, 'Rename'],
    'remove-unit-sheet': [...MANAGE_UNIT, 'Remove unit'],
    'new-team': [...ADMIN, 'Teams', 'New team'],
    'delete-team-sheet': [...TEAM, 'Delete team'],
    'reject-deletion': [...DELETION_QUEUE, 'Reject'],
    'complete-deletion-sheet': [...DELETION_QUEUE, 'Delete data'],
    'time-zone': [...ADMIN, 'Time zone'],
    'time-zone-sheet': [
      ...ADMIN,
      'Time zone',
      typeText('Search by city', 'Amsterdam'),
      'Amsterdam',
    ],
    'notice-editor': [...ADMIN, 'Tracking notice'],
    'retention-sheet': [...ADMIN, 'Keep history'],
    'shorten-retention-sheet': [...ADMIN, 'Keep history', '30 days'],
  }),
  {
    name: 'crash',
    steps: [corruptAuditLog, ...ADMIN, 'Audit log'],
    isStatic: true,
    hasPageError: true,
  },
]);
