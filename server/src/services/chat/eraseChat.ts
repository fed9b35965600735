import { selectRows } from '../../database/queries.js';
import { ChatThread } from '../../models/ChatThread.js';

/**
 * Deletes the thread, its messages and its image rows. The caller holds the user's row lock, and
 * deletes the content of the returned file ids after the commit.
 */
export async function eraseChat(userId: string): Promise<string[]> {
  await ChatThread.destroy({ where: { userId } });
  const files = await selectRows<{ id: string }>(
    "DELETE FROM files WHERE purpose = 'chat' AND owner_id = $userId RETURNING id",
    { userId },
  );
  return files.map(({ id }) => id);
}
