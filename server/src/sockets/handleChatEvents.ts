import { DEFAULT_PAGE_SIZE } from '../config/limits.js';
import { ApiError } from '../errors/ApiError.js';
import { chatMessageInputSchema, type ChatSendResult } from '../schemas/chat.js';
import { parseInput } from '../schemas/parseInput.js';
import { listChatMessages } from '../services/chat/messageQueries.js';
import { getChatThread } from '../services/chat/readState.js';
import { sendChatMessage } from '../services/chat/sendChatMessage.js';
import type { ServiceContext } from '../services/ServiceContext.js';
import { findSocketSession } from './socketSessions.js';
import type { ClientSocket } from './socketTypes.js';

async function emitHistory(context: ServiceContext, socket: ClientSocket): Promise<void> {
  const threadId = socket.data.session.user.id;
  try {
    const page = await listChatMessages(threadId, { limit: DEFAULT_PAGE_SIZE });
    socket.emit('chat:history', { ...page, ...(await getChatThread(threadId)) });
  } catch (error) {
    context.logger.error({ err: error }, 'chat:history failed');
    // The client reconnects, and gets the history then.
    socket.conn.close();
  }
}

/** Authenticates and validates each event like a request: the session may have ended. */
async function handleSend(
  context: ServiceContext,
  socket: ClientSocket,
  payload: unknown,
): Promise<ChatSendResult> {
  try {
    const session = await findSocketSession(context, socket);
    if (!session) throw new ApiError('unauthenticated', 'Session is revoked or expired');
    const input = parseInput(chatMessageInputSchema, payload);
    return { message: await sendChatMessage(context, session.user, input) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: { code: error.code, message: error.message, fields: error.details.fields } };
    }
    context.logger.error({ err: error }, 'chat:send failed');
    return { error: { code: 'internal_error', message: 'Internal server error' } };
  }
}

export function handleChatEvents(context: ServiceContext, socket: ClientSocket): void {
  // One socket's events run one at a time, so its messages are stored in the order of sending.
  let previousTask =
    socket.data.session.user.role === 'installer'
      ? emitHistory(context, socket)
      : Promise.resolve();

  socket.on('chat:send', (payload, acknowledge) => {
    previousTask = previousTask.then(async () => {
      const result = await handleSend(context, socket, payload);
      if (typeof acknowledge === 'function') acknowledge(result);
      if ('error' in result && result.error.code === 'unauthenticated') socket.disconnect(true);
    });
  });
}
