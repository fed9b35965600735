import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';

/** At launch, reopens the Scan form if Android destroyed the app while the camera was open. */
export function useDraftRecovery(): void {
  const navigation = useAppNavigation();
  const { submissionStore, scanDraft } = useAccount();

  useEffect(() => {
    if (!submissionStore.getState().draft.isPickingPhoto) return;
    void scanDraft.recoverPendingPhotos().then(() => navigation.navigate('ScanForm'));
  }, [submissionStore, scanDraft, navigation]);
}
