import { formatRelativeDay } from '@mohir-usta/common/dates';
import { FEE_STATE_TONES } from '@mohir-usta/common/labels/serviceRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedServiceRequest } from '../../api/generated/types.gen';
import type { PagedQuery } from '../../api/screenQueries';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { StateView } from '../../components/StateView';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { RequestCard } from './RequestCard';
import { RequestStateChip } from './RequestStateChip';

interface AssignedRequestListProps {
  query: PagedQuery<AssignedServiceRequest>;
  onRefresh(): Promise<void>;
  onShowOpen(): void;
}

function AssignedRequestCard({ request }: { request: AssignedServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feeState = request.state === 'done' ? request.feeState : null;
  return (
    <Touchable onPress={() => navigation.navigate('ServiceRequest', { id: request.id })}>
      <RequestCard
        request={request}
        chip={<RequestStateChip state={request.state} />}
        timeText={formatRelativeDay(request.takenAt)}
      >
        {feeState ? (
          <Chip tone={FEE_STATE_TONES[feeState]} label={t(`feeState.${feeState}`)} />
        ) : (
          <Icon name="chevron-right" color="textSecondary" />
        )}
      </RequestCard>
    </Touchable>
  );
}

export function AssignedRequestList({
  query,
  onRefresh,
  onShowOpen,
}: AssignedRequestListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      onRefresh={onRefresh}
      renderItem={(request) => <AssignedRequestCard request={request} />}
      emptyState={
        <StateView
          subject="assignment"
          title={t('service.emptyAssigned.title')}
          text={t('service.emptyAssigned.text')}
        >
          <Button label={t('service.emptyAssigned.action')} onPress={onShowOpen} />
        </StateView>
      }
    />
  );
}
