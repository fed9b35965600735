import { useStore } from 'zustand';
import { useAccount } from '../accountContext';
import type { QueuedInstallation, ScanDraft } from './submissionStore';

export function useQueuedItems(): QueuedInstallation[] {
  return useStore(useAccount().submissionStore, (state) => state.queuedItems);
}

export function useScanDraft(): ScanDraft {
  return useStore(useAccount().submissionStore, (state) => state.draft);
}
