import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../services/dependencies';
import { useAccount, useCurrentUser } from '../store/accountContext';
import { eraseAccountData } from '../store/eraseAccountData';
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
  const dependencies = useDependencies();
  const account = useAccount();
  const userId = useCurrentUser().id;
  const sessionStore = useSessionStore();
  return useMutation({
    mutationKey: DELETE_ACCOUNT_MUTATION_KEY,
    mutationFn: () => deleteAccount(),
    async onSuccess() {
      sessionStore.signOut();
      await eraseAccountData(userId, account, dependencies).catch(
        dependencies.crashReporter.reportError,
      );
      onDeleted();
    },
  });
}
