import { useMemo } from 'react';
import type { Installation, InstallationState } from '../../api/generated/types.gen';
import { useInstallations } from '../../api/installations';
import type { PagedQuery } from '../../api/screenQueries';
import type { PhotoReference } from '../../hooks/useImageSource';
import { useQueuedItems } from '../../store/submissions/submissionHooks';
import type { QueuedInstallation } from '../../store/submissions/submissionStore';

/** What a list row shows of an installation, whether it is on the server or still queued. */
export interface InstallationSummary {
  /** The server's id, or the `clientId` of a queued or refused item. */
  id: string;
  serial: string;
  modelName: string;
  bonusTotal: number;
  state: InstallationState | 'queued' | 'refused';
  photos: PhotoReference[];
}

export function summarizeQueuedItem(item: QueuedInstallation): InstallationSummary {
  return {
    ...item,
    id: item.clientId,
    bonusTotal: item.expectedBonus.bonusTotal,
    state: item.refusalCode ? 'refused' : 'queued',
    photos: item.photoNames.map((photoName) => ({ photoName })),
  };
}

export function summarizeInstallation(installation: Installation): InstallationSummary {
  return { ...installation, photos: installation.photoUrls.map((url) => ({ url })) };
}

/** Without a state filter, the queued items precede the server's list. */
export function useInstallationSummaries(state?: InstallationState): {
  query: PagedQuery<Installation>;
  summaries: InstallationSummary[];
} {
  const query = useInstallations(state);
  const queuedItems = useQueuedItems();

  const summaries = useMemo(() => {
    const installations = query.data ?? [];
    // After a lost response, an item is on the server and still in the queue.
    const acceptedClientIds = new Set(installations.map((installation) => installation.clientId));
    const unsentItems = state
      ? []
      : queuedItems.filter((item) => !acceptedClientIds.has(item.clientId));
    return [
      ...unsentItems.map(summarizeQueuedItem).reverse(),
      ...installations.map(summarizeInstallation),
    ];
  }, [query.data, queuedItems, state]);

  return { query, summaries };
}
