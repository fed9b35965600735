import { getFailureCode, isDefiniteRefusal, type FailureCode } from '@mohir-usta/common/apiErrors';
import type { QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { submitInstallation } from '../../api/generated/sdk.gen';
import type { Installation } from '../../api/generated/types.gen';
import { cacheAcceptedInstallation, invalidateInstallationQueries } from '../../api/installations';
import { UPLOAD_OPTIONS } from '../../api/multipart';
import type { AppDependencies } from '../../services/dependencies';
import { createRetryLoop } from '../createRetryLoop';
import { EMPTY_DRAFT, type QueuedInstallation, type SubmissionStore } from './submissionStore';

export interface UploadQueue {
  /** Moves the draft into the queue. Rejects, changing nothing, if storage refuses the write. */
  enqueueItem(item: QueuedInstallation): Promise<void>;
  /** Sends the unrefused items, oldest first, until a transient failure other than a 5xx. */
  sendItems(): Promise<void>;
  discardItem(item: QueuedInstallation): Promise<void>;
  /** The server's record of an item that was accepted since the app started. */
  findAcceptedInstallation(clientId: string): Installation | undefined;
  stop(): void;
}

function isServerError(error: unknown): boolean {
  return isAxiosError(error) && error.response !== undefined && error.response.status >= 500;
}

export function createUploadQueue(
  store: SubmissionStore,
  queryClient: QueryClient,
  { photoStorage, crashReporter }: AppDependencies,
): UploadQueue {
  const acceptedByClientId = new Map<string, Installation>();

  function removeItem(clientId: string): Promise<void> {
    return store.saveState((state) => ({
      ...state,
      queuedItems: state.queuedItems.filter((item) => item.clientId !== clientId),
    }));
  }

  function markRefused(clientId: string, refusalCode: FailureCode): Promise<void> {
    return store.saveState((state) => ({
      ...state,
      queuedItems: state.queuedItems.map((item) =>
        item.clientId === clientId ? { ...item, refusalCode } : item,
      ),
    }));
  }

  async function sendItem(item: QueuedInstallation, signal: AbortSignal): Promise<void> {
    const { clientId, serial, productId, submittedAt, coordinates, photoNames } = item;
    // A missing file fails like a lost connection, which would block the queue forever.
    if (!photoNames.every(photoStorage.hasPhoto)) return markRefused(clientId, 'invalid_photo');

    try {
      const photos = photoNames.map(photoStorage.getUploadFile);
      const body = { clientId, serial, productId, submittedAt, ...coordinates, photos };
      const { data: installation } = await submitInstallation({ ...UPLOAD_OPTIONS, body, signal });
      acceptedByClientId.set(clientId, installation);
      cacheAcceptedInstallation(queryClient, installation);
      // The write comes first: an item without its photos would count as refused after a crash.
      await removeItem(clientId);
      photoNames.forEach(photoStorage.deletePhoto);
    } catch (error) {
      if (isDefiniteRefusal(error)) return markRefused(clientId, getFailureCode(error));
      // The server may fail on this item alone, so it stays queued without blocking later ones.
      if (!isServerError(error)) throw error;
    }
  }

  const retryLoop = createRetryLoop(async (signal) => {
    const previousAcceptedCount = acceptedByClientId.size;
    try {
      for (const item of store.getState().queuedItems) {
        if (!item.refusalCode) await sendItem(item, signal);
      }
      const hasUnsentItems = store.getState().queuedItems.some((item) => !item.refusalCode);
      return hasUnsentItems ? 'retry' : 'done';
    } catch (error) {
      if (!isAxiosError(error)) crashReporter.reportError(error);
      return 'retry';
    } finally {
      if (acceptedByClientId.size > previousAcceptedCount)
        invalidateInstallationQueries(queryClient);
    }
  });

  return {
    enqueueItem: (item) =>
      store.saveState(({ queuedItems }) => ({
        draft: EMPTY_DRAFT,
        queuedItems: [...queuedItems, item],
      })),
    sendItems: retryLoop.run,
    async discardItem({ clientId, photoNames }) {
      // On a full disk, deleting the photos frees the space that the write needs.
      photoNames.forEach(photoStorage.deletePhoto);
      await removeItem(clientId);
    },
    findAcceptedInstallation: (clientId) => acceptedByClientId.get(clientId),
    stop: retryLoop.stop,
  };
}
