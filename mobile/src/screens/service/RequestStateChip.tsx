import { SERVICE_REQUEST_STATE_TONES } from '@mohir-usta/common/labels/serviceRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedServiceRequest } from '../../api/generated/types.gen';
import { Chip } from '../../components/Chip';

export function RequestStateChip({ state }: Pick<AssignedServiceRequest, 'state'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip tone={SERVICE_REQUEST_STATE_TONES[state]} label={t(`serviceRequestState.${state}`)} />
  );
}
