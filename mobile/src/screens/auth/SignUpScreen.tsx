import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RegistrationInput } from '../../api/generated/types.gen';
import { FullNameField } from '../../components/form/FullNameField';
import type { AuthScreenProps } from '../../navigation/routes';
import { AuthLayout } from './AuthLayout';
import { ConsentText } from './ConsentText';
import { PhoneField } from './PhoneField';
import { RegionField } from './RegionField';
import { RequestCodeButton } from './RequestCodeButton';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<RegistrationInput>({
    defaultValues: { fullName: '', phone: '', regionId: '' },
  });
  return (
    <AuthLayout
      title={t('auth.signUp')}
      alternative={{
        question: t('auth.hasAccount'),
        label: t('auth.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    >
      <FullNameField control={control} name="fullName" />
      <PhoneField control={control} name="phone" />
      <RegionField control={control} name="regionId" />
      <ConsentText />
      <RequestCodeButton handleSubmit={handleSubmit} />
    </AuthLayout>
  );
}
