import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import type { AuthRoutes } from '../../navigation/routes';
import { useCountdown } from './useCountdown';

export function ResendCodeButton({
  request,
  resendAfterSeconds,
}: AuthRoutes['VerifyCode']): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(resendAfterSeconds);

  function resendCode(): void {
    mutate(request, {
      onSuccess(delivery) {
        restartCountdown(delivery.resendAfterSeconds);
        showToast({ title: t('auth.code.resent') });
      },
    });
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textSecondary" align="center">
        {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="text"
        icon="refresh"
        label={t('auth.code.resend')}
        isBusy={isPending}
        onPress={resendCode}
      />
    </>
  );
}
