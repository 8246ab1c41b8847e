import type { z } from 'zod';
import { ApiError } from './api-error.ts';

/** Returns the parsed `input`, or throws a 400 that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new ApiError(
    400,
    'invalidInput',
    `${field ?? 'body'}: ${issue?.message}`,
    { field },
  );
}
