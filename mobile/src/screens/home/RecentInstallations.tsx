import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { InstallationRow } from '../installations/InstallationRow';
import { NoInstallationsState } from '../installations/NoInstallationsState';
import { useInstallationSummaries } from '../installations/useInstallationSummaries';

const RECENT_COUNT = 5;

export function RecentInstallations(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, summaries } = useInstallationSummaries();

  if (summaries.length === 0) {
    if (query.data) return <NoInstallationsState />;
    return query.error ? <ErrorNotice error={query.error} /> : <Skeleton rowCount={RECENT_COUNT} />;
  }
  return (
    <>
      <SectionLabel
        title={t('home.recentInstallations')}
        action={{ label: t('home.showAll'), onPress: () => navigation.navigate('Installations') }}
      />
      <RowGroup>
        {summaries.slice(0, RECENT_COUNT).map((summary) => (
          <InstallationRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}
