import * as RadixDialog from '@radix-ui/react-dialog';
import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

const WIDTH_CLASSES = { narrow: 'max-w-lg', medium: 'max-w-2xl', wide: 'max-w-5xl' };

export interface DialogProps {
  title: string;
  text?: string;
  width?: keyof typeof WIDTH_CLASSES;
  onClose(): void;
  children?: ReactNode;
}

/** Open while it is mounted. A click outside does not close it, so typed text is not lost. */
export function Dialog({
  title,
  text,
  width = 'narrow',
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [opener] = useState(() => document.activeElement);
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 grid place-items-center overflow-y-auto bg-backdrop p-6">
          <RadixDialog.Content
            onInteractOutside={(event) => event.preventDefault()}
            onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
            className={clsx(
              'relative w-full rounded-[20px] bg-card p-6 shadow-2xl outline-none',
              WIDTH_CLASSES[width],
            )}
          >
            <RadixDialog.Title className="pr-10 text-lg font-extrabold text-primary">
              {title}
            </RadixDialog.Title>
            <RadixDialog.Description className="mt-1 mb-4 text-text-secondary">
              {text}
            </RadixDialog.Description>
            {children}
            <span className="absolute top-5 right-4">
              <IconButton icon={X} label={t('general.close')} onClick={onClose} />
            </span>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
