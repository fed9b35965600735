import { CURSOR_PAGINATION, flattenPages } from '@mohir-usta/common/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  adminListChatMessages,
  adminListChatThreads,
  adminUploadChatImage,
} from './generated/sdk.gen';
import type {
  ChatMessage,
  InboxThread,
  InboxThreadState,
  UploadedFile,
} from './generated/types.gen';
import type { Action } from './useAction';

export function useInboxThreads(
  state: InboxThreadState,
  search: string | undefined,
): UseInfiniteQueryResult<InboxThread[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['chatThreads', state, search],
    queryFn: async ({ pageParam }) =>
      (await adminListChatThreads({ query: { state, search, cursor: pageParam ?? undefined } }))
        .data,
    select: flattenPages<InboxThread>,
    placeholderData: keepPreviousData,
  });
}

/** `data` is newest first. */
export function useChatMessages(id: string): UseInfiniteQueryResult<ChatMessage[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['chatMessages', id],
    queryFn: async ({ pageParam }) =>
      (await adminListChatMessages({ path: { id }, query: { cursor: pageParam ?? undefined } }))
        .data,
    select: flattenPages<ChatMessage>,
  });
}

export function useUploadChatImage(id: string): Action<File, UploadedFile> {
  return useMutation({
    mutationFn: async (file) => (await adminUploadChatImage({ path: { id }, body: { file } })).data,
  });
}

/** Refetches the inbox, the sidebar's count and one thread or, without `threadId`, every thread. */
export async function refreshChatQueries(
  queryClient: QueryClient,
  threadId?: string,
): Promise<void> {
  const messagesKey = threadId ? ['chatMessages', threadId] : ['chatMessages'];
  await Promise.all(
    [messagesKey, ['chatThreads'], ['queues']].map(async (queryKey) => {
      // Invalidation alone would keep a first fetch that started before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
