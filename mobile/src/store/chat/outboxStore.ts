import type { FailureCode } from '@mohir-usta/common/apiErrors';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { loadPersistedStore, type PersistedStore } from '../persistedStore';

export interface ChatDraft {
  text: string;
  photoName: string | null;
}

export interface OutboxMessage extends ChatDraft {
  clientId: string;
  createdAt: string;
  /** Set once the photo is uploaded, so that every retry sends the same payload. */
  imageUrl?: string;
  /** Set once the server has refused the message; it then waits to be retried or discarded. */
  refusalCode: FailureCode | null;
}

interface OutboxState {
  draft: ChatDraft;
  /** Oldest first. */
  messages: OutboxMessage[];
}

export type OutboxStore = PersistedStore<OutboxState>;

export const EMPTY_CHAT_DRAFT: ChatDraft = { text: '', photoName: null };

/** Draft and outbox share one record, so that a message moves between them in one atomic write. */
export function loadOutboxStore(storage: KeyValueStorage, userId: string): Promise<OutboxStore> {
  return loadPersistedStore<OutboxState>(storage, {
    key: `chat-outbox:${userId}`,
    version: 1,
    initialState: { draft: EMPTY_CHAT_DRAFT, messages: [] },
  });
}
