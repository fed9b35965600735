import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { formatPhone } from '@mohir-usta/common/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVerifyCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import type { AuthScreenProps } from '../../navigation/routes';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = route.params.request;
  const isCompact = useIsCompactWidth();
  const verification = useVerifyCode();
  const [code, setCode] = useState('');

  function submitCode(submittedCode: string): void {
    const input = { phone, code: submittedCode };
    verification.mutate(input, {
      onError(error) {
        const failureCode = getFailureCode(error);
        // After a lost connection the same code is still worth sending.
        if (failureCode !== 'network_error') setCode('');
        if (failureCode === 'registration_required') {
          verification.reset();
          navigation.navigate('CompleteRegistration', input);
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <Screen
      title={t('auth.code.screenTitle')}
      footer={
        <Button
          variant="primary"
          label={t('auth.code.confirm')}
          isBusy={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollBody>
        <View style={styles.introduction}>
          {!isCompact && <IconTile icon="sms" tone="accent" size={64} />}
          <Text variant="title" color="primary" align="center">
            {t('auth.code.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('auth.code.text', { phone: formatPhone(phone) })}
          </Text>
        </View>
        <CodeInput code={code} isInvalid={verification.isError} onChange={changeCode} />
        <ErrorNotice error={verification.error} />
        <ResendCodeButton {...route.params} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
