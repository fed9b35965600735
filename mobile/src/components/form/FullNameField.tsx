import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { TextField, type FormBinding } from './TextField';

export function FullNameField<Values extends FieldValues>(binding: FormBinding<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      rules={{
        validate: (fullName: string) => fullName.trim() !== '' || t('auth.fullNameRequired'),
      }}
      label={t('auth.fullName')}
      leading={<Icon name="person-outline" color="textSecondary" />}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
