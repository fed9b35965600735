import { useEffect } from 'react';
import { useAssignedRequests } from '../../api/serviceRequests';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';

/**
 * Runs while the tabs exist. It keeps the taken requests cached for offline use, and removes the
 * customer data and the draft of a request that is no longer taken.
 */
export function useAssignedRequestSync(): void {
  const navigation = useAppNavigation();
  const drafts = useAccount().completionDrafts;
  const { data: requests, isSuccess, isFetchedAfterMount } = useAssignedRequests();

  useEffect(() => {
    // A restored cache can be older than a draft.
    if (!isSuccess || !isFetchedAfterMount) return;
    void drafts.retainDrafts(requests.filter(({ state }) => state === 'taken').map(({ id }) => id));
  }, [drafts, requests, isSuccess, isFetchedAfterMount]);

  useEffect(() => {
    void drafts.recoverPendingPhoto().then((id) => {
      if (id) navigation.navigate('CompleteServiceRequest', { id });
    });
  }, [drafts, navigation]);
}
