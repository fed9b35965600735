import { formatUzs } from '@mohir-usta/common/amounts';
import { X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminGiftOrder } from '@/api/generated/types.gen';
import { useCancelGiftOrder, useFulfilGiftOrder } from '@/api/gifts';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ReasonDialog } from '@/components/dialogs/ReasonDialog';
import { IconButton } from '@/components/IconButton';

export function GiftOrderActions({ order }: { order: AdminGiftOrder }): ReactNode {
  const { t } = useTranslation();
  const fulfilment = useFulfilGiftOrder(order.id);
  const cancellation = useCancelGiftOrder(order.id);
  const [openDialog, setOpenDialog] = useState<'fulfil' | 'cancel' | null>(null);
  return (
    <span className="flex items-center justify-end gap-1">
      <Button size="small" onClick={() => setOpenDialog('fulfil')}>
        {t('gifts.orders.fulfil.action')}
      </Button>
      <IconButton
        icon={X}
        label={t('gifts.orders.cancel.action')}
        onClick={() => setOpenDialog('cancel')}
      />
      {openDialog === 'fulfil' && (
        <ConfirmDialog
          title={t('gifts.orders.fulfil.title')}
          text={t('gifts.orders.fulfil.text', { name: order.installerName, gift: order.giftName })}
          submitLabel={t('gifts.orders.fulfil.title')}
          successText={t('gifts.orders.fulfil.done')}
          onSubmit={fulfilment.mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'cancel' && (
        <ReasonDialog
          title={t('gifts.orders.cancel.action')}
          text={t('gifts.orders.cancel.text', { amount: formatUzs(order.costUzs) })}
          submitLabel={t('gifts.orders.cancel.action')}
          successText={t('gifts.orders.cancel.done')}
          onSubmit={cancellation.mutateAsync}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </span>
  );
}
