import { getTashkentDay } from './dates';
import type { FailureCode } from './apiErrors';

export const CHAT_ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** The Socket.IO client options that match the server's. */
export const SOCKET_OPTIONS = {
  path: '/api/v1/socket.io',
  addTrailingSlash: false,
  transports: ['websocket'],
  forceNew: true,
};

const TRANSIENT_FAILURE_CODES: FailureCode[] = [
  'network_error',
  'unauthenticated',
  'rate_limited',
  'internal_error',
];

/** After such a failure of `chat:send`, a retry can succeed and must reuse its `clientId`. */
export function isTransientSendFailure(code: FailureCode): boolean {
  return TRANSIENT_FAILURE_CODES.includes(code);
}

/** True if a day separator belongs above `message`. */
export function isFirstOfDay(
  message: { createdAt: string },
  previousMessage: { createdAt: string } | undefined,
): boolean {
  return (
    !previousMessage ||
    getTashkentDay(previousMessage.createdAt) < getTashkentDay(message.createdAt)
  );
}
