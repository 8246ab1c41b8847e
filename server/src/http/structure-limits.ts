import { ApiError } from './api-error.ts';

export const MAX_NESTING_DEPTH = 16;
/** zod validates every element before it checks an array's length, so the length is bounded first. */
export const MAX_ARRAY_LENGTH = 50_000;

/** Throws when parsed JSON is nested too deeply or holds an oversized array. */
export function assertStructureLimits(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return;
  }
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError(
      400,
      'malformedRequest',
      `JSON nesting exceeds the limit of ${MAX_NESTING_DEPTH} levels`,
    );
  }
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    throw new ApiError(
      413,
      'payloadTooLarge',
      `An array has ${value.length} elements, which exceeds the limit of ${MAX_ARRAY_LENGTH}`,
    );
  }
  if (Array.isArray(value)) {
    value.forEach(element => assertStructureLimits(element, depth + 1));
    return;
  }
  // Unlike Object.values, for-in allocates no array for each record.
  for (const key in value) {
    assertStructureLimits((value as Record<string, unknown>)[key], depth + 1);
  }
}
