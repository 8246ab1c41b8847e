import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/common-schemas.ts';

const MAX_MEMBER_COUNT = 20_000;

export const teamNameSchema = createTextSchema(1, 40);

export const teamSchema = z.object({ id: idSchema, name: z.string() }).meta({
  id: 'Team',
  description: 'Its members are the units with its id as teamId.',
});

export const teamInputSchema = z
  .object({
    name: teamNameSchema,
    unitIds: z.array(idSchema).max(MAX_MEMBER_COUNT).meta({
      description:
        'All members. A unit is in one team at most, so it leaves its previous team.',
    }),
  })
  .meta({ id: 'TeamInput' });

export const teamChangesSchema = teamInputSchema
  .partial()
  .meta({ id: 'TeamChanges' });

export type Team = z.output<typeof teamSchema>;
export type TeamInput = z.output<typeof teamInputSchema>;
export type TeamChanges = z.output<typeof teamChangesSchema>;
