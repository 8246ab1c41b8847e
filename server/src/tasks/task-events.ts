import { defineServerEvent } from '../realtime/socket-event.ts';
import { taskSchema } from './task-schemas.ts';

export const taskUpdateEvent = defineServerEvent({
  name: 'task:update',
  payload: taskSchema,
});
