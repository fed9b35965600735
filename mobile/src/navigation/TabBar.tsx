import { colors } from '@mohir-usta/common/colors';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { layout, spacing } from '../constants/layout';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Scan: 'qr-code-scanner',
  Service: 'build',
  Wallet: 'account-balance-wallet',
  More: 'more-horiz',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[layout.centered, styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
            </View>
            <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`general.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { width: 56, height: 32, borderRadius: 16, backgroundColor: colors.card },
  selectedIndicator: { backgroundColor: colors.accentTint },
});
