import { z } from 'zod';
import { ALL_ROLES, MANAGER_ROLES } from '../auth/caller.ts';
import { idParamsSchema, pointQuerySchema } from '../http/common-schemas.ts';
import { defineRoute } from '../http/route.ts';
import type { ServerModule } from '../server-module.ts';
import { estimateArrival, suggestAssignees } from './dispatch-service.ts';
import { taskUpdateEvent } from './task-events.ts';
import { getVisibleTask, listTasks } from './task-query-service.ts';
import {
  arrivalEstimateSchema,
  assigneeSuggestionSchema,
  taskChangesSchema,
  taskInputSchema,
  taskPageSchema,
  taskQuerySchema,
  taskSchema,
} from './task-schemas.ts';
import { changeTaskState, createTask } from './task-service.ts';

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
    defineRoute({
      operationId: 'estimateArrival',
      method: 'get',
      path: '/tasks/:id/arrival-estimate',
      summary: "Estimate when an accepted task's assignee arrives by road",
      tags: ['Geo'],
      access: ALL_ROLES,
      params: idParamsSchema,
      response: {
        status: 200,
        schema: z.object({ estimate: arrivalEstimateSchema.nullable() }),
      },
      handler: async ({ context, caller, params }) => ({
        estimate: await estimateArrival(context, caller, params.id),
      }),
    }),
    defineRoute({
      operationId: 'suggestAssignees',
      method: 'get',
      path: '/assignee-suggestions',
      summary: 'List the on-shift employees who can reach a point soonest',
      tags: ['Tasks'],
      access: MANAGER_ROLES,
      query: pointQuerySchema,
      response: { status: 200, schema: z.array(assigneeSuggestionSchema) },
      handler: ({ context, caller, query }) =>
        suggestAssignees(context, caller, query),
    }),
  ],
  serverEvents: [taskUpdateEvent],
};
