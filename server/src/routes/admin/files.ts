import { MAX_PHOTO_BYTES } from '../../config/limits.js';
import { fileInputSchema, uploadedFileSchema } from '../../schemas/files.js';
import { uploadContentImage } from '../../services/files/contentImages.js';
import { defineRoute } from '../defineRoute.js';

export const adminFileRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/files',
    operationId: 'adminUploadFile',
    summary: 'Upload a gift or news image',
    access: 'admin',
    body: fileInputSchema,
    multipart: { maxFileBytes: MAX_PHOTO_BYTES, maxFileCount: 1 },
    status: 201,
    response: uploadedFileSchema,
    handler: ({ context, session, body }) =>
      uploadContentImage(context, session.user.id, body.file),
  }),
];
