import { colors } from '@mohir-usta/common/colors';
import { formatDate } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CatalogueProduct, Promo } from '../api/generated/types.gen';
import { layout, radii, spacing } from '../constants/layout';
import { useIsCompactWidth } from '../hooks/useIsCompactWidth';
import { useAppNavigation } from '../navigation/routes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PromoCardProps {
  promo: Promo;
  /** The whole catalogue. */
  products: CatalogueProduct[];
}

/** Names the one model or the one whole series that the promo covers; otherwise counts models. */
function describeScope({ promo, products }: PromoCardProps, t: TFunction): string {
  const coveredProducts = products.filter((product) => promo.productIds.includes(product.id));
  const [firstProduct] = coveredProducts;
  if (firstProduct && coveredProducts.length === 1) return firstProduct.modelName;

  const isWholeSeries =
    firstProduct &&
    products.every(
      (product) => coveredProducts.includes(product) === (product.series === firstProduct.series),
    );
  return isWholeSeries
    ? t('home.promoSeries', { series: t(`productSeries.${firstProduct.series}`) })
    : t('home.promoModels', { count: coveredProducts.length });
}

export function PromoCard({ promo, products }: PromoCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // On a narrow screen the caption would otherwise wrap at the date's hyphen.
  const separator = useIsCompactWidth() ? '\n' : ' · ';
  const endText = t('home.promoEnd', { date: formatDate(promo.endsAt) });
  return (
    <Touchable
      onPress={() => navigation.navigate('Promo', { id: promo.id })}
      style={[layout.row, styles.card]}
    >
      <View style={styles.percentage}>
        <Text variant="bodyHeavy" color="primary">{`+${promo.extraPct}%`}</Text>
      </View>
      <View style={layout.fill}>
        <Text variant="bodyStrong" color="primary" numberOfLines={2}>
          {promo.title}
        </Text>
        <Text variant="caption" color="accentText">
          {describeScope({ promo, products }, t) + separator + endText}
        </Text>
      </View>
      <Icon name="chevron-right" color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  percentage: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 9,
    borderRadius: radii.tile,
    backgroundColor: colors.accent,
  },
});
