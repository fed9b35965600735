'use client';

import { useParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallation } from '@/api/installations';
import { Page } from '@/components/Page';
import { ReviewPanel } from '../ReviewPanel';

export default function InstallationPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<{ id: string }>();
  const installation = useInstallation(id).data;
  return (
    <Page
      title={installation?.serial ?? t('installations.unit')}
      subtitle={installation?.modelName}
      parent={{ href: '/installations', label: t('shell.pages.installations') }}
    >
      <ReviewPanel installationId={id} />
    </Page>
  );
}
