import { z } from 'zod';
import { resourceTagSchema } from '../http/resource-tags.ts';
import { defineServerEvent } from './socket-event.ts';

export const resourceChangeEvent = defineServerEvent({
  name: 'resource:change',
  payload: z.object({ tags: z.array(resourceTagSchema) }).meta({
    description: 'Responses of the routes with these tags are stale.',
  }),
});

export const resyncEvent = defineServerEvent({
  name: 'cache:resync',
  payload: z.object({ isPurgeRequired: z.boolean() }).meta({
    description:
      'Every cached response is stale. With isPurgeRequired, data was deleted: discard the cache before refetching.',
  }),
});
