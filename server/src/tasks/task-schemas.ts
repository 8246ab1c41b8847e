import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from '../http/common-schemas.ts';

const taskStateSchema = z
  .enum(['sent', 'accepted', 'arrived', 'done', 'cancelled'])
  .meta({ id: 'TaskState' });

const taskTransitionSchema = z
  .object({
    state: taskStateSchema,
    userId: idSchema,
    occurredAt: timestampSchema,
  })
  .meta({ id: 'TaskTransition' });

export const taskSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    vehicleName: z.string().nullable().meta({
      description: "The unit's name, when the task was sent to a vehicle.",
    }),
    assigneeId: idSchema,
    assigneeName: z.string(),
    createdBy: idSchema,
    creatorName: z.string(),
    conversationId: idSchema,
    title: z.string(),
    note: z.string().nullable(),
    targetLat: z.number().nullable(),
    targetLon: z.number().nullable(),
    targetAddress: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    state: taskStateSchema,
    transitions: z.array(taskTransitionSchema),
    version: z.int().meta({
      description: 'Of two copies of a task, the higher version is current.',
    }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Task' });

export const taskInputSchema = z
  .object({
    id: idSchema.optional().meta({
      description: 'Created by the client, so that a retry creates one task.',
    }),
    unitId: idSchema,
    title: createTextSchema(1, 120),
    note: createTextSchema(0, 2_000).nullish(),
    targetLat: latitudeSchema.nullish(),
    targetLon: longitudeSchema.nullish(),
    targetAddress: createTextSchema(0, 300).nullish(),
    dueAt: timestampInputSchema.nullish(),
  })
  .refine(
    ({ targetLat, targetLon }) =>
      (typeof targetLat === 'number') === (typeof targetLon === 'number'),
    {
      path: ['targetLat'],
      error: 'must be given together with targetLon',
    },
  )
  .meta({ id: 'TaskInput' });

export const taskChangesSchema = z
  .object({
    state: taskStateSchema,
    occurredAt: timestampInputSchema.optional().meta({
      description:
        'When the button was tapped. Clamped between the previous transition and now.',
    }),
  })
  .meta({ id: 'TaskChanges' });

export const taskQuerySchema = z.object({
  filter: z
    .enum(['open', 'overdue', 'closed'])
    .meta({
      id: 'TaskFilter',
      description:
        'Open and overdue tasks are sorted by due time. Closed (done or cancelled) tasks are sorted newest first.',
    })
    .default('open'),
  unitId: idSchema.optional(),
  cursor: idSchema.optional(),
});

export const taskPageSchema = z
  .object({
    tasks: z.array(taskSchema),
    nextCursor: z.string().nullable(),
    openCount: z.int(),
    overdueCount: z.int(),
  })
  .meta({ id: 'TaskPage' });

export const assigneeSuggestionSchema = z
  .object({
    unitId: idSchema,
    distanceM: z.number().meta({
      description: 'By road, or in a straight line when durationS is null.',
    }),
    durationS: z.number().nullable(),
    openTaskCount: z.int(),
  })
  .meta({ id: 'AssigneeSuggestion' });

export const arrivalEstimateSchema = z
  .object({
    arrivalAt: timestampSchema,
    distanceM: z.number(),
    isLate: z.boolean().meta({ description: 'arrivalAt is after dueAt.' }),
  })
  .meta({ id: 'ArrivalEstimate' });

export type TaskState = z.output<typeof taskStateSchema>;
export type TaskTransition = z.output<typeof taskTransitionSchema>;
export type Task = z.output<typeof taskSchema>;
export type TaskInput = z.output<typeof taskInputSchema>;
export type TaskChanges = z.output<typeof taskChangesSchema>;
export type TaskQuery = z.output<typeof taskQuerySchema>;
export type TaskPage = z.output<typeof taskPageSchema>;
export type AssigneeSuggestion = z.output<typeof assigneeSuggestionSchema>;
export type ArrivalEstimate = z.output<typeof arrivalEstimateSchema>;
