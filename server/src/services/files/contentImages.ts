import { runInTransaction } from '../../database/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { StoredFile } from '../../models/StoredFile.js';
import type { UploadedFile } from '../../schemas/files.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getFileUrl } from './fileAddresses.js';
import { registerPhotos, runWithStoredPhotos } from './photoStorage.js';

/** Stores a gift or news image, which every signed-in user can read. */
export function uploadContentImage(
  context: ServiceContext,
  actorId: string,
  content: Buffer,
): Promise<UploadedFile> {
  return runWithStoredPhotos(context, { uploaderId: actorId, contents: [content] }, (photos) =>
    runInTransaction(async () => {
      const [id] = await registerPhotos(context, photos, { purpose: 'content', ownerId: actorId });
      await recordAuditEntry(context, { actorId, action: 'file.upload', targetId: id });
      return { id, url: getFileUrl(id) };
    }),
  );
}

export async function assertContentImage(fileId: string): Promise<void> {
  if (!(await StoredFile.findOne({ where: { id: fileId, purpose: 'content' } }))) {
    throw new ApiError(
      'invalid_photo',
      `File ${fileId} was not uploaded through POST /admin/files`,
    );
  }
}
