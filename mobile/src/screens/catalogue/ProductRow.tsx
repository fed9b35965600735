import { formatUzs } from '@mohir-usta/common/amounts';
import type { ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogueProduct, ProductSeries } from '../../api/generated/types.gen';
import { HeaterTile } from '../../components/artwork/HeaterTile';
import { ListRow } from '../../components/ListRow';

const SERIES_FILLS: Record<ProductSeries, ColorName> = {
  classic: 'imageBackground',
  standard: 'accentBorder',
  premium: 'primaryLight',
};

export function ProductRow({
  product,
  children,
}: {
  product: CatalogueProduct;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={product.modelName}
      titleColor="primary"
      subtitle={t('program.catalogue.price', { amount: formatUzs(product.priceUzs) })}
      leading={<HeaterTile size={56} fill={SERIES_FILLS[product.series]} />}
    >
      {children}
    </ListRow>
  );
}
