import { useFormContext, type UseFormRegisterReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface TextRules {
  isOptional?: boolean;
  /** Runs on text that is not blank. Returns true or the error text. */
  validate?(text: string): true | string;
}

export function useTextRegistration(
  name: string,
  { isOptional, validate }: TextRules,
): UseFormRegisterReturn {
  const { t } = useTranslation();
  return useFormContext().register(name, {
    validate(text: string) {
      if (text.trim() === '') return isOptional || t('general.validation.required');
      return validate?.(text) ?? true;
    },
  });
}
