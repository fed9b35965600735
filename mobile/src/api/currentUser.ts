import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSessionStore } from '../store/SessionProvider';
import { CURRENT_USER_QUERY_KEY } from './createQueryClient';
import { getCurrentUser, updateProfile } from './generated/sdk.gen';
import type { ProfileInput, User } from './generated/types.gen';

/** Fetches the user into the session, from which `useCurrentUser` reads it, offline too. */
export function useCurrentUserQuery(): UseQueryResult<User> {
  const sessionStore = useSessionStore();
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    staleTime: 0,
    async queryFn({ signal }) {
      const { data: user } = await getCurrentUser({ signal });
      sessionStore.updateUser(user);
      return user;
    },
  });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileInput> {
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await updateProfile({ body })).data,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_QUERY_KEY });
      sessionStore.updateUser(user);
    },
  });
}
