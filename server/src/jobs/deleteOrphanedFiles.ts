import { selectRows } from '../database/queries.js';
import { findFileId } from '../services/files/fileAddresses.js';
import { deletePhotoContent } from '../services/files/photoStorage.js';
import type { ServiceContext } from '../services/ServiceContext.js';
import { addSeconds } from '../time/Clock.js';
import { DAY_SECONDS } from '../time/durations.js';

/** An uploaded chat image can wait this long in the outbox of a phone without signal. */
const GRACE_PERIOD_SECONDS = 7 * DAY_SECONDS;

/** Chat, gift and news images are uploaded before the record that uses them, which may never follow. */
async function deleteUnusedUploads(context: ServiceContext, cutoffTime: Date): Promise<void> {
  const files = await selectRows<{ id: string }>(
    `DELETE FROM files f
     WHERE purpose IN ('chat', 'content') AND created_at < $cutoffTime
       AND NOT EXISTS (SELECT FROM chat_messages WHERE image_id = f.id)
       AND NOT EXISTS (SELECT FROM gifts WHERE image_id = f.id)
       AND NOT EXISTS (SELECT FROM news_items WHERE image_id = f.id OR strpos(body_md, f.id::text) > 0)
     RETURNING id`,
    { cutoffTime },
  );
  for (const { id } of files) await deletePhotoContent(context, id);
}

/** A process that dies between writing a photo and committing its row leaves the content behind. */
async function deleteContentWithoutRow(context: ServiceContext, cutoffTime: Date): Promise<void> {
  const { fileStorage } = context;
  for await (const keys of fileStorage.listKeyBatches()) {
    const orphans = await selectRows<{ key: string }>(
      `SELECT key FROM unnest($keys::text[], $fileIds::uuid[]) AS stored (key, file_id)
       WHERE file_id IS NOT NULL AND NOT EXISTS (SELECT FROM files WHERE id = file_id)`,
      { keys, fileIds: keys.map(findFileId) },
    );
    for (const { key } of orphans) {
      if ((await fileStorage.getModificationTime(key)) < cutoffTime)
        await fileStorage.deleteFile(key);
    }
  }
}

export async function deleteOrphanedFiles(context: ServiceContext): Promise<void> {
  const cutoffTime = addSeconds(context.clock.getTime(), -GRACE_PERIOD_SECONDS);
  await deleteUnusedUploads(context, cutoffTime);
  await deleteContentWithoutRow(context, cutoffTime);
}
