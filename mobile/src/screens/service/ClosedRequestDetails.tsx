import { formatDateTime } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClosedServiceRequest } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Text } from '../../components/Text';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import { ProblemCard } from './ProblemCard';

const FEE_STEP_STATES = { pending: 'current', approved: 'done', declined: 'failed' } as const;

function listSteps(
  { takenAt, completedAt, feeState }: ClosedServiceRequest,
  t: TFunction,
): TimelineStep[] {
  const steps: TimelineStep[] = [
    { state: 'done', title: t('service.steps.taken'), caption: formatDateTime(takenAt) },
    completedAt
      ? { state: 'done', title: t('service.steps.completed'), caption: formatDateTime(completedAt) }
      : { state: 'failed', title: t('service.steps.cancelled') },
  ];
  if (feeState)
    steps.push({ state: FEE_STEP_STATES[feeState], title: t(`service.steps.fee.${feeState}`) });
  return steps;
}

export function ClosedRequestDetails({ request }: { request: ClosedServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { cancelReason, feeDeclineReason, completedPhotoUrl, note } = request;
  return (
    <>
      {cancelReason !== null && (
        <Notice tone="danger" title={t('service.cancelReason')} text={cancelReason} />
      )}
      {feeDeclineReason !== null && (
        <Notice tone="danger" title={t('service.feeDeclineReason')} text={feeDeclineReason} />
      )}
      {completedPhotoUrl !== null && <PhotoGallery photos={[{ url: completedPhotoUrl }]} />}
      <ProblemCard request={request} />
      {note !== null && (
        <Card>
          <Text variant="caption" color="textSecondary">
            {t('service.complete.note')}
          </Text>
          <Text>{note}</Text>
        </Card>
      )}
      <Timeline steps={listSteps(request, t)} />
    </>
  );
}
