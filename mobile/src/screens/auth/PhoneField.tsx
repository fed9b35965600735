import { COUNTRY_CODE, groupPhoneDigits, parsePhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FormBinding } from '../../components/form/TextField';
import { Text } from '../../components/Text';

/** Groups the digits. A typed or pasted country code is dropped once the number is complete. */
export function formatPhoneInput(text: string): string {
  return groupPhoneDigits(parsePhone(text)?.slice(COUNTRY_CODE.length) ?? text.replace(/\D/g, ''));
}

export function PhoneField<Values extends FieldValues>(binding: FormBinding<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      rules={{ validate: (text: string) => parsePhone(text) !== null || t('auth.phoneInvalid') }}
      label={t('auth.phone')}
      leading={<Text variant="button">{COUNTRY_CODE}</Text>}
      formatText={formatPhoneInput}
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
