import type { AppDependencies } from '../services/dependencies';
import { loadPersistedStore } from './persistedStore';

interface CompletionDraft {
  photoNames: string[];
  note: string;
  /** True while the camera or gallery is open, when Android may destroy the app. */
  isPickingPhoto: boolean;
}

/** The unsent Complete forms of taken requests. No method rejects. */
export interface CompletionDrafts {
  getDraft(requestId: string): CompletionDraft;
  updateDraft(requestId: string, changes: Partial<CompletionDraft>): Promise<void>;
  /** Deletes the drafts of all other requests, with their photos. */
  retainDrafts(requestIds: string[]): Promise<void>;
  /** Adds the photo of a pick during which Android destroyed the app, and returns its request's id. */
  recoverPendingPhoto(): Promise<string | null>;
}

const EMPTY_DRAFT: CompletionDraft = { photoNames: [], note: '', isPickingPhoto: false };

export async function loadCompletionDrafts(
  { storage, photoPicker, photoStorage, crashReporter }: AppDependencies,
  userId: string,
): Promise<CompletionDrafts> {
  const store = await loadPersistedStore<Record<string, CompletionDraft>>(storage, {
    key: `completions:${userId}`,
    version: 1,
    initialState: {},
  });
  // Memory changes first: on a full disk the form must still be sendable.
  const draftByRequestId = new Map(Object.entries(store.getState()));

  function saveDrafts(): Promise<void> {
    return store
      .saveState(() => Object.fromEntries(draftByRequestId))
      .catch(crashReporter.reportError);
  }

  function getDraft(requestId: string): CompletionDraft {
    return draftByRequestId.get(requestId) ?? EMPTY_DRAFT;
  }

  function updateDraft(requestId: string, changes: Partial<CompletionDraft>): Promise<void> {
    draftByRequestId.set(requestId, { ...getDraft(requestId), ...changes });
    return saveDrafts();
  }

  return {
    getDraft,
    updateDraft,

    async retainDrafts(requestIds) {
      for (const [requestId, { photoNames }] of [...draftByRequestId]) {
        if (requestIds.includes(requestId)) continue;
        draftByRequestId.delete(requestId);
        photoNames.forEach(photoStorage.deletePhoto);
        await saveDrafts();
      }
    },

    async recoverPendingPhoto() {
      const requestId = [...draftByRequestId.keys()].find((id) => getDraft(id).isPickingPhoto);
      if (!requestId) return null;
      await updateDraft(requestId, { isPickingPhoto: false });
      try {
        const [uri] = await photoPicker.recoverPendingPhotos();
        if (uri) await updateDraft(requestId, { photoNames: [await photoStorage.savePhoto(uri)] });
      } catch (error) {
        // The note is intact, and the installer can take the photo again.
        crashReporter.reportError(error);
      }
      return requestId;
    },
  };
}
