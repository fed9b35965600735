import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setUrlFilter } from '@/hooks/useUrlFilters';
import { Select, type SelectOption } from '../form/Select';

interface SelectFilterProps {
  name: string;
  label: string;
  options: SelectOption[];
}

/** Edits the URL filter `name`. */
export function SelectFilter({ name, label, options }: SelectFilterProps): ReactNode {
  const { t } = useTranslation();
  const value = useSearchParams().get(name) ?? '';
  return (
    <Select
      aria-label={label}
      className="max-w-48"
      value={value}
      options={[{ value: '', label: t('general.allValues', { label }) }, ...options]}
      onChange={(event) => setUrlFilter(name, event.target.value)}
    />
  );
}
