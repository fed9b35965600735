import { MAX_INSTALLATION_PHOTO_COUNT } from '@mohir-usta/common/limits';
import type { AppDependencies } from '../../services/dependencies';
import {
  EMPTY_DRAFT,
  type QueuedInstallation,
  type ScanDraft,
  type SubmissionStore,
} from './submissionStore';

export interface ScanDraftActions {
  /** Never rejects: on a full disk the form keeps working, and Submit reports the failure. */
  updateDraft(changes: Partial<ScanDraft>): Promise<void>;
  /** Replaces the draft and deletes its photos. */
  resetDraft(serial?: string): Promise<void>;
  /** Replaces the draft with a refused item, which leaves the queue. */
  editQueuedItem(item: QueuedInstallation): Promise<void>;
  /** Adds the photos of a pick during which Android destroyed the app. */
  recoverPendingPhotos(): Promise<void>;
}

export function createScanDraft(
  store: SubmissionStore,
  { photoPicker, photoStorage, crashReporter }: AppDependencies,
): ScanDraftActions {
  async function updateDraft(changes: Partial<ScanDraft>): Promise<void> {
    try {
      await store.saveState((state) => ({ ...state, draft: { ...state.draft, ...changes } }));
    } catch (error) {
      crashReporter.reportError(error);
      store.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
    }
  }

  return {
    updateDraft,

    async resetDraft(serial = '') {
      store.getState().draft.photoNames.forEach(photoStorage.deletePhoto);
      await updateDraft({ ...EMPTY_DRAFT, serial });
    },

    async editQueuedItem({ clientId, serial, productId, photoNames, coordinates }) {
      const replacedPhotoNames = store
        .getState()
        .draft.photoNames.filter((name) => !photoNames.includes(name));
      await store.saveState(({ queuedItems }) => ({
        draft: { ...EMPTY_DRAFT, serial, productId, photoNames, coordinates },
        queuedItems: queuedItems.filter((item) => item.clientId !== clientId),
      }));
      replacedPhotoNames.forEach(photoStorage.deletePhoto);
    },

    async recoverPendingPhotos() {
      const photoNames = [...store.getState().draft.photoNames];
      try {
        const uris = await photoPicker.recoverPendingPhotos();
        for (const uri of uris.slice(0, MAX_INSTALLATION_PHOTO_COUNT - photoNames.length)) {
          photoNames.push(await photoStorage.savePhoto(uri));
        }
      } catch (error) {
        // The rest of the draft is intact, and the installer can take the photo again.
        crashReporter.reportError(error);
      }
      await updateDraft({ photoNames, isPickingPhoto: false });
    },
  };
}
