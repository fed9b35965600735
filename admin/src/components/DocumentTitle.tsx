import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DocumentTitle({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return <title>{`${title} · ${t('general.appName')}`}</title>;
}
