import { SearchX } from 'lucide-react';
import { usePathname, useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../StateView';
import { TextLink } from '../TextLink';

/** Shows "nothing found" while the URL holds a filter, and `children` otherwise. */
export function EmptyList({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const pathname = usePathname();
  if (useSearchParams().size === 0) return children;
  return (
    <StateView
      icon={SearchX}
      tone="neutral"
      title={t('general.noResults.title')}
      text={t('general.noResults.text')}
    >
      <TextLink href={pathname}>{t('general.noResults.clear')}</TextLink>
    </StateView>
  );
}
