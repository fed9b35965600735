import { selectRow } from '../../database/queries.js';
import { sequelize } from '../../database/sequelize.js';
import { runInTransaction } from '../../database/transactions.js';
import { requireRecord } from '../../errors/ApiError.js';
import { ChatMessage } from '../../models/ChatMessage.js';
import { Notification } from '../../models/Notification.js';
import type { ChatThreadView } from '../../schemas/chat.js';
import { lockInstaller } from '../accounts/accountGuards.js';
import type { ServiceContext } from '../ServiceContext.js';

export function getChatThread(threadId: string): Promise<ChatThreadView> {
  return selectRow<ChatThreadView>(
    `SELECT $threadId::uuid AS "threadId", count(*) AS "unreadCount"
     FROM chat_threads t JOIN chat_messages m ON m.thread_id = t.user_id
     WHERE t.user_id = $threadId AND m.author_id <> t.user_id
       AND m.created_at > coalesce(t.read_until, '-infinity')`,
    { threadId },
  );
}

/** A reply that is newer than `messageId` stays unread, and so do the reply notifications. */
export function markChatRead(
  context: ServiceContext,
  userId: string,
  messageId: string,
): Promise<ChatThreadView> {
  return runInTransaction(async () => {
    await lockInstaller(userId);
    const { createdAt } = requireRecord(
      await ChatMessage.findOne({ where: { id: messageId, threadId: userId }, raw: true }),
      'ChatMessage',
      messageId,
    );
    await sequelize.query(
      'UPDATE chat_threads SET read_until = greatest(read_until, $createdAt) WHERE user_id = $userId',
      { bind: { userId, createdAt } },
    );

    const thread = await getChatThread(userId);
    if (thread.unreadCount === 0) {
      await Notification.update(
        { readAt: context.clock.getTime() },
        { where: { userId, type: 'chat_reply', readAt: null } },
      );
    }
    return thread;
  });
}
