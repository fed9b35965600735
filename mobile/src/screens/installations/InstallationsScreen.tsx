import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationState } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { FilterChips } from '../../components/FilterChips';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { InstallationRow } from './InstallationRow';
import { NoInstallationsState } from './NoInstallationsState';
import { useInstallationSummaries } from './useInstallationSummaries';

const FILTER_STATES: InstallationState[] = ['pending', 'approved', 'rejected'];

export function InstallationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<InstallationState>();
  const { query, summaries } = useInstallationSummaries(state);
  const options = [
    { value: undefined, label: t('installations.all') },
    ...FILTER_STATES.map((value) => ({ value, label: t(`installationState.${value}`) })),
  ];

  const emptyFilterState = (
    <StateView subject="filter-list" title={t('installations.emptyFilter.title')}>
      <Button
        variant="outline"
        label={t('installations.emptyFilter.action')}
        onPress={() => setState(undefined)}
      />
    </StateView>
  );

  return (
    <Screen title={t('installations.title')} query={query}>
      <FilterChips options={options} selectedValue={state} onSelect={setState} />
      <PagedList
        key={state}
        query={query}
        items={summaries}
        emptyState={state ? emptyFilterState : <NoInstallationsState />}
        renderItem={(summary, index) => (
          <CardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
            <InstallationRow summary={summary} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
