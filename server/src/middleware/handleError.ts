import type { NextFunction, Request, Response } from 'express';
import { ConnectionError } from 'sequelize';
import { MAX_JSON_BODY_BYTES } from '../config/limits.js';
import { ApiError } from '../errors/ApiError.js';

/** Express's router and JSON parser mark the errors that the client caused with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ConnectionError) {
    return new ApiError('service_unavailable', 'Database is unreachable');
  }
  if (!isClientError(error)) return new ApiError('internal_error', 'Internal server error');
  if (error.status === 413) {
    return new ApiError('payload_too_large', `JSON body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  // A SyntaxError message quotes the body, which can hold a password or a card number.
  const message = error instanceof SyntaxError ? 'Body is not valid JSON' : error.message;
  return new ApiError('malformed_request', message);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ code, message, fields: details.fields });
}
