import {
  FEE_STATE_TONES,
  SERVICE_REQUEST_STATE_TONES,
} from '@mohir-usta/common/labels/serviceRequests';
import { Clock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';

export function RequestBadges({ request }: { request: AdminServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { state, feeState, isOverdue } = request;
  return (
    <span className="inline-flex flex-wrap gap-1">
      <Badge tone={SERVICE_REQUEST_STATE_TONES[state]}>{t(`serviceRequestState.${state}`)}</Badge>
      {feeState && <Badge tone={FEE_STATE_TONES[feeState]}>{t(`feeState.${feeState}`)}</Badge>}
      {isOverdue && (
        <Badge tone="danger" icon={Clock}>
          {t('service.overdue')}
        </Badge>
      )}
    </span>
  );
}
