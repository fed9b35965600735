import { formatSignedNumber, formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueProduct, StatusLevel } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { layout, radii, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { getExpectedBonus } from '../scan/getExpectedBonus';
import { ProductRow } from './ProductRow';

const STATUS_LEVELS: StatusLevel[] = ['bronze', 'silver', 'gold'];
/** Three amounts of this size do not fit side by side. */
const MIN_STACKED_AMOUNT_UZS = 1_000_000;

interface LevelBonusProps {
  level: StatusLevel;
  amountUzs: number;
  isOwnLevel: boolean;
  isStacked: boolean;
}

function LevelBonus({ level, amountUzs, isOwnLevel, isStacked }: LevelBonusProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const levelName = t(`statusLevel.${level}`);
  const label = t(isOwnLevel ? 'program.catalogue.ownLevelBonus' : 'program.catalogue.levelBonus', {
    level: levelName,
    amount: formatUzs(amountUzs),
  });
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.level, isStacked && styles.stackedLevel, isOwnLevel && styles.ownLevel]}
    >
      <Text variant="small" color={isOwnLevel ? level : 'textSecondary'}>
        {levelName}
      </Text>
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={isOwnLevel ? 'onPrimary' : 'text'}
      >
        {formatSignedNumber(amountUzs)}
      </Text>
    </View>
  );
}

export function ProductCard({ product }: { product: CatalogueProduct }): ReactNode {
  const { t } = useTranslation();
  const { statusLevel, promoPct, bonusTotal } = getExpectedBonus(product);
  const isStacked = Math.max(...Object.values(product.bonusByStatus)) >= MIN_STACKED_AMOUNT_UZS;
  return (
    <Card style={styles.card}>
      <ProductRow product={product} />
      <View style={styles.levels}>
        {STATUS_LEVELS.map((level) => (
          <LevelBonus
            key={level}
            level={level}
            amountUzs={product.bonusByStatus[level]}
            isOwnLevel={level === statusLevel}
            isStacked={isStacked}
          />
        ))}
      </View>
      {promoPct > 0 && (
        <View accessible style={[layout.spreadRow, styles.promo]}>
          <Chip
            label={t('program.catalogue.promo', { extraPct: promoPct })}
            tone={{ text: 'primary', fill: 'accent' }}
          />
          <Text variant="captionStrong" color="accentText">
            {t('program.catalogue.promoBonus', { amount: formatUzs(bonusTotal) })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 0 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  level: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.neutralTint,
  },
  stackedLevel: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  ownLevel: { backgroundColor: colors.primary },
  promo: {
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: 6,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
