'use client';

import { getTashkentMonth } from '@mohir-usta/common/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatementExport } from '@/api/exports';
import { useStatementTotals, type StatementFilters } from '@/api/statements';
import { ExportButton } from '@/components/ExportButton';
import { Page } from '@/components/Page';
import { QueryContent } from '@/components/QueryContent';
import { Section } from '@/components/Section';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { MonthFilter } from './MonthFilter';
import { StatementSummary } from './StatementSummary';
import { StatementTable } from './StatementTable';

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

export default function StatementsPage(): ReactNode {
  const { t } = useTranslation();
  const [currentMonth] = useState(() => getTashkentMonth(Date.now()));
  const { month: urlMonth = '', ...listFilters } = useUrlFilters<Partial<StatementFilters>>([
    'month',
    'search',
    'regionId',
  ]);
  const month = MONTH_PATTERN.test(urlMonth) ? urlMonth : currentMonth;
  const filters = { ...listFilters, month };
  const totalsQuery = useStatementTotals(month);
  const statementExport = useStatementExport(filters);

  return (
    <Page
      title={t('shell.pages.statements')}
      subtitle={t('statements.subtitle')}
      actions={<MonthFilter month={month} currentMonth={currentMonth} />}
    >
      <Section
        title={t('statements.totals.title')}
        text={t(
          month < currentMonth ? 'statements.totals.closedMonth' : 'statements.totals.openMonth',
        )}
      >
        <QueryContent query={totalsQuery}>
          {(totals) => <StatementSummary amounts={totals} />}
        </QueryContent>
      </Section>
      <Section
        title={t('statements.list.title')}
        text={t('statements.list.text')}
        actions={<ExportButton action={statementExport} />}
      >
        <StatementTable filters={filters} />
      </Section>
    </Page>
  );
}
