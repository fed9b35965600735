import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AdminPayout, PaymentInput } from '@/api/generated/types.gen';
import { useMarkPayoutsPaid } from '@/api/payouts';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { summarizePayouts } from './summarizePayouts';

interface MarkPaidDialogProps {
  payouts: AdminPayout[];
  onClose(): void;
}

export function MarkPaidDialog({ payouts, onClose }: MarkPaidDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: markPayoutsPaid } = useMarkPayoutsPaid(payouts.map(({ id }) => id));
  const form = useForm<PaymentInput>({ defaultValues: { bankReference: '' } });
  const unclaimedCount = payouts.filter((payout) => !payout.claimedBy).length;
  return (
    <FormDialog
      form={form}
      title={t('payouts.markPaid.title')}
      text={t('payouts.markPaid.text', { summary: summarizePayouts(payouts, t) })}
      submitLabel={t('payouts.markPaid.title')}
      successText={t('payouts.markPaid.done')}
      onSubmit={markPayoutsPaid}
      onClose={onClose}
    >
      {unclaimedCount > 0 && (
        <Notice tone="pending">{t('payouts.markPaid.unclaimed', { count: unclaimedCount })}</Notice>
      )}
      <TextField
        isOptional
        name="bankReference"
        label={t('payouts.bankReference')}
        hint={t('payouts.markPaid.referenceHint')}
        maxLength={MAX_NAME_LENGTH}
      />
    </FormDialog>
  );
}
