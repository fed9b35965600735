import { runInTransaction } from '../../database/transactions.js';
import { requireRecord } from '../../errors/ApiError.js';
import { StoredFile } from '../../models/StoredFile.js';
import type { UploadedFile } from '../../schemas/files.js';
import { lockUndeletedInstaller } from '../accounts/accountGuards.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { SessionUser } from '../auth/sessions.js';
import { getFileUrl } from '../files/fileAddresses.js';
import { registerPhotos, runWithStoredPhotos } from '../files/photoStorage.js';
import type { ServiceContext } from '../ServiceContext.js';

/** The thread's installer owns the image, whoever uploads it, and can therefore read it. */
export function uploadChatImage(
  context: ServiceContext,
  uploader: Pick<SessionUser, 'id' | 'role'>,
  threadId: string,
  content: Buffer,
): Promise<UploadedFile> {
  return runWithStoredPhotos(context, { uploaderId: uploader.id, contents: [content] }, (photos) =>
    runInTransaction(async () => {
      await lockUndeletedInstaller(threadId);
      const [id] = await registerPhotos(context, photos, { purpose: 'chat', ownerId: threadId });
      if (uploader.role === 'admin') {
        await recordAuditEntry(context, {
          actorId: uploader.id,
          action: 'file.upload',
          targetId: id,
          installerId: threadId,
        });
      }
      return { id, url: getFileUrl(id) };
    }),
  );
}

export async function assertThreadImage(threadId: string, fileId: string): Promise<void> {
  const file = await StoredFile.findOne({
    where: { id: fileId, purpose: 'chat', ownerId: threadId },
  });
  requireRecord(file, 'Chat image', fileId);
}
