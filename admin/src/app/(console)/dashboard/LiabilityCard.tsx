import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Liability } from '@/api/generated/types.gen';

const PARTS = [
  { field: 'availableUzs', colorClass: 'bg-accent' },
  { field: 'requestedPayoutUzs', colorClass: 'bg-on-primary' },
  { field: 'placedGiftUzs', colorClass: 'bg-gold' },
] as const;

export function LiabilityCard({ liability }: { liability: Liability }): ReactNode {
  const { t } = useTranslation();
  return (
    <section
      aria-label={t('dashboard.liability.title')}
      className="flex flex-col justify-between gap-3 rounded-[20px] bg-primary bg-linear-to-br from-primary-light to-primary p-5 text-sm text-on-primary-muted"
    >
      <h2 className="text-xs font-semibold tracking-wider uppercase">
        {t('dashboard.liability.title')}
      </h2>
      <p className="text-base">
        <span className="text-3xl font-extrabold tracking-tight text-on-primary">
          {formatNumber(liability.totalUzs)}
        </span>{' '}
        {t('general.currency')}
      </p>
      <div aria-hidden className="flex h-2 overflow-hidden rounded-full bg-on-primary-fill">
        {PARTS.map(({ field, colorClass }) => (
          <span
            key={field}
            className={colorClass}
            style={{ flexGrow: Math.max(liability[field], 0) }}
          />
        ))}
      </div>
      <dl className="flex flex-col gap-1.5">
        {PARTS.map(({ field, colorClass }) => (
          <div key={field} className="flex justify-between gap-2">
            <dt className="flex items-center gap-2">
              <span className={clsx('size-2 rounded-full', colorClass)} />
              {t(`dashboard.liability.${field}`)}
            </dt>
            <dd className="font-semibold text-on-primary tabular-nums">
              {formatNumber(liability[field])}
            </dd>
          </div>
        ))}
      </dl>
      <p className="border-t border-on-primary-fill pt-3">
        {t('dashboard.liability.pendingBonus', { amount: formatUzs(liability.pendingBonusUzs) })}
      </p>
    </section>
  );
}
