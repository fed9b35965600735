import { parsePhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

/** Keeps the text as typed; the server normalises it. */
export function PhoneField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      type="tel"
      placeholder="+998"
      validate={(text) => parsePhone(text) !== null || t('general.validation.phone')}
      {...props}
    />
  );
}
