import { formatUzs } from '@mohir-usta/common/amounts';
import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '../../api/generated/types.gen';
import { MenuRow } from '../../components/MenuRow';
import { useAppNavigation } from '../../navigation/routes';
import { formatCardTitle } from '../cards/cardNumber';
import { SpendingSuccess } from '../wallet/SpendingSuccess';

export function PayoutSuccess({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SpendingSuccess title={t('payouts.success.title')} text={t('payouts.success.text')}>
      <MenuRow
        icon="credit-card"
        tone="info"
        title={formatUzs(payout.amountUzs)}
        subtitle={`${formatCardTitle(payout.card, t)}\n${formatDateTime(payout.createdAt)}`}
        onPress={() => navigation.replace('Payout', { id: payout.id })}
      />
    </SpendingSuccess>
  );
}
