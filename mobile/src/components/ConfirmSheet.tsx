import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Details or an error, shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => !isBusy && onClose()}>
      {text !== undefined && <Text color="textSecondary">{text}</Text>}
      {children}
      <Button
        variant={isDestructive ? 'danger' : 'accent'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="outline" label={t('general.cancel')} isDisabled={isBusy} onPress={onClose} />
    </Sheet>
  );
}
