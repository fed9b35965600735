import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { KeyHint } from './KeyHint';
import { RejectDialog } from './RejectDialog';
import { useShortcuts } from './useShortcuts';

interface DecisionActionsProps {
  serial: string;
  isPhotoShown: boolean;
  isSending: boolean;
  /** A null reason approves. */
  onDecide(rejectReason: string | null): void;
}

export function DecisionActions(props: DecisionActionsProps): ReactNode {
  const { serial, isPhotoShown, isSending, onDecide } = props;
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);

  useShortcuts({
    KeyA: isPhotoShown && !isSending ? () => onDecide(null) : undefined,
    KeyR: isSending ? undefined : () => setIsRejecting(true),
  });

  return (
    <div className="grid grid-cols-2 gap-3 xl:grid-cols-1">
      <Button
        size="large"
        aria-keyshortcuts="A"
        disabled={!isPhotoShown || isSending}
        // The second click of a double click would approve the next installation.
        onClick={({ detail: clickCount }) => clickCount <= 1 && onDecide(null)}
      >
        {t('installations.approve.action')}
        <KeyHint>A</KeyHint>
      </Button>
      <Button
        size="large"
        variant="dangerOutline"
        aria-keyshortcuts="R"
        disabled={isSending}
        onClick={() => setIsRejecting(true)}
      >
        {t('installations.reject.action')}
        <KeyHint>R</KeyHint>
      </Button>
      {isRejecting && (
        <RejectDialog serial={serial} onReject={onDecide} onClose={() => setIsRejecting(false)} />
      )}
    </div>
  );
}
