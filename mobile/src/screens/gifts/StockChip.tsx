import { formatNumber } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';

const LOW_STOCK_COUNT = 5;

export function StockChip({ stock }: { stock: number }): ReactNode {
  const { t } = useTranslation();
  if (stock === 0) return <Chip tone="danger" label={t('gifts.outOfStock')} />;
  return (
    <Chip
      tone={stock <= LOW_STOCK_COUNT ? 'pending' : 'neutral'}
      label={t('gifts.stock', { amount: formatNumber(stock) })}
    />
  );
}
