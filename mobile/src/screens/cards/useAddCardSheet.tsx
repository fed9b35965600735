import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardInput, SavedCard } from '../../api/generated/types.gen';
import { useToast } from '../../hooks/useToast';
import { useCurrentUser } from '../../store/accountContext';
import { AddCardSheet } from './AddCardSheet';

interface AddCardSheetControls {
  addCardSheet: ReactNode;
  openAddCardSheet(): void;
}

/** The form outlives the sheet, so closing it by accident does not lose a half-typed number. */
export function useAddCardSheet(onAdded?: (card: SavedCard) => void): AddCardSheetControls {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fullName } = useCurrentUser();
  const form = useForm<CardInput>({
    defaultValues: { pan: '', holderName: fullName.toUpperCase() },
  });
  const [isOpen, setIsOpen] = useState(false);

  function handleAdded(card: SavedCard): void {
    setIsOpen(false);
    form.reset();
    showToast({ title: t('payouts.cards.added') });
    onAdded?.(card);
  }

  return {
    addCardSheet: isOpen && (
      <AddCardSheet form={form} onAdded={handleAdded} onClose={() => setIsOpen(false)} />
    ),
    openAddCardSheet: () => setIsOpen(true),
  };
}
