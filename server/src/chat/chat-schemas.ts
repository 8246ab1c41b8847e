import { z } from 'zod';
import { roleSchema } from '../auth/caller.ts';
import {
  createNumericParameter,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/common-schemas.ts';
import { taskSchema } from '../tasks/task-schemas.ts';

const MAX_GROUP_SIZE = 1_000;

const sequenceSchema = z.int32().min(0);
const sequenceParameterSchema = createNumericParameter(sequenceSchema);
const messageTextSchema = createTextSchema(1, 2_000);
const messageIdSchema = idSchema.meta({
  description: 'Created by the client, so that a resend is stored once.',
});

const messageKindSchema = z.enum(['text', 'task', 'taskCancellation']).meta({
  id: 'MessageKind',
  description: "For the two task kinds, the message's text is the task title.",
});

export const contactSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    role: roleSchema,
    unitId: idSchema.nullable(),
  })
  .meta({ id: 'Contact' });

const conversationMemberSchema = z
  .object({
    ...contactSchema.shape,
    isActive: z.boolean(),
    readSequence: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: 'ConversationMember' });

const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequence: z.int().meta({
      description:
        'Counts from 1 in each conversation, in commit order. Deleted messages leave gaps.',
    }),
    senderId: idSchema,
    kind: messageKindSchema,
    text: z.string(),
    taskId: idSchema.nullable(),
    task: taskSchema.nullable(),
    sentAt: timestampSchema,
    readBy: z.array(idSchema),
  })
  .meta({ id: 'Message' });

const messagePreviewSchema = messageSchema
  .pick({
    sequence: true,
    senderId: true,
    kind: true,
    text: true,
  })
  .meta({ id: 'MessagePreview', description: 'The text is truncated.' });

export const conversationSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    memberIds: z.array(idSchema),
    members: z.array(conversationMemberSchema),
    lastSequence: z.int(),
    lastMessage: messagePreviewSchema.nullable(),
    lastMessageAt: timestampSchema.nullable(),
    version: z.int().meta({
      description: 'Of two copies, the higher version is current.',
    }),
    purgeCount: z.int().meta({
      description: 'When it grows, messages were deleted: discard cached ones.',
    }),
  })
  .meta({ id: 'Conversation' });

export const messageDeliverySchema = z
  .object({ message: messageSchema, conversation: conversationSchema })
  .meta({ id: 'MessageDelivery' });

export const messageInputSchema = z
  .object({
    id: messageIdSchema,
    recipientId: idSchema,
    text: messageTextSchema,
  })
  .meta({ id: 'MessageInput' });

export const readMarkInputSchema = z
  .object({ conversationId: idSchema, sequence: sequenceSchema })
  .meta({ id: 'ReadMarkInput' });

export const groupMessageInputSchema = z
  .object({
    id: messageIdSchema,
    unitIds: z.array(idSchema).min(1).max(MAX_GROUP_SIZE),
    text: messageTextSchema,
  })
  .meta({ id: 'GroupMessageInput' });

export const groupMessageResultSchema = z
  .object({
    recipientCount: z.int(),
    skippedUnitIds: z.array(idSchema).meta({
      description: 'Units without an active user or driver.',
    }),
  })
  .meta({ id: 'GroupMessageResult' });

export const messageQuerySchema = z.object({
  beforeSequence: sequenceParameterSchema.optional(),
  afterSequence: sequenceParameterSchema.optional().meta({
    description:
      'Returns the oldest messages after this sequence. Without it, the newest messages are returned.',
  }),
});

export const messagePageSchema = z
  .object({
    conversation: conversationSchema,
    messages: z.array(messageSchema).meta({
      description: 'Oldest first, up to conversation.lastSequence.',
    }),
    hasMore: z.boolean(),
  })
  .meta({ id: 'MessagePage' });

export type Contact = z.output<typeof contactSchema>;
export type Conversation = z.output<typeof conversationSchema>;
export type Message = z.output<typeof messageSchema>;
export type MessageDelivery = z.output<typeof messageDeliverySchema>;
export type MessageInput = z.output<typeof messageInputSchema>;
export type MessageQuery = z.output<typeof messageQuerySchema>;
export type MessagePage = z.output<typeof messagePageSchema>;
export type ReadMarkInput = z.output<typeof readMarkInputSchema>;
export type GroupMessageInput = z.output<typeof groupMessageInputSchema>;
export type GroupMessageResult = z.output<typeof groupMessageResultSchema>;
