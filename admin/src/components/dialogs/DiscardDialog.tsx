import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onClose(): void;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('general.discard.title')} text={t('general.discard.text')} onClose={onClose}>
      <div className="flex justify-end gap-3">
        <Button variant="outline" onClick={onClose}>
          {t('general.discard.keep')}
        </Button>
        <Button variant="danger" onClick={onDiscard}>
          {t('general.discard.confirm')}
        </Button>
      </div>
    </Dialog>
  );
}
