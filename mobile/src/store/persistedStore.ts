import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

export interface PersistedStore<State> extends StoreApi<State> {
  /**
   * Writes the changed state to storage and then publishes it; calls apply in order. If the write
   * fails, as on a full disk, it rejects and the state is unchanged.
   */
  saveState(changeState: (state: State) => State): Promise<void>;
}

interface StoreDefinition<State> {
  key: string;
  /** A release that changes the shape of `State` raises this and converts older records. */
  version: number;
  initialState: State;
}

/** An unreadable record throws, so that the next write cannot replace unsent work. */
async function readState<State>(
  storage: KeyValueStorage,
  definition: StoreDefinition<State>,
): Promise<State> {
  const json = await storage.getItem(definition.key);
  if (json === null) return definition.initialState;
  const { version, state } = JSON.parse(json) as { version: number; state: State };
  if (version !== definition.version) {
    throw new Error(`Stored record has version ${version}, expected ${definition.version}`);
  }
  return state;
}

/** Unlike zustand's `persist`, never shows a state as saved before storage has accepted it. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  definition: StoreDefinition<State>,
): Promise<PersistedStore<State>> {
  const storedState = await readState(storage, definition);
  const store = createStore<State>(() => storedState);
  let previousWrite: Promise<unknown> = Promise.resolve();

  function saveState(changeState: (state: State) => State): Promise<void> {
    const write = previousWrite.then(async () => {
      const state = changeState(store.getState());
      await storage.setItem(definition.key, JSON.stringify({ version: definition.version, state }));
      store.setState(state, true);
    });
    previousWrite = Promise.allSettled([write]);
    return write;
  }

  return { ...store, saveState };
}
