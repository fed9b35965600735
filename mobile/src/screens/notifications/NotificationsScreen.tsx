import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkNotificationsRead, useNotifications } from '../../api/notifications';
import { CardSegment } from '../../components/CardSegment';
import { MenuRow } from '../../components/MenuRow';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { useDependencies } from '../../services/dependencies';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway, linkOpener } = useDependencies();
  const { state: permissionState } = usePermission(pushGateway);
  const isOnline = useIsOnline();
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const notifications = query.data ?? [];
  const newestUnreadTime = notifications.find(({ readAt }) => readAt === null)?.createdAt;

  useEffect(() => {
    if (newestUnreadTime && isOnline) markRead(newestUnreadTime);
  }, [newestUnreadTime, isOnline, markRead]);

  return (
    <Screen title={t('notifications.title')} query={query}>
      <PagedList
        query={query}
        items={notifications}
        header={
          (permissionState === 'denied' || permissionState === 'blocked') && (
            <RowGroup>
              <MenuRow
                icon="notifications-off"
                tone="pending"
                title={t('notifications.denied.title')}
                subtitle={t('notifications.denied.text')}
                onPress={linkOpener.openSettings}
              />
            </RowGroup>
          )
        }
        emptyState={
          <StateView
            subject="notifications-none"
            title={t('notifications.empty.title')}
            text={t('notifications.empty.text')}
          />
        }
        renderItem={(notification, index) => (
          <CardSegment isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={notification} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
