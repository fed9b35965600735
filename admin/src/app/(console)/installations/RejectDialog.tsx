import { MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { Form } from '@/components/form/Form';
import { TextAreaField } from '@/components/form/TextAreaField';
import { KeyHint } from './KeyHint';
import { useShortcuts } from './useShortcuts';

interface RejectDialogProps {
  serial: string;
  onReject(reason: string): void;
  onClose(): void;
}

export function RejectDialog({ serial, onReject, onClose }: RejectDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const presetReasons = Object.values(t('installations.reject.presets', { returnObjects: true }));

  function submitReason(reason: string): void {
    onClose();
    onReject(reason);
  }

  useShortcuts(
    Object.fromEntries(
      presetReasons.flatMap((reason, index) =>
        ['Digit', 'Numpad'].map((keyGroup) => [keyGroup + (index + 1), () => submitReason(reason)]),
      ),
    ),
    'dialog',
  );

  return (
    <Dialog
      title={t('installations.reject.title', { serial })}
      text={t('installations.reject.text')}
      onClose={onClose}
    >
      <div className="mb-4 flex flex-col gap-2">
        {presetReasons.map((reason, index) => (
          <button
            key={reason}
            type="button"
            aria-keyshortcuts={String(index + 1)}
            onClick={() => submitReason(reason)}
            className="flex items-center gap-3 rounded-control border px-3.5 py-2.5 text-left hover:bg-danger-tint hover:text-danger"
          >
            <KeyHint>{index + 1}</KeyHint>
            {reason}
          </button>
        ))}
      </div>
      <Form
        form={form}
        onSubmit={async ({ reason }) => submitReason(reason)}
        actions={
          <>
            <Button variant="outline" onClick={onClose}>
              {t('general.cancel')}
            </Button>
            <Button type="submit" variant="danger">
              {t('installations.reject.action')}
            </Button>
          </>
        }
      >
        <TextAreaField
          name="reason"
          label={t('installations.reject.otherReason')}
          rows={2}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Form>
    </Dialog>
  );
}
