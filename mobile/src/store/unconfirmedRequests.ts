import { isDefiniteRefusal } from '@mohir-usta/common/apiErrors';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { useDependencies } from '../services/dependencies';
import { useCurrentUser } from './accountContext';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

/** Holds the request that was sent without a definite response, so the server may have applied it. */
export type UnconfirmedRequestStore<Body> = PersistedStore<{ body: Body | null }>;

/** Null while it loads. The record survives the screen, a restart and sign-out. */
export function useUnconfirmedRequestStore<Body>(
  subject: 'payout' | `gift:${string}`,
): UnconfirmedRequestStore<Body> | null {
  const { storage } = useDependencies();
  const user = useCurrentUser();
  return useLoadedValue(() =>
    loadPersistedStore<{ body: Body | null }>(storage, {
      key: `unconfirmed-request:${user.id}:${subject}`,
      version: 1,
      initialState: { body: null },
    }),
  );
}

/** Stores `body` before sending it, and clears it only after a success or a definite refusal. */
export async function sendStoredRequest<Body, Result>(
  store: UnconfirmedRequestStore<Body>,
  body: Body,
  sendRequest: (body: Body) => Promise<Result>,
): Promise<Result> {
  await store.saveState(() => ({ body }));
  try {
    const result = await sendRequest(body);
    await store.saveState(() => ({ body: null }));
    return result;
  } catch (error) {
    if (isDefiniteRefusal(error)) await store.saveState(() => ({ body: null }));
    throw error;
  }
}
