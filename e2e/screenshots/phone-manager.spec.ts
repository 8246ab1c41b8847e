import {
  clearApiCache,
  phoneClientWithoutMap,
  reloadMessaging,
} from './support/phone-client';
import { openTask, typeAddress, typeText } from './support/phone-steps';
import { defineScenes } from './support/scenes';
import { toScrolledScenes, toStaticScenes } from './support/phone-scenes';

/** Exempts the alerts from the intercepted requests, so that one can open a unit that is not cached. */
async function reloadAlerts(page) {
  await page.route(/\/alerts/, route => route.continue());
  await clearApiCache(page);
}

const ALERTS = ['Units', /^Alerts/];
const UNIT_ALERT = /^(Arrived at|Left) /;

defineScenes(phoneClientWithoutMap, 'marta.roth', [
  { name: 'map-unavailable', isStatic: true },
  { name: 'alerts', steps: ALERTS, emptyPath: /alerts/ },
  { name: 'alert-settings', steps: [...ALERTS, 'Alert settings'] },
  {
    name: 'unit-detail-from-alert',
    steps: [...ALERTS, UNIT_ALERT],
    refetchSteps: ['Back', reloadAlerts, UNIT_ALERT],
    states: ['error', 'loading'],
  },
  { name: 'units', steps: ['Units'], emptyPath: /^\/units$/ },
  { name: 'tasks', steps: ['Tasks'], emptyPath: /tasks/ },
  {
    name: 'chats',
    steps: ['Chats'],
    refetchSteps: [reloadMessaging],
    emptyPath: /conversations/,
  },
  {
    name: 'conversation',
    steps: ['Chats', 'Jonas Weber'],
    refetchSteps: [reloadMessaging],
  },
  {
    name: 'new-conversation',
    steps: ['Chats', 'New message'],
    emptyPath: /contacts/,
  },
  {
    name: 'group-message',
    steps: ['Chats', 'New message', 'Group message'],
    emptyPath: /units/,
  },
  ...toScrolledScenes({ 'task-editor-end': ['New task', 'In 2 hours'] }),
  ...toStaticScenes({
    'conversation-empty': ['Chats', 'New message', 'Nora Klein'],
    'conversation-too-long': [
      'Chats',
      'New message',
      'Nora Klein',
      typeText('Message', 'Check the pump. '.repeat(126)),
    ],
    'units-no-matches': [
      'Units',
      typeText('Search people and vehicles', 'Zebedee'),
    ],
    'team-filter-sheet': ['Units', 'All teams'],
    'history-map-unavailable': [
      'Units',
      typeText('Search people and vehicles', 'Amira'),
      'Amira Haddad',
      'History',
    ],
    'place-picker-map-unavailable': ['New task', 'Pick on the map'],
    'tasks-done': ['Tasks', 'Done'],
    'task-detail-cancelled': ['Tasks', 'Done', 'Cancelled'],
    'cancel-task-sheet': [openTask('Inspect heat pump'), 'Cancel task'],
    'task-editor': ['New task'],
    'task-editor-invalid': ['New task', 'Send task'],
    'task-editor-suggestions': ['New task', typeAddress('Place')],
    'address-search': [
      'New task',
      'Pick on the map',
      typeAddress('Search for an address'),
    ],
    'task-assignee-picker': ['New task', 'Choose a person or vehicle'],
    'date-picker': ['New task', 'Date and time (optional)'],
    'discard-sheet': ['New task', typeText('Title', 'Replace pump'), 'Back'],
  }),
]);
