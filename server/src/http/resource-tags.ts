import { z } from 'zod';

/** The OpenAPI tags. The clients use them as cache tags. */
export const resourceTagSchema = z
  .enum([
    'Alerts',
    'AlertSettings',
    'Audit',
    'Company',
    'Conversations',
    'DeletionRequests',
    'Drivers',
    'Geo',
    'Geofences',
    'Messages',
    'Reports',
    'Session',
    'Shifts',
    'Tasks',
    'Teams',
    'Tracks',
    'Units',
    'Users',
    'Visits',
  ])
  .meta({ id: 'ResourceTag' });

export type ResourceTag = z.output<typeof resourceTagSchema>;
