import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DashboardPeriod } from '@/api/generated/types.gen';
import { createOptions } from '@/components/form/Select';
import { setUrlFilter } from '@/hooks/useUrlFilters';

/** Edits the URL's `period` filter. */
export function PeriodFilter({ period }: { period: DashboardPeriod }): ReactNode {
  const { t } = useTranslation();
  return (
    <div
      role="group"
      aria-label={t('dashboard.period')}
      className="flex h-11 rounded-control border bg-card p-1"
    >
      {createOptions(t('dashboard.periods', { returnObjects: true })).map(({ value, label }) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === period}
          className="rounded-[10px] px-3.5 text-sm font-semibold text-text-secondary aria-pressed:bg-primary aria-pressed:text-on-primary"
          onClick={() => setUrlFilter('period', value)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}
