import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVerifyCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FullNameField } from '../../components/form/FullNameField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { AuthScreenProps } from '../../navigation/routes';
import { ConsentText } from './ConsentText';
import { RegionField } from './RegionField';

/** Follows a sign-in with an unregistered phone, and reuses its verified code. */
export function CompleteRegistrationScreen({
  route,
}: AuthScreenProps<'CompleteRegistration'>): ReactNode {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useVerifyCode();
  const { control, handleSubmit } = useForm({ defaultValues: { fullName: '', regionId: '' } });
  const submitForm = handleSubmit((values) => mutate({ ...route.params, ...values }));

  return (
    <Screen
      title={t('auth.signUp')}
      footer={
        <Button
          variant="primary"
          label={t('auth.completion.submit')}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <Notice
          tone="info"
          text={t('auth.completion.text', { phone: formatPhone(route.params.phone) })}
        />
        <FullNameField control={control} name="fullName" />
        <RegionField control={control} name="regionId" />
        <ConsentText />
        <ErrorNotice error={error} />
      </ScrollBody>
    </Screen>
  );
}
