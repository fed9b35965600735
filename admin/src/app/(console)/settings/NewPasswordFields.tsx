import { MIN_PASSWORD_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';

export const NEW_PASSWORD_DEFAULTS = { password: '', repeatedPassword: '' };

export function NewPasswordFields(): ReactNode {
  const { t } = useTranslation();
  const { getValues } = useFormContext<typeof NEW_PASSWORD_DEFAULTS>();
  return (
    <>
      <TextField
        name="password"
        type="password"
        autoComplete="new-password"
        label={t('administrators.password.new')}
        hint={t('administrators.password.hint', { count: MIN_PASSWORD_LENGTH })}
        validate={(text) =>
          text.length >= MIN_PASSWORD_LENGTH ||
          t('administrators.password.tooShort', { count: MIN_PASSWORD_LENGTH })
        }
      />
      <TextField
        name="repeatedPassword"
        type="password"
        autoComplete="new-password"
        label={t('administrators.password.repeated')}
        validate={(text) => text === getValues('password') || t('administrators.password.mismatch')}
      />
    </>
  );
}
