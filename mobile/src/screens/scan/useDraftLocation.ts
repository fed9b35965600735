import { useEffect } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { useDependencies } from '../../services/dependencies';
import { useAccount } from '../../store/accountContext';

/** Adds the position to the draft in the background. Submit never waits for it. */
export function useDraftLocation(): void {
  const { locationProvider } = useDependencies();
  const { submissionStore, scanDraft } = useAccount();
  const isGranted = usePermission(locationProvider).state === 'granted';

  useEffect(() => {
    if (!isGranted || submissionStore.getState().draft.coordinates) return;
    let isFormOpen = true;
    void locationProvider.getCoordinates().then((coordinates) => {
      if (isFormOpen && coordinates) void scanDraft.updateDraft({ coordinates });
    });
    return () => {
      isFormOpen = false;
    };
  }, [isGranted, locationProvider, submissionStore, scanDraft]);
}
