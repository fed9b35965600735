'use client';

import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTitle } from '@/components/DocumentTitle';
import { StateView } from '@/components/StateView';
import { TextLink } from '@/components/TextLink';

export default function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="grid min-h-screen place-items-center">
      <DocumentTitle title={t('general.notFound')} />
      <StateView icon={SearchX} title={t('general.notFound')}>
        <TextLink href="/">{t('general.goHome')}</TextLink>
      </StateView>
    </main>
  );
}
