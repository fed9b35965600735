import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Card } from '../../models/Card.js';
import type { ServiceContext } from '../ServiceContext.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/**
 * Returns the IV, the ciphertext and the authentication tag, concatenated. `userId` is
 * authenticated too, so a ciphertext copied to another account's row does not decrypt.
 */
export function encryptPan(context: ServiceContext, userId: string, pan: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, context.config.cardEncryptionKey, iv);
  cipher.setAAD(Buffer.from(userId));
  return Buffer.concat([iv, cipher.update(pan), cipher.final(), cipher.getAuthTag()]);
}

export function decryptPan(
  context: ServiceContext,
  { userId, encryptedPan }: Pick<Card, 'userId' | 'encryptedPan'>,
): string {
  const iv = encryptedPan.subarray(0, IV_BYTES);
  const ciphertext = encryptedPan.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, context.config.cardEncryptionKey, iv);
  decipher.setAAD(Buffer.from(userId));
  decipher.setAuthTag(encryptedPan.subarray(-AUTH_TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
