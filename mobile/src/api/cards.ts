import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { addCard, listCards, removeCard } from './generated/sdk.gen';
import type { CardInput, SavedCard } from './generated/types.gen';
import { useScreenQuery } from './screenQueries';

export const CARDS_QUERY_KEY = ['cards'];

export function useCards(): UseQueryResult<SavedCard[]> {
  return useScreenQuery({
    queryKey: CARDS_QUERY_KEY,
    queryFn: async () => (await listCards()).data.items,
  });
}

export function useAddCard(): UseMutationResult<SavedCard, Error, CardInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: CardInput) => (await addCard({ body })).data,
    // The mutation's variables hold the full card number.
    gcTime: 0,
    onSuccess: (card) =>
      queryClient.setQueryData<SavedCard[]>(
        CARDS_QUERY_KEY,
        (cards) => cards && [card, ...cards.filter(({ id }) => id !== card.id)],
      ),
  });
}

export function useRemoveCard(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => removeCard({ path: { id } }),
    onSuccess: (_response, cardId) =>
      queryClient.setQueryData<SavedCard[]>(CARDS_QUERY_KEY, (cards) =>
        cards?.filter(({ id }) => id !== cardId),
      ),
  });
}
