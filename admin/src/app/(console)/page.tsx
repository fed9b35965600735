'use client';

import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboard } from '@/api/dashboard';
import type { DashboardPeriod } from '@/api/generated/types.gen';
import { Page } from '@/components/Page';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { LiabilityCard } from './dashboard/LiabilityCard';
import { PeriodFilter } from './dashboard/PeriodFilter';
import { QueueCards } from './dashboard/QueueCards';
import { RegionPanel } from './dashboard/RegionPanel';
import { SeriesPanel } from './dashboard/SeriesPanel';
import { TimelinePanel } from './dashboard/TimelinePanel';
import { TopInstallersPanel } from './dashboard/TopInstallersPanel';

export default function DashboardPage(): ReactNode {
  const { t } = useTranslation();
  const { period = 'month' } = useUrlFilters<{ period?: DashboardPeriod }>(['period']);
  const query = useDashboard(period);
  return (
    <Page
      title={t('shell.pages.dashboard')}
      subtitle={
        query.dataUpdatedAt > 0 &&
        t('dashboard.updatedAt', { time: formatDateTime(query.dataUpdatedAt) })
      }
    >
      <QueryContent query={query}>
        {({ installations, liability, topInstallers }) => (
          <>
            <div className="grid gap-4 xl:grid-cols-[21.5rem_1fr]">
              <LiabilityCard liability={liability} />
              <QueueCards />
            </div>
            <Section
              title={t('dashboard.statistics.title')}
              text={t('dashboard.statistics.text')}
              actions={<PeriodFilter period={period} />}
            >
              <div
                aria-busy={query.isPlaceholderData}
                className="flex flex-col gap-4 aria-busy:opacity-60"
              >
                <div className="grid grid-cols-2 gap-4">
                  <TimelinePanel statistics={installations} metric="installationCount" />
                  <TimelinePanel statistics={installations} metric="bonusUzs" />
                </div>
                <div className="grid gap-4 xl:grid-cols-[1fr_21.5rem]">
                  <RegionPanel regions={installations.regions} />
                  <SeriesPanel series={installations.series} />
                </div>
              </div>
            </Section>
            <div className="grid grid-cols-2 gap-4">
              <TopInstallersPanel
                title={t('dashboard.topInstallers.month')}
                installers={topInstallers.month}
              />
              <TopInstallersPanel
                title={t('dashboard.topInstallers.all')}
                installers={topInstallers.all}
              />
            </div>
          </>
        )}
      </QueryContent>
    </Page>
  );
}
