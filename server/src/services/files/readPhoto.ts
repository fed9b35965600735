import { ApiError } from '../../errors/ApiError.js';
import { StoredFile } from '../../models/StoredFile.js';
import type { Download } from '../../schemas/responses.js';
import type { SessionUser } from '../auth/sessions.js';
import type { ServiceContext } from '../ServiceContext.js';
import { getStorageKey, type PhotoSize } from './fileAddresses.js';

function canReadFile(user: SessionUser, file: StoredFile): boolean {
  return file.purpose === 'content' || file.ownerId === user.id || user.role === 'admin';
}

export async function readPhoto(
  context: ServiceContext,
  user: SessionUser,
  fileId: string,
  size: PhotoSize,
): Promise<Download> {
  const file = await StoredFile.findByPk(fileId, { raw: true });
  if (!file || !canReadFile(user, file))
    throw new ApiError('not_found', `File ${fileId} does not exist`);
  return {
    content: await context.fileStorage.readFile(getStorageKey(file.id, size)),
    contentType: 'image/jpeg',
    cacheControl: 'private, max-age=86400, immutable',
  };
}
