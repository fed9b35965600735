import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useDependencies } from '../services/dependencies';
import { sendStoredRequest, type UnconfirmedRequestStore } from '../store/unconfirmedRequests';
import { WALLET_QUERY_KEY } from './wallet';

export type SpendingMutation<Body, Result> = UseMutationResult<
  Result,
  Error,
  Omit<Body, 'clientId'>
>;

/**
 * A request that debits the wallet. It reuses the `clientId` of an unconfirmed request, so the
 * server returns the original record, or 409 if the values differ, instead of debiting twice.
 */
export function useSpendingMutation<Values, Result>(
  store: UnconfirmedRequestStore<Values & { clientId: string }>,
  sendRequest: (body: Values & { clientId: string }) => Promise<{ data: Result }>,
  affectedQueryKeys: QueryKey[],
): UseMutationResult<Result, Error, Values> {
  const { generateUuid } = useDependencies();
  const queryClient = useQueryClient();
  // A second tap can arrive before the button renders as busy; it joins the first tap's request.
  const inFlightRequest = useRef<Promise<{ data: Result }> | null>(null);

  return useMutation({
    async mutationFn(values: Values) {
      const clientId = store.getState().body?.clientId ?? generateUuid();
      inFlightRequest.current ??= sendStoredRequest(store, { ...values, clientId }, sendRequest);
      return (await inFlightRequest.current).data;
    },
    onSettled() {
      inFlightRequest.current = null;
      for (const queryKey of [WALLET_QUERY_KEY, ...affectedQueryKeys]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
