import { clsx } from 'clsx';
import { useSearchParams } from 'next/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setUrlFilter } from '@/hooks/useUrlFilters';
import { CONTROL_CLASSES } from '../form/Field';

function DayFilter({ name }: { name: 'fromDay' | 'toDay' }): ReactNode {
  const { t } = useTranslation();
  const day = useSearchParams().get(name) ?? '';
  /** Holds a partly typed date, such as one in the year 0202, which must not reach the URL. */
  const [typedDay, setTypedDay] = useState<string | null>(null);
  const value = typedDay ?? day;
  return (
    <label className="relative">
      <input
        type="date"
        min="2000-01-01"
        max="2099-12-31"
        value={value}
        className={clsx(
          CONTROL_CLASSES,
          'peer h-11',
          !value && 'not-focus-within:text-transparent',
        )}
        onBlur={() => setTypedDay(null)}
        onChange={({ target }) => {
          setTypedDay(target.value);
          if (target.validity.valid) setUrlFilter(name, target.value);
        }}
      />
      {/* Replaces the browser's placeholder, which is in the browser's language. */}
      <span
        className={
          value
            ? 'sr-only'
            : 'absolute top-2.75 left-3.5 text-text-secondary peer-focus-within:sr-only'
        }
      >
        {t(`general.${name}`)}
      </span>
    </label>
  );
}

/** Edits the URL filters `fromDay` and `toDay`. */
export function DayRangeFilter(): ReactNode {
  return (
    <span className="flex items-center gap-2">
      <DayFilter name="fromDay" />–<DayFilter name="toDay" />
    </span>
  );
}
