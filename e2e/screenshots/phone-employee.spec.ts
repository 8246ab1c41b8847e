import { createApiClient } from '../support/api-client';
import {
  dispatchAction,
  phoneClient,
  phoneClientWithoutMap,
} from './support/phone-client';
import { simulateShift, startShift } from './support/phone-shift-steps';
import { createSessionApi, openTask } from './support/phone-steps';
import { defineScenes } from './support/scenes';
import { toStaticScenes } from './support/phone-scenes';

async function viewAsManager(page) {
  const { user } = await (await createSessionApi(page)).get('/auth/session');
  const { token } = await createApiClient().post('/auth/login', {
    login: 'marta.roth',
    password: process.env.E2E_DEMO_PASSWORD,
  });
  await createApiClient(token).get(`/units/${user.unitId}`);
}

async function simulateRefusedMessage(page) {
  const contacts = await (await createSessionApi(page)).get('/contacts');
  await dispatchAction(page, 'outbox/messageQueued', {
    id: crypto.randomUUID(),
    recipientId: contacts.find(contact => contact.displayName === 'Marta Roth')
      .userId,
    text: 'I need the key for the boiler room.',
    queuedAt: new Date().toISOString(),
    failure: { status: 409, code: 'recipientDeactivated' },
  });
}

const DATA_DELETION = ['Settings', 'Delete my data'];

defineScenes(
  phoneClient,
  'jonas.weber',
  toStaticScenes({
    'employee-task-detail': [startShift, openTask('Replace boiler valve')],
    'employee-history': ['My History', 'Distance'],
  }),
);

defineScenes(phoneClientWithoutMap, 'jonas.weber', [
  { name: 'my-history', steps: ['My History'], emptyPath: /shifts/ },
  { name: 'tracking-notice', steps: ['Settings', 'Tracking notice'] },
  {
    name: 'access-log',
    steps: [viewAsManager, 'Settings', 'Who viewed my location'],
    emptyPath: /access-events/,
  },
  { name: 'data-deletion', steps: DATA_DELETION },
  ...toStaticScenes({
    'data-deletion-sheet': [...DATA_DELETION, 'Request deletion'],
    'employee-conversation': [startShift, 'Chats', 'Marta Roth'],
    'employee-settings': ['Settings'],
    'sign-out-on-shift-sheet': [
      simulateShift({ queuedFixCount: 1_240 }),
      'Settings',
      'Sign out',
    ],
    'conversation-refused-message': [
      simulateRefusedMessage,
      'Chats',
      'Marta Roth',
    ],
    'sign-out-unsent-message-sheet': [
      simulateRefusedMessage,
      'Settings',
      'Sign out',
    ],
  }),
]);

defineScenes(
  phoneClientWithoutMap,
  'felix.brandt',
  toStaticScenes({ 'data-deletion-pending': DATA_DELETION }),
);
