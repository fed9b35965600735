import { UserCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { ActivationDialog } from './ActivationDialog';

interface ActivateButtonProps {
  installer: User;
  size?: 'small';
}

export function ActivateButton({ installer, size }: ActivateButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button size={size} icon={UserCheck} onClick={() => setIsDialogOpen(true)}>
        {t('installers.activate.action')}
      </Button>
      {isDialogOpen && (
        <ActivationDialog installer={installer} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
