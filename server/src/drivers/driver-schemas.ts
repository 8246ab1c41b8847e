import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common-schemas.ts';

export const driverAssignmentSchema = z
  .object({
    id: idSchema,
    unitId: idSchema,
    vehicleName: z.string(),
    userId: idSchema,
    driverName: z.string(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DriverAssignment' });

export const driverInputSchema = z
  .object({ userId: idSchema })
  .meta({ id: 'DriverInput' });

export type DriverAssignment = z.output<typeof driverAssignmentSchema>;
