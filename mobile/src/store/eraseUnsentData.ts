import type { PhotoStorage } from '../services/photos/PhotoStorage';
import { EMPTY_CHAT_DRAFT } from './chat/outboxStore';
import type { Account } from './openAccount';
import { EMPTY_DRAFT } from './submissions/submissionStore';

/** Erases what a sign-out keeps: the upload queue, the chat outbox, their drafts and photos. */
export async function eraseUnsentData(account: Account, photoStorage: PhotoStorage): Promise<void> {
  const { submissionStore, outboxStore } = account;
  const submissions = submissionStore.getState();
  const outbox = outboxStore.getState();

  // Deleting the photos first frees space for the writes on a full disk.
  for (const { photoNames } of [submissions.draft, ...submissions.queuedItems]) {
    photoNames.forEach(photoStorage.deletePhoto);
  }
  for (const { photoName } of [outbox.draft, ...outbox.messages]) {
    if (photoName) photoStorage.deletePhoto(photoName);
  }
  await Promise.all([
    submissionStore.saveState(() => ({ draft: EMPTY_DRAFT, queuedItems: [] })),
    outboxStore.saveState(() => ({ draft: EMPTY_CHAT_DRAFT, messages: [] })),
  ]);
}
