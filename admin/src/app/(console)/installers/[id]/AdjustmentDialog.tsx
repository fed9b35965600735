import { formatUzs } from '@mohir-usta/common/amounts';
import { MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdjustBalance } from '@/api/wallets';
import { DetailList } from '@/components/DetailList';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { IntegerField } from '@/components/form/IntegerField';
import { createOptions } from '@/components/form/Select';
import { SelectField } from '@/components/form/SelectField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { Notice } from '@/components/Notice';

interface AdjustmentDialogProps {
  installerId: string;
  availableUzs: number;
  onClose(): void;
}

interface AdjustmentValues {
  direction: 'credit' | 'debit';
  /** Null while the field holds no valid number. */
  amountUzs: number | null;
  reason: string;
}

export function AdjustmentDialog({
  installerId,
  availableUzs,
  onClose,
}: AdjustmentDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: adjustBalance } = useAdjustBalance(installerId);
  // One clientId per dialog: resubmitting after a lost response cannot add a second adjustment.
  const [clientId] = useState(() => crypto.randomUUID());
  // The refetched balance may already include the adjustment whose response was lost.
  const [initialBalanceUzs] = useState(availableUzs);
  const form = useForm<AdjustmentValues>({
    defaultValues: { direction: 'credit', amountUzs: null, reason: '' },
  });
  const [direction, amountUzs] = useWatch({
    control: form.control,
    name: ['direction', 'amountUzs'],
  });
  const signedAmountUzs = (amountUzs ?? 0) * (direction === 'debit' ? -1 : 1);
  const newBalanceUzs = initialBalanceUzs + signedAmountUzs;

  return (
    <FormDialog
      form={form}
      title={t('wallet.adjust.action')}
      text={t('wallet.adjust.text')}
      successText={t('wallet.adjust.done')}
      onSubmit={({ reason }) => adjustBalance({ clientId, amountUzs: signedAmountUzs, reason })}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <SelectField
          name="direction"
          label={t('wallet.adjust.direction')}
          options={createOptions(t('wallet.adjust.directions', { returnObjects: true }))}
        />
        <IntegerField name="amountUzs" label={t('wallet.amount')} min={1} />
      </div>
      <TextAreaField name="reason" label={t('general.reason')} maxLength={MAX_NOTE_LENGTH} />
      <DetailList
        rows={[
          { label: t('wallet.adjust.currentBalance'), value: formatUzs(initialBalanceUzs) },
          { label: t('wallet.adjust.newBalance'), value: formatUzs(newBalanceUzs), isTotal: true },
        ]}
      />
      {newBalanceUzs < 0 && <Notice tone="pending">{t('wallet.adjust.negative')}</Notice>}
    </FormDialog>
  );
}
