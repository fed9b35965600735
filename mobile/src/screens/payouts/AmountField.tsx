import { formatNumber, formatUzs, parseAmount } from '@mohir-usta/common/amounts';
import { MAX_AMOUNT_UZS, MIN_PAYOUT_UZS } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { fontFamilies } from '../../constants/typography';
import { formatAmountInput, type PayoutValues } from './payoutValues';

const MAX_AMOUNT_TEXT_LENGTH = 15;

interface AmountFieldProps {
  form: UseFormReturn<PayoutValues>;
  availableUzs: number;
  /** May already be deducted from `availableUzs`, so only the server can check it. */
  unconfirmedAmountUzs?: number;
}

export function AmountField({
  form,
  availableUzs,
  unconfirmedAmountUzs,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();

  function validateAmount(text: string): string | true {
    const amountUzs = parseAmount(text);
    if (amountUzs === null) return t('payouts.amountInvalid');
    if (amountUzs === unconfirmedAmountUzs) return true;
    if (amountUzs > availableUzs)
      return t('payouts.amountAboveBalance', { amount: formatUzs(availableUzs) });
    if (amountUzs < MIN_PAYOUT_UZS) return t('errors.payout_below_minimum');
    if (amountUzs > MAX_AMOUNT_UZS)
      return t('payouts.amountAboveLimit', { amount: formatUzs(MAX_AMOUNT_UZS) });
    return true;
  }

  return (
    <TextField
      control={form.control}
      name="amountText"
      rules={{ validate: validateAmount }}
      label={t('payouts.amount')}
      labelDetail={t('general.currency')}
      hint={t('payouts.minimum', { amount: formatUzs(MIN_PAYOUT_UZS) })}
      placeholder="0"
      formatText={formatAmountInput}
      inputMode="numeric"
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      style={styles.input}
      trailing={
        availableUzs > 0 && (
          <Touchable
            style={styles.shortcut}
            onPress={() =>
              form.setValue('amountText', formatNumber(availableUzs), { shouldValidate: true })
            }
          >
            <Text variant="bodyStrong" color="accentText">
              {t('payouts.all')}
            </Text>
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontFamily: fontFamilies.extraBold, fontSize: 22 },
  shortcut: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
