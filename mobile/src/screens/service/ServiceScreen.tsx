import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SERVICE_REQUESTS_QUERY_KEY } from '../../api/serviceRequestCache';
import { useAssignedRequests, useOpenRequests, useRequestCounts } from '../../api/serviceRequests';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { GUTTER, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useCurrentUser } from '../../store/accountContext';
import { AssignedRequestList } from './AssignedRequestList';
import { OpenRequestList } from './OpenRequestList';
import { useDevicePosition } from './useDevicePosition';

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} (${count})` : label;
}

export function ServiceScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { regionName } = useCurrentUser();
  const assignedLabel = t(
    useIsCompactWidth() ? 'service.assignedTabCompact' : 'service.assignedTab',
  );
  const position = useDevicePosition();
  const [listName, setListName] = useState<'open' | 'assigned'>('open');
  const queries = { open: useOpenRequests(), assigned: useAssignedRequests() };
  const { data: counts } = useRequestCounts();

  function refreshLists(): Promise<void> {
    position.updatePosition();
    return queryClient.invalidateQueries({ queryKey: SERVICE_REQUESTS_QUERY_KEY });
  }

  return (
    <Screen
      title={t('general.tabs.Service')}
      headerTrailing={<Chip tone="neutral" icon="place" label={regionName} />}
      query={queries[listName]}
    >
      <View style={styles.tabs}>
        <SegmentedTabs<typeof listName>
          options={[
            { value: 'open', label: appendCount(t('service.openTab'), counts?.openCount) },
            { value: 'assigned', label: appendCount(assignedLabel, counts?.takenCount) },
          ]}
          selectedValue={listName}
          onSelect={setListName}
        />
      </View>
      {listName === 'open' ? (
        <OpenRequestList
          query={queries.open}
          position={position}
          onRefresh={refreshLists}
          onShowAssigned={() => setListName('assigned')}
        />
      ) : (
        <AssignedRequestList
          query={queries.assigned}
          onRefresh={refreshLists}
          onShowOpen={() => setListName('open')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
