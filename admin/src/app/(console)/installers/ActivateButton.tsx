import { UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivateInstaller } from '@/api/installers';
import { Button } from '@/components/Button';
import { useToast } from '@/hooks/useToast';

export function ActivateButton({
  installerId,
  size,
}: {
  installerId: string;
  size?: 'small';
}): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const activation = useActivateInstaller(installerId);
  return (
    <Button
      size={size}
      icon={UserCheck}
      isBusy={activation.isPending}
      onClick={() =>
        activation.mutateAsync().then(() => showSuccess(t('installers.activate.done')), showError)
      }
    >
      {t('installers.activate.action')}
    </Button>
  );
}
