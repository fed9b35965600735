import type { AppDependencies } from '../services/dependencies';
import type { Account } from './openAccount';

/** Erases what a sign-out keeps: every record whose key holds `userId`, and the unsent photos. */
export async function eraseAccountData(
  userId: string,
  { submissionStore, outboxStore, completionDrafts }: Account,
  { storage, photoStorage }: AppDependencies,
): Promise<void> {
  const submissions = submissionStore.getState();
  const outbox = outboxStore.getState();

  for (const { photoNames } of [submissions.draft, ...submissions.queuedItems]) {
    photoNames.forEach(photoStorage.deletePhoto);
  }
  for (const { photoName } of [outbox.draft, ...outbox.messages]) {
    if (photoName) photoStorage.deletePhoto(photoName);
  }
  await completionDrafts.retainDrafts([]);

  const accountKeys = (await storage.getAllKeys()).filter((key) => key.split(':').includes(userId));
  await Promise.all(accountKeys.map((key) => storage.removeItem(key)));
}
