import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional().meta({
      description: 'Path of the request field that caused the error.',
    }),
    retryAfterS: z.int().optional().meta({
      description: 'Same value as the Retry-After header.',
    }),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorBodySchema>;

/** An error that is sent to the client. Clients translate `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Pick<ErrorBody, 'field' | 'retryAfterS'> = {},
  ) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError(404, 'notFound', `${entityName} ${id} does not exist`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(
    503,
    'databaseUnavailable',
    'The database does not answer',
    { retryAfterS: 1 },
  );
}
