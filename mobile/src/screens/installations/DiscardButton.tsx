import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Deletes an unsent installation after a confirmation. */
export function DiscardButton({ onDiscard }: { onDiscard(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={t('installations.discard.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          isDestructive
          title={t('installations.discard.title')}
          text={t('installations.discard.text')}
          confirmLabel={t('installations.discard.confirm')}
          onConfirm={() => onDiscard().finally(() => setIsSheetOpen(false))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
