import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function UnconfirmedNotice({ amountUzs }: { amountUzs: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="pending"
      icon="sync-problem"
      title={t('wallet.unconfirmed.title')}
      text={t('wallet.unconfirmed.text', { amount: formatUzs(amountUzs) })}
    />
  );
}
