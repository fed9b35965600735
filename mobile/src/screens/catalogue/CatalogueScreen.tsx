import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProducts } from '../../api/catalogue';
import type { CatalogueProduct, ProductSeries } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { StateView } from '../../components/StateView';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { ProductCard } from './ProductCard';

const SERIES_ORDER: ProductSeries[] = ['classic', 'standard', 'premium'];

function SeriesSection({
  series,
  products,
}: {
  series: ProductSeries;
  products: CatalogueProduct[];
}): ReactNode {
  const { t } = useTranslation();
  const seriesProducts = products.filter((product) => product.series === series);
  if (seriesProducts.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('home.promoSeries', { series: t(`productSeries.${series}`) })} />
      {seriesProducts.map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
    </>
  );
}

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useProducts();

  function renderProducts(products: CatalogueProduct[]): ReactNode {
    const [firstProduct] = products;
    if (!firstProduct) {
      return (
        <StateView
          subject="heater"
          title={t('program.catalogue.empty.title')}
          text={t('program.catalogue.empty.text')}
        >
          <Button
            variant="outline"
            icon="refresh"
            label={t('program.refresh')}
            isBusy={query.isFetching}
            onPress={query.refetch}
          />
        </StateView>
      );
    }
    const { statusLevel, statusPct } = firstProduct.expectedBonus;
    return (
      <>
        <HeroCard style={styles.level}>
          <View style={layout.spreadRow}>
            <Text variant="heading" color="onPrimary">
              {t('program.catalogue.ownLevel')}
            </Text>
            <StatusBadge level={statusLevel} statusPct={statusPct} />
          </View>
          <Text variant="caption" color="onPrimaryMuted">
            {t('program.catalogue.bonusHint')}
          </Text>
        </HeroCard>
        {SERIES_ORDER.map((series) => (
          <SeriesSection key={series} series={series} products={products} />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('program.catalogue.title')} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query}>{renderProducts}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ level: { gap: spacing.sm, padding: spacing.lg } });
