import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { NOTIFICATIONS_QUERY_KEY } from '../../api/notifications';
import { refreshQueries } from '../../api/refreshQueries';
import { OPEN_REQUESTS_QUERY_KEY } from '../../api/serviceRequestCache';
import { useToast } from '../../hooks/useToast';
import type { AppRoutes } from '../../navigation/routes';
import { useDependencies } from '../../services/dependencies';
import type { PushPayload } from '../../services/push/PushGateway';
import { useAccount } from '../../store/accountContext';
import { getNotificationRoute, getTypeDefinition } from './notificationTypes';

/**
 * Refreshes queries and shows a banner for each notification, and opens the screen of a tapped one.
 * Call the returned function when a navigator is ready: a tap can arrive before its route exists.
 */
export function useNotificationHandling(navigation: NavigationContainerRef<AppRoutes>): () => void {
  const { socket, queryClient } = useAccount();
  const { pushGateway } = useDependencies();
  const showToast = useToast();
  const tappedPayloadRef = useRef<PushPayload | null>(null);

  const openTappedNotification = useCallback(() => {
    if (!tappedPayloadRef.current || !navigation.isReady()) return;
    const route = getNotificationRoute(tappedPayloadRef.current);
    if (!navigation.getRootState()?.routeNames.includes(route.name)) return;
    tappedPayloadRef.current = null;
    navigation.dispatch({ type: 'NAVIGATE', payload: route });
  }, [navigation]);

  useEffect(() => {
    // An open app receives each notification both over the socket and as a push.
    const receivedIds = new Set<string>();

    function refreshAffectedQueries({ type }: PushPayload): void {
      // A whole region receives this type at once, so it must cause few requests.
      if (type === 'service_request_opened') {
        void refreshQueries(queryClient, OPEN_REQUESTS_QUERY_KEY);
        void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
      } else {
        void refreshQueries(queryClient);
      }
    }

    function handleTap(payload: PushPayload): void {
      refreshAffectedQueries(payload);
      tappedPayloadRef.current = payload;
      openTappedNotification();
    }

    function handleDelivery(payload: PushPayload): void {
      if (receivedIds.has(payload.id)) return;
      receivedIds.add(payload.id);
      refreshAffectedQueries(payload);

      const isChatOpen =
        navigation.isReady() && navigation.getCurrentRoute()?.name === 'SupportChat';
      if (payload.type === 'chat_reply' && isChatOpen) return;
      const { icon, tone } = getTypeDefinition(payload.type);
      showToast({
        title: payload.title,
        text: payload.body,
        icon,
        tone,
        onPress: () => handleTap(payload),
      });
    }

    socket.on('notification:created', handleDelivery);
    const unsubscribePush = pushGateway.onReceive((payload, trigger) =>
      trigger === 'tap' ? handleTap(payload) : handleDelivery(payload),
    );
    return () => {
      socket.off('notification:created', handleDelivery);
      unsubscribePush();
    };
  }, [socket, queryClient, pushGateway, showToast, navigation, openTappedNotification]);

  return openTappedNotification;
}
