'use client';

import { formatInstallerName } from '@mohir-usta/common/names';
import { useParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallations } from '@/api/installations';
import { useInstaller } from '@/api/installers';
import { Page } from '@/components/Page';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { InstallationTable } from '../../installations/InstallationTable';
import { InstallerActions } from './InstallerActions';
import { InstallerOverview } from './InstallerOverview';
import { WalletSection } from './WalletSection';

const INSTALLATION_PAGE_SIZE = 10;

export default function InstallerPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<{ id: string }>();
  const query = useInstaller(id);
  const installationList = useInstallations({ userId: id, limit: INSTALLATION_PAGE_SIZE });
  return (
    <Page
      title={query.data ? formatInstallerName(query.data.fullName) : t('general.installer')}
      parent={{ href: '/installers', label: t('shell.pages.installers') }}
      actions={query.data && <InstallerActions installer={query.data} />}
    >
      <QueryContent query={query}>
        {(installer) => (
          <>
            <InstallerOverview installer={installer} />
            <WalletSection installer={installer} />
            <Section title={t('shell.pages.installations')}>
              <InstallationTable list={installationList} />
            </Section>
          </>
        )}
      </QueryContent>
    </Page>
  );
}
