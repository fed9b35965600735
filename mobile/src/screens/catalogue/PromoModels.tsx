import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogueProduct, Promo } from '../../api/generated/types.gen';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { getExpectedBonus } from '../scan/getExpectedBonus';
import { ProductRow } from './ProductRow';

/** `products` is the whole catalogue. */
export function PromoModels({
  promo,
  products,
}: {
  promo: Promo;
  products: CatalogueProduct[];
}): ReactNode {
  const { t } = useTranslation();
  const coveredProducts = products.filter((product) => promo.productIds.includes(product.id));
  if (coveredProducts.length === 0)
    return <Notice tone="neutral" text={t('program.promo.noModels')} />;

  function renderProduct(product: CatalogueProduct): ReactNode {
    const { bonusTotal, promoPct } = getExpectedBonus(product);
    return (
      <ProductRow key={product.id} product={product}>
        <Text variant="captionStrong" color="success">
          {t('program.promo.ownBonus', { amount: formatUzs(bonusTotal) })}
        </Text>
        {promoPct > promo.extraPct && (
          <Text variant="caption" color="accentText">
            {t('program.promo.higherPromo', { extraPct: promoPct })}
          </Text>
        )}
      </ProductRow>
    );
  }

  return <RowGroup>{coveredProducts.map(renderProduct)}</RowGroup>;
}
