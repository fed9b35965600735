import { getErrorText } from '@mohir-usta/common/apiErrors';
import { formatRecentTime } from '@mohir-usta/common/dates';
import { useQueryClient } from '@tanstack/react-query';
import { CloudOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailedRefetch } from '@/api/useFailedRefetch';
import { Button } from './Button';
import { Notice } from './Notice';

/** Renders nothing while all data on screen is current. */
export function StaleDataNotice(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryState = useFailedRefetch();
  if (!queryState) return null;
  return (
    <Notice
      tone="pending"
      icon={CloudOff}
      title={t('general.staleData', { time: formatRecentTime(queryState.dataUpdatedAt) })}
      actions={
        <Button
          size="small"
          variant="outline"
          icon={RotateCw}
          isBusy={queryState.fetchStatus === 'fetching'}
          onClick={() => queryClient.invalidateQueries()}
        >
          {t('general.refresh')}
        </Button>
      }
    >
      {getErrorText(queryState.error)}
    </Notice>
  );
}
