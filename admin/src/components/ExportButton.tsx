import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/api/useAction';
import { useToast } from '@/hooks/useToast';
import { Button } from './Button';

export function ExportButton({ action }: { action: Action<void> }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();

  function startExport(): void {
    action.mutate(undefined, {
      onSuccess: () => showSuccess(t('general.export.done')),
      onError: showError,
    });
  }

  return (
    <Button variant="outline" icon={Download} isBusy={action.isPending} onClick={startExport}>
      {t('general.export.action')}
    </Button>
  );
}
