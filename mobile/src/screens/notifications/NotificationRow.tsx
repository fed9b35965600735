import { colors } from '@mohir-usta/common/colors';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../api/generated/types.gen';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';
import { getNotificationRoute, getTypeDefinition } from './notificationTypes';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, title, body, readAt, createdAt } = notification;
  const { icon, tone, routeName } = getTypeDefinition(type);

  return (
    <Touchable
      // The account's state decides which routes exist.
      disabled={!navigation.getState().routeNames.includes(routeName)}
      onPress={() =>
        navigation.dispatch({ type: 'NAVIGATE', payload: getNotificationRoute(notification) })
      }
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text>{body}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(createdAt)}
        </Text>
      </View>
      {readAt === null && (
        <View role="img" aria-label={t('notifications.unread')} style={styles.unreadMark} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  unreadMark: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
