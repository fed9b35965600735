import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { COUNTRY_CODE } from '@mohir-usta/common/phone';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCode, type CodeRequest } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import type { AuthRoutes } from '../../navigation/routes';

/** Submits the sign-up or sign-in form and opens code entry. */
export function RequestCodeButton<Values extends CodeRequest>({
  handleSubmit,
}: {
  handleSubmit: UseFormHandleSubmit<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();
  const { mutate, error, isPending } = useRequestCode();

  function requestCode(values: Values): void {
    const request = { ...values, phone: COUNTRY_CODE + values.phone.replace(/\D/g, '') };
    mutate(request, {
      onSuccess: (delivery) => navigation.navigate('VerifyCode', { request, ...delivery }),
    });
  }

  // The form has checked every other rule, so the server can only object to the operator code.
  const isPhoneRefused = getFailureCode(error) === 'validation_failed';
  return (
    <>
      {isPhoneRefused ? (
        <Notice tone="danger" text={t('auth.phoneNotMobile')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        variant="primary"
        label={t('auth.requestCode')}
        isBusy={isPending}
        onPress={handleSubmit(requestCode)}
      />
    </>
  );
}
