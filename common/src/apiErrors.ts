import { isAxiosError } from 'axios';
import { errorTexts } from './errorTexts/errorTexts';

/** The API's error codes, plus `network_error` and `unknown_error`. */
export type FailureCode = keyof typeof errorTexts;

const TRANSIENT_CLIENT_STATUSES = [401, 403, 408, 429];

function isFailureCode(code: unknown): code is FailureCode {
  return typeof code === 'string' && code in errorTexts;
}

export function getFailureCode(error: unknown): FailureCode {
  if (!isAxiosError<{ code?: unknown } | null>(error)) return 'unknown_error';
  if (!error.response) return 'network_error';

  const { status, data } = error.response;
  if (isFailureCode(data?.code)) return data.code;
  // These responses come from a reverse proxy, which sends no code.
  if (status === 413) return 'payload_too_large';
  return status >= 500 ? 'service_unavailable' : 'unknown_error';
}

/** The Uzbek text for a failed request. */
export function getErrorText(error: unknown): string {
  return errorTexts[getFailureCode(error)];
}

/**
 * True if the server definitely refused the request for its content. After any other failure the
 * request may have been applied or may succeed later, so a retry must reuse its `clientId`.
 */
export function isDefiniteRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return (
    status !== undefined &&
    status >= 400 &&
    status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(status)
  );
}
