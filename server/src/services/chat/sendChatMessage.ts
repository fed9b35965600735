import { isUniqueViolation, selectRow } from '../../database/queries.js';
import { runAfterCommit, runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { ChatMessage } from '../../models/ChatMessage.js';
import type { ChatMessageInput, ChatMessageView } from '../../schemas/chat.js';
import { ADMIN_ROOM, getUserRoom } from '../../sockets/rooms.js';
import { lockUndeletedInstaller } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { SessionUser } from '../auth/sessions.js';
import { assertSameRequest } from '../idempotency/assertSameRequest.js';
import { createNotification } from '../notifications/createNotification.js';
import { consumeRateLimit } from '../security/rateLimiter.js';
import type { ServiceContext } from '../ServiceContext.js';
import { assertThreadImage } from './chatImages.js';
import { presentChatMessage } from './messageQueries.js';

export type ChatAuthor = Pick<SessionUser, 'id' | 'role' | 'fullName'>;

function presentOwnMessage(message: ChatMessage, author: ChatAuthor): ChatMessageView {
  return presentChatMessage({
    ...message.get(),
    authorRole: author.role,
    authorName: author.fullName,
  });
}

/**
 * Creates or updates the thread for a new message, and returns that message's time. The time is
 * later than the previous message's even within one millisecond, or on a node whose clock is behind.
 */
async function upsertThread(
  context: ServiceContext,
  threadId: string,
  author: ChatAuthor,
): Promise<Date> {
  const { createdAt } = await selectRow<{ createdAt: Date }>(
    `INSERT INTO chat_threads AS t (user_id, last_message_at, unanswered_since)
     SELECT $threadId::uuid, message_at, CASE WHEN $isFromInstaller::boolean THEN message_at END
     FROM greatest(
       $now::timestamptz,
       (SELECT last_message_at + interval '1 millisecond' FROM chat_threads WHERE user_id = $threadId)
     ) AS message_at
     ON CONFLICT (user_id) DO UPDATE SET
       last_message_at = excluded.last_message_at,
       unanswered_since =
         CASE WHEN $isFromInstaller THEN coalesce(t.unanswered_since, excluded.last_message_at) END
     RETURNING last_message_at AS "createdAt"`,
    { threadId, isFromInstaller: author.role === 'installer', now: context.clock.getTime() },
  );
  return createdAt;
}

async function storeMessage(
  context: ServiceContext,
  author: ChatAuthor,
  input: ChatMessageInput,
): Promise<ChatMessageView> {
  const { clientId, threadId, text, imageUrl: imageId = null } = input;
  await lockUndeletedInstaller(threadId);
  const original = await ChatMessage.findOne({ where: { authorId: author.id, clientId } });
  if (original) {
    assertSameRequest(original, { threadId, text, imageId });
    return presentOwnMessage(original, author);
  }
  if (imageId) await assertThreadImage(threadId, imageId);

  const createdAt = await upsertThread(context, threadId, author);
  const message = presentOwnMessage(
    await ChatMessage.create({ threadId, authorId: author.id, clientId, text, imageId, createdAt }),
    author,
  );
  runAfterCommit(() =>
    context.socketServer.to([getUserRoom(threadId), ADMIN_ROOM]).emit('chat:message', message),
  );
  if (author.role === 'admin') {
    await recordAuditEntry(context, {
      actorId: author.id,
      action: 'chat.reply',
      targetId: message.id,
      installerId: threadId,
    });
    await createNotification(context, threadId, { type: 'chat_reply' });
  }
  return message;
}

/** The thread's lock does not serialise one administrator's parallel sends to different threads. */
function rethrowClientIdConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'chat_messages_client_id_key')) throw error;
  throw new ApiError('client_id_conflict', 'clientId was already used with another threadId');
}

/** Resolves after the commit. A repeated `clientId` returns the original message. */
export async function sendChatMessage(
  context: ServiceContext,
  author: ChatAuthor,
  input: ChatMessageInput,
): Promise<ChatMessageView> {
  if (author.role === 'installer' && input.threadId !== author.id) {
    throw new ApiError('not_found', `ChatThread ${input.threadId} does not exist`);
  }
  await consumeRateLimit(context, 'chatMessagesPerUser', author.id);
  return runInTransaction(() => storeMessage(context, author, input)).catch(
    rethrowClientIdConflict,
  );
}
