import { ERROR_STATUSES, type ErrorCode } from './errorStatuses.js';

interface ApiErrorDetails {
  /** Validation message by field path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected refusal. Clients select their own text by `code`; `message` is for developers. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

/** Returns `record`, or throws 404 if the lookup by `id` found none. */
export function requireRecord<Row>(record: Row | null | undefined, name: string, id: string): Row {
  if (!record) throw new ApiError('not_found', `${name} ${id} does not exist`);
  return record;
}
