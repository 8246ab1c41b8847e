import { ALL_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { taskUpdateEvent } from './task-events.ts';
import {
  taskChangesSchema,
  taskInputSchema,
  taskPageSchema,
  taskQuerySchema,
  taskSchema,
} from './task-schemas.ts';
import {
  changeTaskState,
  createTask,
  getVisibleTask,
  listTasks,
} from './task-service.ts';

export const taskModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'listTasks',
      method: 'get',
      path: '/tasks',
      summary: "List the company's tasks. An employee gets only their own",
      tags: ['Tasks'],
      access: ALL_ROLES,
      query: taskQuerySchema,
      response: { status: 200, schema: taskPageSchema },
      handler: ({ context, caller, query }) =>
        listTasks(context, caller, query),
    }),
    defineRoute({
      operationId: 'createTask',
      method: 'post',
      path: '/tasks',
      summary: "Send a task to a unit's employee or driver",
      tags: ['Tasks'],
      access: MANAGER_ROLES,
      body: taskInputSchema,
      response: { status: 201, schema: taskSchema },
      errors: { 409: 'The unit has no active user or driver.' },
      handler: ({ context, caller, body }) => createTask(context, caller, body),
    }),
    defineRoute({
      operationId: 'getTask',
      method: 'get',
      path: '/tasks/:id',
      summary: 'Read a task',
      tags: ['Tasks'],
      access: ALL_ROLES,
      params: idParamsSchema,
      response: { status: 200, schema: taskSchema },
      handler: ({ context, caller, params }) =>
        getVisibleTask(context, caller, params.id),
    }),
    defineRoute({
      operationId: 'changeTaskState',
      method: 'patch',
      path: '/tasks/:id',
      summary: 'Advance a task by one step (assignee) or cancel it (creator)',
      tags: ['Tasks'],
      access: ALL_ROLES,
      params: idParamsSchema,
      body: taskChangesSchema,
      response: { status: 200, schema: taskSchema },
      errors: { 409: "The state does not follow the task's current state." },
      handler: ({ context, caller, params, body }) =>
        changeTaskState(context, caller, params.id, body),
    }),
  ],
  serverEvents: [taskUpdateEvent],
};
