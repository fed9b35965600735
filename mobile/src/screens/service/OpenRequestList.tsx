import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { formatAge } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenServiceRequest } from '../../api/generated/types.gen';
import type { PagedQuery } from '../../api/screenQueries';
import { useTakeRequest } from '../../api/serviceRequests';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/routes';
import { formatDistance } from './formatDistance';
import { PositionPrompt } from './PositionPrompt';
import { RequestCard } from './RequestCard';
import type { DevicePosition } from './useDevicePosition';

interface OpenRequestListProps {
  query: PagedQuery<OpenServiceRequest>;
  position: DevicePosition;
  onRefresh(): Promise<void>;
  onShowAssigned(): void;
}

export function OpenRequestList({
  query,
  position,
  onRefresh,
  onShowAssigned,
}: OpenRequestListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { mutate, reset, error, isPending, variables } = useTakeRequest();
  const requests = query.data ?? [];

  function takeRequest(id: string): void {
    mutate(
      { id },
      {
        onSuccess() {
          showToast({ title: t('service.take.done'), text: t('service.take.doneText') });
          navigation.navigate('ServiceRequest', { id });
        },
      },
    );
  }

  const header = isOnline ? (
    position.failure && <PositionPrompt position={position} />
  ) : (
    <Notice tone="pending" text={t('service.take.offline')} />
  );

  return (
    <>
      <PagedList
        query={query}
        items={requests}
        header={requests.length > 0 && header}
        onRefresh={onRefresh}
        emptyState={
          <StateView
            subject="build"
            title={t('service.emptyOpen.title')}
            text={t('service.emptyOpen.text')}
          >
            <Button
              variant="outline"
              icon="refresh"
              label={t('service.emptyOpen.action')}
              isBusy={query.isFetching}
              onPress={onRefresh}
            />
          </StateView>
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            chip={<Chip tone="info" icon="near-me" label={formatDistance(request.distanceKm)} />}
            timeText={formatAge(request.createdAt)}
          >
            <Button
              variant="primary"
              label={t('service.take.action')}
              isBusy={isPending && variables.id === request.id}
              isDisabled={!isOnline || (isPending && variables.id !== request.id)}
              onPress={() => takeRequest(request.id)}
            />
          </RequestCard>
        )}
      />
      {error && (
        <Sheet title={t('service.take.failed')} onClose={reset}>
          <ErrorNotice error={error} />
          {getFailureCode(error) === 'taken_limit_reached' ? (
            <Button label={t('service.take.showAssigned')} onPress={onShowAssigned} />
          ) : (
            <Button label={t('service.backToList')} onPress={reset} />
          )}
        </Sheet>
      )}
    </>
  );
}
