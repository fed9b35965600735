import { Ban, Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { useBlockInstaller, useRejectInstaller } from '@/api/installers';
import { Button } from '@/components/Button';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { ActivateButton } from '../ActivateButton';
import { InstallerDialog } from './InstallerDialog';

export function InstallerActions({ installer }: { installer: InstallerDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, accountState } = installer;
  const actions = { reject: useRejectInstaller(id), block: useBlockInstaller(id) };
  const [openDialog, setOpenDialog] = useState<'edit' | 'reject' | 'block' | null>(null);
  if (accountState === 'deleted') return null;

  const restriction = accountState === 'pending' ? 'reject' : 'block';
  return (
    <>
      <Button variant="outline" icon={Pencil} onClick={() => setOpenDialog('edit')}>
        {t('general.edit')}
      </Button>
      {(accountState === 'pending' || accountState === 'active') && (
        <Button variant="dangerOutline" icon={Ban} onClick={() => setOpenDialog(restriction)}>
          {t(`installers.${restriction}.action`)}
        </Button>
      )}
      {accountState !== 'active' && <ActivateButton installer={installer} />}

      {openDialog === 'edit' && (
        <InstallerDialog installer={installer} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog && openDialog !== 'edit' && (
        <ReasonDialog
          title={t(`installers.${openDialog}.title`)}
          text={t(`installers.${openDialog}.text`)}
          submitLabel={t(`installers.${openDialog}.action`)}
          successText={t(`installers.${openDialog}.done`)}
          onSubmit={actions[openDialog].mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
