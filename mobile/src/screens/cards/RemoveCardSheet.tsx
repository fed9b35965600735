import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveCard } from '../../api/cards';
import type { SavedCard } from '../../api/generated/types.gen';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useToast } from '../../hooks/useToast';
import { formatCardTitle } from './cardNumber';

interface RemoveCardSheetProps {
  card: SavedCard;
  onClose(): void;
}

export function RemoveCardSheet({ card, onClose }: RemoveCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useRemoveCard();

  function handleRemoved(): void {
    showToast({ title: t('payouts.cards.remove.done') });
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('payouts.cards.remove.title')}
      text={t('payouts.cards.remove.text', { card: formatCardTitle(card, t) })}
      confirmLabel={t('payouts.cards.remove.action')}
      isBusy={isPending}
      onConfirm={() => mutate(card.id, { onSuccess: handleRemoved })}
      onClose={onClose}
    >
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
