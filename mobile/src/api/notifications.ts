import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  getUnreadNotificationCount,
  listNotifications,
  markNotificationsRead,
} from './generated/sdk.gen';
import type { Notification } from './generated/types.gen';
import { refreshQueries } from './refreshQueries';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './screenQueries';

/** The prefix of the list and the unread count. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];
const LIST_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'list'];
const UNREAD_COUNT_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(LIST_QUERY_KEY, (cursor) => listNotifications({ query: { cursor } }));
}

export function useUnreadCount(): number | undefined {
  return useScreenQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: async () => (await getUnreadNotificationCount()).data.unreadCount,
  }).data;
}

/** Takes the time of the newest notification on screen. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (readUntil) => markNotificationsRead({ body: { readUntil } }),
    onSuccess() {
      void refreshQueries(queryClient, UNREAD_COUNT_QUERY_KEY);
      // The open list keeps its unread marks until the next visit.
      void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY, refetchType: 'none' });
    },
  });
}
