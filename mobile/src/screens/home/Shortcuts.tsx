import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useAppNavigation } from '../../navigation/routes';

const SHORTCUTS = [
  { route: 'Gifts', icon: 'card-giftcard', color: 'accentText' },
  { route: 'Leaderboard', icon: 'emoji-events', color: 'pending' },
  { route: 'MonthlyReport', icon: 'bar-chart', color: 'info' },
  { route: 'News', icon: 'article', color: 'success' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ route, icon, color }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={isCompact ? styles.halfCell : layout.fill}
        >
          <Card style={[styles.card, isCompact && styles.horizontalCard]}>
            <Icon name={icon} size={26} color={color} />
            <Text variant="small" numberOfLines={1}>
              {t(`home.shortcuts.${route}`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfCell: { flexGrow: 1, flexBasis: '45%' },
  horizontalCard: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
