import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { MAX_JSON_BODY_BYTES } from '../config/limits.js';
import { ApiError } from '../errors/ApiError.js';

const MAX_TEXT_FIELD_COUNT = 20;

export interface MultipartLimits {
  maxFileBytes: number;
  maxFileCount: number;
}

function convertParserError(error: unknown, limits: MultipartLimits): ApiError {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `File exceeds ${limits.maxFileBytes} bytes`);
  }
  if (code === 'LIMIT_FILE_COUNT') {
    return new ApiError('validation_failed', `File count exceeds ${limits.maxFileCount}`);
  }
  return new ApiError('malformed_request', `Invalid multipart body: ${String(error)}`);
}

/** Returns the text fields as strings and each file field as an array of buffers. */
export async function parseMultipartBody(
  request: Request,
  response: Response,
  limits: MultipartLimits,
): Promise<Record<string, unknown>> {
  const parser = multer({
    limits: {
      fileSize: limits.maxFileBytes,
      files: limits.maxFileCount,
      fields: MAX_TEXT_FIELD_COUNT,
      fieldSize: MAX_JSON_BODY_BYTES,
    },
  }).any();
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    throw convertParserError(error, limits);
  }

  const filesByField = new Map<string, Buffer[]>();
  for (const { fieldname, buffer } of Array.isArray(request.files) ? request.files : []) {
    filesByField.set(fieldname, [...(filesByField.get(fieldname) ?? []), buffer]);
  }
  return { ...request.body, ...Object.fromEntries(filesByField) };
}
