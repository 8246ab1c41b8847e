import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/database-errors.ts';
import { ApiError, createDatabaseUnavailableError } from './api-error.ts';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function formatSize(sizeBytes: number): string {
  const sizeKb = sizeBytes / 1024;
  return sizeKb < 1024 ? `${sizeKb} KB` : `${sizeKb / 1024} MB`;
}

/** Converts any thrown value to the error that the client receives. Unexpected errors are logged. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.limit !== undefined) {
    return new ApiError(
      413,
      'payloadTooLarge',
      `Request body exceeds the limit of ${formatSize(requestError.limit)}`,
    );
  }
  if (requestError) {
    return new ApiError(
      requestError.status,
      'malformedRequest',
      requestError.message,
    );
  }
  if (isDatabaseUnavailable(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return createDatabaseUnavailableError();
  }
  logger.error({ err: error }, 'unexpected error');
  return new ApiError(500, 'internalError', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const { status, body } = toApiError(error, logger);
    if (response.headersSent) {
      // Express closes the connection, so the client cannot mistake a partial body for a whole one.
      next(new Error(body.message));
      return;
    }
    if (body.retryAfterS !== undefined) {
      response.set('Retry-After', String(body.retryAfterS));
    }
    response.removeHeader('Content-Disposition');
    response.status(status).type('json').json(body);
  };
}
