import type { AppContext } from '../../src/app-context.ts';
import { listUserConversations } from '../../src/chat/conversation-repository.ts';
import { markConversationRead } from '../../src/chat/conversation-service.ts';
import { sendMessage } from '../../src/chat/message-service.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { MANAGER_NAME } from '../demo-accounts.ts';
import { createSeededUuid } from '../seeded-random.ts';
import {
  getDemoCaller,
  type SeedContext,
  type SeedEvent,
} from './seed-context.ts';

/** Newer messages stay unread. */
const READ_AGE_MINUTES = 12;
const DAY_MINUTES = 24 * 60;

/** The direction is as the manager sees it. */
type DemoMessage = [
  ageMinutes: number,
  direction: 'sent' | 'received',
  text: string,
];

const MESSAGES_BY_CONTACT: Record<string, DemoMessage[]> = {
  'Amira Haddad': [
    [
      48,
      'received',
      'The flue here needs a new seal. I had one with me, so no second visit.',
    ],
    [46, 'sent', 'Perfect. Add it to the job sheet, please.'],
    [3, 'received', 'Packing up now. Is there parking at the next one?'],
  ],
  'Deniz Kaya': [
    [31, 'sent', 'Can you and Lena collect the new cylinder from the depot?'],
    [29, 'received', 'On our way.'],
    [8, 'received', 'We’re here. They are still unloading the delivery.'],
    [7, 'received', 'My battery is nearly flat, so call Lena if you need us.'],
  ],
  'Elif Demir': [
    [16, 'received', 'Taking my break in ten minutes. I’ll pause sharing.'],
    [15, 'sent', 'Of course, enjoy.'],
  ],
  'Ines Vogel': [
    [95, 'sent', 'Van 11 has gone quiet again.'],
    [
      88,
      'received',
      'The tracker’s power lead is loose. I’ve booked the workshop.',
    ],
  ],
  'Jonas Weber': [
    [
      DAY_MINUTES + 2,
      'received',
      'We’re down to the last box of 22 mm fittings.',
    ],
    [DAY_MINUTES, 'sent', 'Thanks, I’ll order more today.'],
    [24, 'received', 'I’ll do the valve as soon as I’m back on shift.'],
    [23, 'sent', 'Thanks. Park in the courtyard, the gate is open.'],
    [19, 'received', 'Will do.'],
  ],
  'Pieter Smit': [
    [10, 'sent', 'Your phone stopped reporting. Is everything all right?'],
  ],
  'Tomasz Nowak': [
    [66, 'sent', 'The customer has moved the radiator job to next week.'],
    [63, 'received', 'Understood. I have time for another one, then.'],
  ],
};

async function sendDemoMessage(
  context: AppContext,
  contactName: string,
  [, direction, text]: DemoMessage,
): Promise<void> {
  const manager = await getDemoCaller(context, MANAGER_NAME);
  const contact = await getDemoCaller(context, contactName);
  const [sender, recipient] =
    direction === 'sent' ? [manager, contact] : [contact, manager];
  await sendMessage(context, sender, {
    id: createSeededUuid(`message ${contactName} ${text}`),
    recipientId: recipient.userId,
    text,
  });
}

async function markAllConversationsRead(context: AppContext): Promise<void> {
  const manager = await getDemoCaller(context, MANAGER_NAME);
  const conversations = await listUserConversations(
    context.database,
    manager.companyId,
    manager.userId,
  );
  for (const { id, memberIds, lastSequence } of conversations) {
    for (const userId of memberIds) {
      await markConversationRead(
        context,
        { ...manager, userId },
        { conversationId: id, sequence: lastSequence },
      );
    }
  }
}

export function listMessageEvents({ seedTimeMs }: SeedContext): SeedEvent[] {
  const sendEvents = Object.entries(MESSAGES_BY_CONTACT).flatMap(
    ([contactName, messages]) =>
      messages.map((message): SeedEvent => ({
        timeMs: seedTimeMs - message[0] * MINUTE_MS,
        run: context => sendDemoMessage(context, contactName, message),
      })),
  );
  return [
    ...sendEvents,
    {
      timeMs: seedTimeMs - READ_AGE_MINUTES * MINUTE_MS,
      run: markAllConversationsRead,
    },
  ];
}
