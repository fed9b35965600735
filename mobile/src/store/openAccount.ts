import type { QueryClient } from '@tanstack/react-query';
import { DELETE_ACCOUNT_MUTATION_KEY } from '../api/accountDeletion';
import { subscribeToChatEvents } from '../api/chatCache';
import { createQueryClient, CURRENT_USER_QUERY_KEY } from '../api/createQueryClient';
import type { SignInResult, StatusLevel } from '../api/generated/types.gen';
import { persistQueryCache } from '../api/queryCachePersistence';
import type { AppDependencies } from '../services/dependencies';
import { openSocket, type AppSocket } from '../services/socket/openSocket';
import { createChatOutbox, type ChatOutbox } from './chat/chatOutbox';
import { loadOutboxStore, type OutboxStore } from './chat/outboxStore';
import { loadCompletionDrafts, type CompletionDrafts } from './completionDrafts';
import { loadPersistedStore, type PersistedStore } from './persistedStore';
import { createScanDraft, type ScanDraftActions } from './submissions/scanDraft';
import { loadSubmissionStore, type SubmissionStore } from './submissions/submissionStore';
import { createUploadQueue, type UploadQueue } from './submissions/uploadQueue';

/** Everything that belongs to the signed-in account. Storage keys include the user's id. */
export interface Account {
  queryClient: QueryClient;
  socket: AppSocket;
  submissionStore: SubmissionStore;
  scanDraft: ScanDraftActions;
  uploadQueue: UploadQueue;
  outboxStore: OutboxStore;
  chatOutbox: ChatOutbox;
  completionDrafts: CompletionDrafts;
  /** The last status level that the installer has seen. */
  seenLevelStore: PersistedStore<{ statusLevel: StatusLevel }>;
  close(): void;
}

/** If the session is revoked, the request's 401 signs the user out. */
function checkSession(queryClient: QueryClient): void {
  // Deleting the account disconnects the socket before the response, which does its own sign-out.
  if (queryClient.isMutating({ mutationKey: DELETE_ACCOUNT_MUTATION_KEY }) > 0) return;
  void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
}

export async function openAccount(
  dependencies: AppDependencies,
  { token, user }: SignInResult,
): Promise<Account> {
  const queryClient = createQueryClient();
  const [submissionStore, outboxStore, completionDrafts, seenLevelStore, stopPersistingCache] =
    await Promise.all([
      loadSubmissionStore(dependencies.storage, user.id),
      loadOutboxStore(dependencies.storage, user.id),
      loadCompletionDrafts(dependencies, user.id),
      loadPersistedStore(dependencies.storage, {
        key: `seen-level:${user.id}`,
        version: 1,
        initialState: { statusLevel: user.statusLevel },
      }),
      persistQueryCache(queryClient, dependencies, user.id),
    ]);
  const uploadQueue = createUploadQueue(submissionStore, queryClient, dependencies);
  const { socket, closeSocket } = openSocket({
    apiOrigin: dependencies.apiOrigin,
    token,
    onRefused: () => checkSession(queryClient),
  });
  subscribeToChatEvents(socket, queryClient);
  const chatOutbox = createChatOutbox(
    { threadId: user.id, store: outboxStore, socket, queryClient },
    dependencies,
  );

  return {
    queryClient,
    socket,
    submissionStore,
    scanDraft: createScanDraft(submissionStore, dependencies),
    uploadQueue,
    outboxStore,
    chatOutbox,
    completionDrafts,
    seenLevelStore,
    close() {
      closeSocket();
      uploadQueue.stop();
      chatOutbox.stop();
      stopPersistingCache();
      queryClient.clear();
    },
  };
}
