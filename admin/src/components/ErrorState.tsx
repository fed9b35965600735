import { getErrorText } from '@mohir-usta/common/apiErrors';
import { CloudAlert, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { StateView } from './StateView';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={CloudAlert}
      tone="danger"
      title={t('general.loadFailed')}
      text={getErrorText(error)}
    >
      <Button icon={RotateCw} onClick={() => onRetry()}>
        {t('general.retry')}
      </Button>
    </StateView>
  );
}
