import { z } from 'zod';
import { ALL_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import { defineClientEvent } from '../realtime/socket-event.ts';
import type { ServerModule } from '../server-module.ts';
import { messageReadEvent, newMessageEvent } from './chat-events.ts';
import {
  contactSchema,
  conversationSchema,
  groupMessageInputSchema,
  groupMessageResultSchema,
  messageDeliverySchema,
  messageInputSchema,
  messagePageSchema,
  messageQuerySchema,
  readMarkInputSchema,
} from './chat-schemas.ts';
import { listContacts } from './contact-service.ts';
import { listUserConversations } from './conversation-repository.ts';
import { listMessages, markConversationRead } from './conversation-service.ts';
import { sendGroupMessage, sendMessage } from './message-service.ts';

export const chatModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'listContacts',
      method: 'get',
      path: '/contacts',
      summary: 'List the users that the caller can write to',
      tags: ['Users'],
      access: ALL_ROLES,
      response: { status: 200, schema: z.array(contactSchema) },
      handler: ({ context, caller }) => listContacts(context, caller),
    }),
    defineRoute({
      operationId: 'listConversations',
      method: 'get',
      path: '/conversations',
      summary: "List the caller's conversations, newest first",
      tags: ['Conversations'],
      access: ALL_ROLES,
      response: { status: 200, schema: z.array(conversationSchema) },
      handler: ({ context, caller }) =>
        listUserConversations(
          context.database,
          caller.companyId,
          caller.userId,
        ),
    }),
    defineRoute({
      operationId: 'listMessages',
      method: 'get',
      path: '/conversations/:id/messages',
      summary: "Read one page of a conversation's messages",
      tags: ['Messages'],
      access: ALL_ROLES,
      params: idParamsSchema,
      query: messageQuerySchema,
      response: { status: 200, schema: messagePageSchema },
      errors: { 404: 'The caller is not a member of the conversation.' },
      handler: ({ context, caller, params, query }) =>
        listMessages(context, caller, params.id, query),
    }),
    defineRoute({
      operationId: 'sendGroupMessage',
      method: 'post',
      path: '/group-messages',
      summary: 'Send one message to the employees and drivers of many units',
      tags: ['Conversations'],
      access: MANAGER_ROLES,
      body: groupMessageInputSchema,
      response: { status: 201, schema: groupMessageResultSchema },
      handler: ({ context, caller, body }) =>
        sendGroupMessage(context, caller, body),
    }),
  ],
  serverEvents: [newMessageEvent, messageReadEvent],
  clientEvents: [
    defineClientEvent({
      name: 'message:send',
      payload: messageInputSchema,
      result: messageDeliverySchema,
      handler: ({ context, caller, payload }) =>
        sendMessage(context, caller, payload),
    }),
    defineClientEvent({
      name: 'message:read',
      payload: readMarkInputSchema,
      result: conversationSchema,
      handler: ({ context, caller, payload }) =>
        markConversationRead(context, caller, payload),
    }),
  ],
};
