import { selectPage } from '../../database/pagination.js';
import type { ChatMessageView } from '../../schemas/chat.js';
import type { Page, PageQuery } from '../../schemas/pagination.js';
import { getFileUrl } from '../files/fileAddresses.js';

type MessageRow = Omit<ChatMessageView, 'imageUrl'> & { imageId: string | null };

export function presentChatMessage(row: MessageRow): ChatMessageView {
  const { id, threadId, clientId, authorRole, authorName, text, imageId, createdAt } = row;
  const imageUrl = imageId && getFileUrl(imageId);
  return { id, threadId, clientId, authorRole, authorName, text, imageUrl, createdAt };
}

export async function listChatMessages(
  threadId: string,
  query: PageQuery,
): Promise<Page<ChatMessageView>> {
  const page = await selectPage<MessageRow>(
    {
      select: `
        SELECT m.id, m.thread_id AS "threadId", m.client_id AS "clientId", u.role AS "authorRole",
          u.full_name AS "authorName", m.text, m.image_id AS "imageId", m.created_at AS "createdAt"
        FROM chat_messages m JOIN users u ON u.id = m.author_id`,
      where: 'm.thread_id = $threadId',
      parameters: { threadId },
      sortColumns: ['m.created_at', 'm.id'],
      direction: 'DESC',
      getSortTime: (message) => message.createdAt,
    },
    query,
  );
  return { ...page, items: page.items.map(presentChatMessage) };
}
