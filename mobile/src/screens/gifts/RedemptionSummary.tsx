import { formatUzs } from '@mohir-usta/common/amounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gift } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { GiftThumbnail } from './GiftThumbnail';

interface RedemptionSummaryProps {
  gift: Gift;
  /** Null if the cost may already be deducted. */
  availableUzs: number | null;
}

export function RedemptionSummary({ gift, availableUzs }: RedemptionSummaryProps): ReactNode {
  const { t } = useTranslation();
  // A balance refetched after a lost response may already include this redemption.
  const [initialBalanceUzs] = useState(availableUzs);
  return (
    <RowGroup>
      <ListRow title={gift.name} leading={<GiftThumbnail imageUrl={gift.imageUrl} />} />
      <ValueRow isTotal label={t('gifts.cost')} value={formatUzs(gift.costUzs)} />
      {initialBalanceUzs !== null && (
        <ValueRow
          label={t('wallet.remaining')}
          value={formatUzs(initialBalanceUzs - gift.costUzs)}
        />
      )}
    </RowGroup>
  );
}
