import { getErrorText, getFailureCode } from '@mohir-usta/common/apiErrors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { StateView } from './StateView';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = getFailureCode(error) === 'network_error';
  return (
    <StateView
      subject={isOffline ? 'cloud-off' : 'error-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'general.offline' : 'general.loadFailed')}
      text={getErrorText(error)}
    >
      <Button variant="primary" icon="refresh" label={t('general.retry')} onPress={onRetry} />
    </StateView>
  );
}
