import { formatMonth, shiftMonth } from '@mohir-usta/common/dates';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/form/Select';
import { IconButton } from '@/components/IconButton';
import { setUrlFilter } from '@/hooks/useUrlFilters';

const LISTED_MONTH_COUNT = 36;

interface MonthFilterProps {
  month: string;
  currentMonth: string;
}

/** Edits the URL's `month` filter. The back arrow also reaches months older than the listed ones. */
export function MonthFilter({ month, currentMonth }: MonthFilterProps): ReactNode {
  const { t } = useTranslation();
  const recentMonths = Array.from({ length: LISTED_MONTH_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  );
  const months = [...new Set([...recentMonths, month])];
  return (
    <div className="flex items-center gap-1">
      <IconButton
        icon={ChevronLeft}
        label={t('statements.previousMonth')}
        onClick={() => setUrlFilter('month', shiftMonth(month, -1))}
      />
      <Select
        aria-label={t('statements.month')}
        className="font-semibold"
        value={month}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        onChange={(event) => setUrlFilter('month', event.target.value)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('statements.nextMonth')}
        disabled={month >= currentMonth}
        onClick={() => setUrlFilter('month', shiftMonth(month, 1))}
      />
    </div>
  );
}
