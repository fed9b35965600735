import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { layout, radii, spacing } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount() ?? 0;

  return (
    <View>
      <IconButton
        variant="outline"
        icon="notifications-none"
        label={t(unreadCount > 0 ? 'notifications.titleWithCount' : 'notifications.title', {
          unreadCount,
        })}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[layout.centered, styles.badge]}>
          <Text variant="small" color="primary" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
