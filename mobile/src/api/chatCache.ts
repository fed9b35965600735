import { flattenPages, type Page } from '@mohir-usta/common/pagination';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { AppSocket } from '../services/socket/openSocket';
import type { ChatHistory, ChatMessage, ChatThread } from './generated/types.gen';
import { refreshQueries } from './refreshQueries';

export const CHAT_MESSAGES_QUERY_KEY = ['chatMessages'];
export const CHAT_THREAD_QUERY_KEY = ['chatThread'];

type MessagePages = InfiniteData<Page<ChatMessage>>;

function createPages(items: ChatMessage[], nextCursor: string | null): MessagePages {
  return { pages: [{ items, nextCursor }], pageParams: [null] };
}

/** Adds the uncached `messages` to the first page, which stays sorted newest first. */
function addMessages(data: MessagePages, messages: ChatMessage[]): MessagePages {
  const cachedIds = new Set(flattenPages(data).map(({ id }) => id));
  const newMessages = messages.filter(({ id }) => !cachedIds.has(id));
  const pages = data.pages.map((page, pageIndex) => {
    if (pageIndex > 0) return page;
    const items = [...newMessages, ...page.items];
    items.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    return { ...page, items };
  });
  return { ...data, pages };
}

function addHistory(data: MessagePages, { items, nextCursor }: ChatHistory): MessagePages {
  const cachedMessages = flattenPages(data);
  const oldestItem = items.at(-1);
  if (!oldestItem || cachedMessages.some(({ id }) => id === oldestItem.id)) {
    return addMessages(data, items);
  }
  // Messages may be missing before `oldestItem`, so the older ones must be fetched anew.
  const newerMessages = cachedMessages.filter(({ createdAt }) => createdAt > oldestItem.createdAt);
  return addMessages(createPages(items, nextCursor), newerMessages);
}

function updateMessages(
  queryClient: QueryClient,
  changePages: (data: MessagePages) => MessagePages,
): void {
  const filters = { queryKey: CHAT_MESSAGES_QUERY_KEY };
  queryClient.setQueryData<MessagePages>(CHAT_MESSAGES_QUERY_KEY, (data) =>
    changePages(data ?? createPages([], null)),
  );
  // The result of a fetch that started before this change would overwrite it.
  if (queryClient.isFetching(filters) > 0) void queryClient.refetchQueries(filters);
}

export function cacheChatMessage(queryClient: QueryClient, message: ChatMessage): void {
  updateMessages(queryClient, (data) => addMessages(data, [message]));
}

/** Keeps the cached thread current for the lifetime of `socket`, on every screen. */
export function subscribeToChatEvents(socket: AppSocket, queryClient: QueryClient): void {
  socket.on('chat:history', (history) => {
    const { threadId, unreadCount } = history;
    updateMessages(queryClient, (data) => addHistory(data, history));
    queryClient.setQueryData<ChatThread>(CHAT_THREAD_QUERY_KEY, { threadId, unreadCount });
  });
  socket.on('chat:message', (message) => {
    cacheChatMessage(queryClient, message);
    if (message.authorRole === 'admin') void refreshQueries(queryClient, CHAT_THREAD_QUERY_KEY);
  });
}
