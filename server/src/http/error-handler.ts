import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { findDatabaseError } from '../db/errors.js';
import { AppError } from './errors.js';

/** SQLSTATE class 22: a value that PostgreSQL cannot store, such as a NUL character. */
const DATA_EXCEPTION_CLASS = '22';

const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

export function toAppError(error: unknown, logger: Logger): AppError {
  if (error instanceof AppError) return error;

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.type === 'entity.too.large') {
    return new AppError(413, 'body_too_large', `Request body exceeds ${clientError.limit} bytes`);
  }
  if (clientError) {
    const code = clientError.status === 404 ? 'not_found' : 'invalid_request';
    return new AppError(clientError.status, code, `Request failed: ${clientError.type ?? code}`);
  }

  logger.error({ err: error }, 'Request failed');
  const sqlState = findDatabaseError(error)?.code;
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new AppError(400, 'invalid_request', `A value cannot be stored (SQLSTATE ${sqlState})`);
  }
  return new AppError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = toAppError(error, logger);
    response.status(status).json({ code, message, details });
  };
}
