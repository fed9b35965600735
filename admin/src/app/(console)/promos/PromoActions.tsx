import { Pencil, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Promo } from '@/api/generated/types.gen';
import { useDeletePromo } from '@/api/promos';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { PromoDialog } from './PromoDialog';

export function PromoActions({ promo }: { promo: Promo }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeletePromo(promo.id);
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  return (
    <>
      <IconButton icon={Pencil} label={t('general.edit')} onClick={() => setOpenDialog('edit')} />
      <IconButton
        icon={Trash2}
        label={t('general.delete')}
        onClick={() => setOpenDialog('delete')}
      />
      {openDialog === 'edit' && <PromoDialog promo={promo} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('promos.delete.title')}
          text={t('promos.delete.text', { title: promo.title })}
          submitLabel={t('general.delete')}
          successText={t('promos.delete.done')}
          onSubmit={deletion.mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
