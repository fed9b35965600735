import { formatNumber } from '@mohir-usta/common/amounts';
import { clsx } from 'clsx';
import { Equal, Minus, Plus, Wallet, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementAmounts } from '@/api/generated/types.gen';
import { TONE_CLASSES, type ToneName } from '@/components/toneClasses';

interface AmountCardProps {
  amounts: StatementAmounts;
  field: keyof StatementAmounts;
  icon: LucideIcon;
  tone: ToneName;
  children: ReactNode;
}

function AmountCard({ amounts, field, icon: Icon, tone, children }: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const isResult = field === 'closingUzs';
  return (
    <div
      className={clsx(
        'rounded-2xl p-4 text-sm shadow-xs',
        isResult
          ? 'bg-primary bg-linear-to-br from-primary-light to-primary text-on-primary-muted'
          : 'border bg-card text-text-secondary',
      )}
    >
      <p className="flex items-center gap-2 font-semibold">
        <span className={clsx('grid size-7 place-items-center rounded-lg', TONE_CLASSES[tone])}>
          <Icon size={16} />
        </span>
        {t(`statements.amounts.${field}`)}
      </p>
      <p className="my-2.5">
        <span
          className={clsx(
            'text-[1.375rem] font-extrabold',
            isResult ? 'text-on-primary' : 'text-primary',
          )}
        >
          {formatNumber(amounts[field])}
        </span>{' '}
        {t('general.currency')}
      </p>
      {children}
    </div>
  );
}

export function StatementSummary({ amounts }: { amounts: StatementAmounts }): ReactNode {
  const { t } = useTranslation();

  function renderParts(fields: (keyof StatementAmounts)[]): ReactNode {
    return (
      <dl className="flex flex-col gap-1">
        {fields.map((field) => (
          <div key={field} className="flex justify-between gap-2">
            <dt>{t(`statements.amounts.${field}`)}</dt>
            <dd className="font-semibold text-text tabular-nums">{formatNumber(amounts[field])}</dd>
          </div>
        ))}
      </dl>
    );
  }

  return (
    <div className="@container">
      <div className="grid grid-cols-2 gap-4 @4xl:grid-cols-4">
        <AmountCard amounts={amounts} field="openingUzs" icon={Wallet} tone="neutral">
          {t('statements.openingText')}
        </AmountCard>
        <AmountCard amounts={amounts} field="creditUzs" icon={Plus} tone="success">
          {renderParts(['bonusUzs', 'creditAdjustmentUzs', 'refundUzs'])}
        </AmountCard>
        <AmountCard amounts={amounts} field="debitUzs" icon={Minus} tone="danger">
          {renderParts(['payoutUzs', 'giftUzs', 'debitAdjustmentUzs'])}
        </AmountCard>
        <AmountCard amounts={amounts} field="closingUzs" icon={Equal} tone="accent">
          {t('statements.closingText')}
        </AmountCard>
      </div>
    </div>
  );
}
