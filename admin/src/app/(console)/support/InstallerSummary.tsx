import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import { formatDate } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { useWallet } from '@/api/wallets';
import { DetailList } from '@/components/DetailList';
import { Notice } from '@/components/Notice';
import { StatusBadge } from '@/components/StatusBadge';
import { TextLink } from '@/components/TextLink';

const COUNT_FIELDS = ['confirmedCount', 'pendingCount', 'rejectedCount'] as const;

export function InstallerSummary({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, accountState, stateReason, statusLevel, createdAt } = installer;
  const { data: wallet } = useWallet(id);
  return (
    <section
      aria-label={t('support.installer.label')}
      className="hidden w-72 shrink-0 flex-col gap-3 overflow-y-auto border-l p-4 xl:flex"
    >
      <h2 className="text-xs font-semibold tracking-wider text-text-secondary uppercase">
        {t('support.installer.label')}
      </h2>
      {stateReason && (
        <Notice tone="danger" title={t(`accountState.${accountState}`)}>
          {stateReason}
        </Notice>
      )}
      <DetailList
        rows={[
          { label: t('installers.level'), value: <StatusBadge level={statusLevel} /> },
          ...COUNT_FIELDS.map((field) => ({
            label: t(`installers.${field}`),
            value: formatNumber(installer[field]),
          })),
          {
            label: t('support.installer.balance'),
            value: wallet ? formatUzs(wallet.availableUzs) : null,
          },
        ]}
      />
      <p className="text-sm text-text-secondary">
        {t('installers.registeredAt')}: {formatDate(createdAt)}
      </p>
      <TextLink href={`/installers/${id}`}>{t('support.installer.open')}</TextLink>
    </section>
  );
}
