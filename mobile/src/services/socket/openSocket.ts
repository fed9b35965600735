import { SOCKET_OPTIONS } from '@mohir-usta/common/chat';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { ChatClientEvents, ChatServerEvents } from './chatEvents';
import type { NotificationServerEvents } from './notificationEvents';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export type AppSocket = Socket<ChatServerEvents & NotificationServerEvents, ChatClientEvents>;

interface SocketOptions {
  apiOrigin: string;
  token: string;
  /** The server refused or ended the connection, which it does when a session is revoked. */
  onRefused(): void;
}

/** Opens the session's one connection, which carries chat and live updates. */
export function openSocket({ apiOrigin, token, onRefused }: SocketOptions): {
  socket: AppSocket;
  closeSocket(): void;
} {
  const socket: AppSocket = io(apiOrigin, {
    ...SOCKET_OPTIONS,
    auth: { token },
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO reconnects by itself only while `socket.active` is true. */
  function handleConnectionEnd(): void {
    if (socket.active) return;
    onRefused();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
  }

  /** Disconnecting first cancels the backoff delay. */
  function reconnectImmediately(isReady: boolean): void {
    if (isReady && !socket.connected) socket.disconnect().connect();
  }

  socket.on('connect_error', handleConnectionEnd);
  socket.on('disconnect', handleConnectionEnd);
  const unsubscribeOnline = onlineManager.subscribe(reconnectImmediately);
  const unsubscribeFocus = focusManager.subscribe(reconnectImmediately);

  return {
    socket,
    closeSocket() {
      unsubscribeOnline();
      unsubscribeFocus();
      clearTimeout(retryTimer);
      socket.removeAllListeners().disconnect();
    },
  };
}
