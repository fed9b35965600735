import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { CHAT_MESSAGES_QUERY_KEY, CHAT_THREAD_QUERY_KEY } from './chatCache';
import { getChatThread, listChatMessages, markChatRead } from './generated/sdk.gen';
import type { ChatMessage } from './generated/types.gen';
import { NOTIFICATIONS_QUERY_KEY } from './notifications';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';

/** `data` is newest first. */
export function useChatMessages(): PagedQuery<ChatMessage> {
  return usePagedQuery(CHAT_MESSAGES_QUERY_KEY, (cursor) =>
    listChatMessages({ query: { cursor } }),
  );
}

/** Zero until the count is loaded. */
export function useUnreadReplyCount(): number {
  const { data } = useScreenQuery({
    queryKey: CHAT_THREAD_QUERY_KEY,
    queryFn: async () => (await getChatThread()).data,
  });
  return data?.unreadCount ?? 0;
}

/** Marks the thread read up to `messageId` while the screen and the app are in the foreground. */
export function useReadReceipt(messageId: string | undefined): void {
  const queryClient = useQueryClient();
  const hasUnreadReplies = useUnreadReplyCount() > 0;
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markChatRead({ body: { messageId: id } }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: CHAT_THREAD_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
    },
  });

  const isReceiptDue = hasUnreadReplies && isOnline && isScreenFocused && isAppFocused;
  useEffect(() => {
    if (isReceiptDue && messageId) markRead(messageId);
  }, [isReceiptDue, messageId, markRead]);
}
