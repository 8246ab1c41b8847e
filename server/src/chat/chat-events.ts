import { defineServerEvent } from '../realtime/socket-event.ts';
import { conversationSchema, messageDeliverySchema } from './chat-schemas.ts';

export const newMessageEvent = defineServerEvent({
  name: 'message:new',
  payload: messageDeliverySchema,
});

export const messageReadEvent = defineServerEvent({
  name: 'message:read',
  payload: conversationSchema,
});
