import { formatUzs } from '@mohir-usta/common/amounts';
import { getTashkentDay, getTashkentMonth } from '@mohir-usta/common/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthlyReport } from '../../api/generated/types.gen';
import { useMonthlyReport } from '../../api/reports';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ScanButton } from '../../components/ScanButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../store/accountContext';
import { DailyInstallationsChart } from './DailyInstallationsChart';
import { EarningsChart } from './EarningsChart';
import { MonthPicker } from './MonthPicker';
import { ReportTotals } from './ReportTotals';

function EmptyMonth({ isCurrentMonth }: { isCurrentMonth: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      subject="bar-chart"
      title={t('program.report.empty.title')}
      text={t(
        isCurrentMonth ? 'program.report.empty.currentMonth' : 'program.report.empty.pastMonth',
      )}
    >
      {isCurrentMonth && <ScanButton />}
    </StateView>
  );
}

function ReportContent({ report, today }: { report: MonthlyReport; today: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReportTotals report={report} />
      {report.pendingCount > 0 && (
        <Notice
          tone="pending"
          icon="schedule"
          text={t('program.report.pending', {
            count: report.pendingCount,
            amount: formatUzs(report.pendingUzs),
          })}
        />
      )}
      {report.installationCount === 0 ? (
        <EmptyMonth isCurrentMonth={today.startsWith(report.month)} />
      ) : (
        <>
          <DailyInstallationsChart report={report} />
          <EarningsChart report={report} today={today} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('program.report.note')}
          </Text>
        </>
      )}
    </>
  );
}

export function MonthlyReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { createdAt } = useCurrentUser();
  const [openedAt] = useState(Date.now);
  const [month, setMonth] = useState(getTashkentMonth(openedAt));
  const query = useMonthlyReport(month);
  // The screen can stay open overnight; the refetch on return moves the date.
  const today = getTashkentDay(Math.max(openedAt, query.dataUpdatedAt));

  return (
    <Screen title={t('program.report.title')} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        <MonthPicker
          firstMonth={getTashkentMonth(createdAt)}
          lastMonth={getTashkentMonth(today)}
          selectedMonth={month}
          onSelect={setMonth}
        />
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
          {(report) => <ReportContent key={month} report={report} today={today} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
