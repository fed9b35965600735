import { PAYOUT_STATE_TONES } from '@mohir-usta/common/labels/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayoutState } from '../../api/generated/types.gen';
import { Chip } from '../../components/Chip';

export function PayoutStateChip({ state }: { state: PayoutState }): ReactNode {
  const { t } = useTranslation();
  return <Chip tone={PAYOUT_STATE_TONES[state]} label={t(`payoutState.${state}`)} />;
}
