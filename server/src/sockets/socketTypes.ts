import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { AuthSession } from '../services/auth/sessions.js';
import type { ChatClientEvents, ChatServerEvents } from './chatEvents.js';
import type { NotificationServerEvents } from './notificationEvents.js';

type ServerEvents = ChatServerEvents & NotificationServerEvents;

interface SocketData {
  session: AuthSession;
}

export type SocketServer = Server<ChatClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<ChatClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
