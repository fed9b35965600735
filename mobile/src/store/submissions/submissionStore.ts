import type { FailureCode } from '@mohir-usta/common/apiErrors';
import type { BonusBreakdown } from '@mohir-usta/common/bonusLines';
import type { Coordinates } from '../../services/location/LocationProvider';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { loadPersistedStore, type PersistedStore } from '../persistedStore';

export interface ScanDraft {
  serial: string;
  /** The installer's own choice; null lets the serial's prefix select the model. */
  productId: string | null;
  photoNames: string[];
  coordinates: Coordinates | null;
  /** True while the camera or gallery is open, when Android may destroy the app. */
  isPickingPhoto: boolean;
}

export interface QueuedInstallation {
  clientId: string;
  serial: string;
  productId: string;
  modelName: string;
  photoNames: string[];
  coordinates: Coordinates | null;
  submittedAt: string;
  expectedBonus: BonusBreakdown;
  /** Set once the server has refused the item; it then waits to be edited or discarded. */
  refusalCode: FailureCode | null;
}

interface SubmissionState {
  draft: ScanDraft;
  /** Oldest first. */
  queuedItems: QueuedInstallation[];
}

export type SubmissionStore = PersistedStore<SubmissionState>;

export const EMPTY_DRAFT: ScanDraft = {
  serial: '',
  productId: null,
  photoNames: [],
  coordinates: null,
  isPickingPhoto: false,
};

/** Draft and queue share one record, so that photos move between them in one atomic write. */
export function loadSubmissionStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<SubmissionStore> {
  return loadPersistedStore<SubmissionState>(storage, {
    key: `submissions:${userId}`,
    version: 1,
    initialState: { draft: EMPTY_DRAFT, queuedItems: [] },
  });
}
