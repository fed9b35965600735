import { formatUzs } from '@mohir-usta/common/amounts';
import { getErrorText } from '@mohir-usta/common/apiErrors';
import { formatDate } from '@mohir-usta/common/dates';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviousAccounts } from '@/api/previousAccounts';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextLink } from '@/components/TextLink';
import { AccountStateBadge } from './AccountStateBadge';

export function PreviousAccountsNotice({ installerId }: { installerId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: accounts = [], error, refetch } = usePreviousAccounts(installerId);
  if (error) {
    return (
      <Notice
        tone="danger"
        title={t('installers.previousAccounts.loadFailed')}
        actions={
          <Button size="small" variant="outline" onClick={() => refetch()}>
            {t('general.retry')}
          </Button>
        }
      >
        {getErrorText(error)}
      </Notice>
    );
  }
  if (accounts.length === 0) return null;

  return (
    <Notice tone="pending" icon={History} title={t('installers.previousAccounts.title')}>
      <ul>
        {accounts.map(({ id, deletedAt, confirmedCount, finalBalanceUzs, wasBlocked }) => (
          <li key={id} className="mt-1 flex flex-wrap items-center gap-x-3">
            {t('installers.previousAccounts.summary', {
              date: formatDate(deletedAt),
              confirmedCount,
              balance: formatUzs(finalBalanceUzs),
            })}
            {wasBlocked && <AccountStateBadge state="blocked" />}
            <TextLink href={`/installers/${id}`}>{t('installers.previousAccounts.open')}</TextLink>
          </li>
        ))}
      </ul>
    </Notice>
  );
}
