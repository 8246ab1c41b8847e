import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common-schemas.ts';

export const alertSettingsSchema = z
  .object({
    geofenceEntered: z.boolean(),
    geofenceLeft: z.boolean(),
    unitOffline: z.boolean(),
    lowBattery: z.boolean(),
    taskOverdue: z.boolean(),
  })
  .meta({ id: 'AlertSettings' });

export const alertSettingsChangesSchema = alertSettingsSchema
  .partial()
  .meta({ id: 'AlertSettingsChanges' });

const alertKindSchema = alertSettingsSchema.keyof().meta({ id: 'AlertKind' });

/** A later alert has a higher number. */
const alertIdSchema = z.string().regex(/^\d{1,18}$/);

const alertSchema = z
  .object({
    id: alertIdSchema,
    kind: alertKindSchema,
    occurredAt: timestampSchema,
    isRead: z.boolean(),
    unitId: idSchema,
    unitName: z.string(),
    geofenceName: z.string().nullable(),
    taskId: idSchema.nullable(),
    taskTitle: z.string().nullable(),
    batteryPct: z.int().nullable(),
  })
  .meta({ id: 'Alert' });

export const alertPageSchema = z
  .object({ alerts: z.array(alertSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AlertPage' });

export const alertQuerySchema = z.object({
  filter: z.enum(['all', 'unread']).default('all'),
  cursor: alertIdSchema.optional(),
});

export const alertReadInputSchema = z
  .object({
    alertId: alertIdSchema,
    includesEarlier: z.boolean().default(false),
  })
  .meta({ id: 'AlertReadInput' });

type AlertKind = z.output<typeof alertKindSchema>;
export type AlertSettings = z.output<typeof alertSettingsSchema>;
export type AlertSettingsChanges = z.output<typeof alertSettingsChangesSchema>;
export type AlertPage = z.output<typeof alertPageSchema>;
export type AlertQuery = z.output<typeof alertQuerySchema>;
export type AlertReadInput = z.output<typeof alertReadInputSchema>;

export interface NewAlert {
  kind: AlertKind;
  unitId: string;
  /** A unit gets one alert of each kind per key. */
  episodeKey: string;
  occurredAt: Date;
  geofenceId?: string;
  taskId?: string;
  batteryPct?: number;
}

/** Every arrival is followed by a departure, so both together would double the routine alerts. */
export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  geofenceEntered: true,
  geofenceLeft: false,
  unitOffline: true,
  lowBattery: true,
  taskOverdue: true,
};
