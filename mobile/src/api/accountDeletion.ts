import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../services/dependencies';
import { useAccount } from '../store/accountContext';
import { useCompletionDrafts } from '../store/completions/CompletionDraftsProvider';
import { eraseUnsentData } from '../store/eraseUnsentData';
import { useSessionStore } from '../store/SessionProvider';
import { deleteAccount, getDeletionPreview } from './generated/sdk.gen';
import type { DeletionPreview } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

export const DELETE_ACCOUNT_MUTATION_KEY = ['deleteAccount'];

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useScreenQuery({
    queryKey: ['deletionPreview'],
    queryFn: async () => (await getDeletionPreview()).data,
    staleTime: 0,
  });
}

/** `onDeleted` runs after the sign-out, when the calling screen is no longer mounted. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<unknown, Error, void> {
  const { photoStorage, crashReporter } = useDependencies();
  const account = useAccount();
  const completionDrafts = useCompletionDrafts();
  const sessionStore = useSessionStore();
  return useMutation({
    mutationKey: DELETE_ACCOUNT_MUTATION_KEY,
    mutationFn: () => deleteAccount(),
    async onSuccess() {
      sessionStore.signOut();
      await eraseUnsentData(account, photoStorage).catch(crashReporter.reportError);
      await completionDrafts.retainDrafts([]);
      onDeleted();
    },
  });
}
