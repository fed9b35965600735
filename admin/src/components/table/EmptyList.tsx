import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setUrlFilter } from '@/hooks/useUrlFilters';
import { Button } from '../Button';
import { StateView } from '../StateView';

interface EmptyListProps {
  urlFilters?: object;
  children: ReactNode;
}

/** Shows "nothing found" while one of `urlFilters` has a value, and `children` otherwise. */
export function EmptyList({ urlFilters = {}, children }: EmptyListProps): ReactNode {
  const { t } = useTranslation();
  if (!Object.values(urlFilters).some(Boolean)) return children;

  function clearFilters(): void {
    for (const name of Object.keys(urlFilters)) setUrlFilter(name, '');
  }

  return (
    <StateView
      icon={SearchX}
      tone="neutral"
      title={t('general.noResults.title')}
      text={t('general.noResults.text')}
    >
      <Button variant="outline" onClick={clearFilters}>
        {t('general.noResults.clear')}
      </Button>
    </StateView>
  );
}
