import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LoginInput } from '../../api/generated/types.gen';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { AuthScreenProps } from '../../navigation/routes';
import { useSessionStore } from '../../store/SessionProvider';
import { AuthLayout } from './AuthLayout';
import { formatPhoneInput, PhoneField } from './PhoneField';
import { RequestCodeButton } from './RequestCodeButton';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { expiredPhone } = useSessionStore().getState();
  const { control, handleSubmit } = useForm<LoginInput>({
    defaultValues: { phone: formatPhoneInput(expiredPhone ?? '') },
  });
  return (
    <AuthLayout
      title={t('auth.signInTitle')}
      alternative={{
        question: t('auth.hasNoAccount'),
        label: t('auth.signUp'),
        onPress: () => navigation.popTo('SignUp'),
      }}
    >
      {expiredPhone ? (
        <Notice tone="info" text={t('errors.unauthenticated')} />
      ) : (
        <Text color="textSecondary">{t('auth.signInText')}</Text>
      )}
      <PhoneField control={control} name="phone" />
      <RequestCodeButton handleSubmit={handleSubmit} />
    </AuthLayout>
  );
}
