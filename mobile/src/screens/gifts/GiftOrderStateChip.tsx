import { GIFT_ORDER_STATE_TONES } from '@mohir-usta/common/labels/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GiftOrderState } from '../../api/generated/types.gen';
import { Chip } from '../../components/Chip';

export function GiftOrderStateChip({ state }: { state: GiftOrderState }): ReactNode {
  const { t } = useTranslation();
  return <Chip tone={GIFT_ORDER_STATE_TONES[state]} label={t(`giftOrderState.${state}`)} />;
}
