import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignedRequests, useClosedRequest } from '../../api/serviceRequests';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import type { AppScreenProps } from '../../navigation/routes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ClosedRequestDetails } from './ClosedRequestDetails';
import { CustomerContacts } from './CustomerContacts';
import { CustomerLocation } from './CustomerLocation';
import { ProblemCard } from './ProblemCard';
import { ReleaseButton } from './ReleaseButton';
import { RequestStateChip } from './RequestStateChip';

export function ServiceRequestScreen({
  navigation,
  route,
}: AppScreenProps<'ServiceRequest'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const openTab = useOpenTab();
  const listQuery = useAssignedRequests();
  const listedRequest = listQuery.data?.find((item) => item.id === id);
  const closedQuery = useClosedRequest(id, !listedRequest);
  const query = listedRequest ? listQuery : closedQuery;
  const request = listedRequest ?? closedQuery.data;

  return (
    <Screen
      title={request ? t('serviceRequestTitle', { number: request.number }) : t('service.request')}
      headerTrailing={request && <RequestStateChip state={request.state} />}
      query={query}
      footer={
        request?.state === 'taken' && (
          <Button
            label={t('service.complete.action')}
            onPress={() => navigation.navigate('CompleteServiceRequest', { id })}
          />
        )
      }
    >
      <ScrollBody key={id} onRefresh={query.refetch}>
        {request?.state === 'taken' && (
          <>
            <CustomerLocation request={request} />
            <CustomerContacts request={request} />
            <ProblemCard request={request} />
            <ReleaseButton requestId={id} />
          </>
        )}
        {request && request.state !== 'taken' && <ClosedRequestDetails request={request} />}
        {!request && (
          <QueryContent query={closedQuery}>
            {() => (
              <StateView
                subject="assignment-return"
                tone="neutral"
                title={t('service.unassigned.title')}
                text={t('service.unassigned.text')}
              >
                <Button label={t('service.backToList')} onPress={() => openTab('Service')} />
              </StateView>
            )}
          </QueryContent>
        )}
      </ScrollBody>
    </Screen>
  );
}
