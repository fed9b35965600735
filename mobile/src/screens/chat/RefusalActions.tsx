import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { useStorageErrorHandler } from '../../hooks/useStorageErrorHandler';
import { useAccount } from '../../store/accountContext';
import type { OutboxMessage } from '../../store/chat/outboxStore';

/** The reason and the choices under a refused message; nothing for any other. */
export function RefusalActions({ message }: { message: OutboxMessage }): ReactNode {
  const { t } = useTranslation();
  const { chatOutbox } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  if (!message.refusalCode) return null;

  return (
    <View style={styles.container}>
      <Text role="alert" variant="caption" color="danger" align="right">
        {t(`errors.${message.refusalCode}`)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="dangerText"
          label={t('chat.discard')}
          onPress={() => chatOutbox.discardMessage(message).catch(handleStorageError)}
        />
        <Button
          variant="text"
          label={t('chat.resend')}
          onPress={() => chatOutbox.retryMessage(message).catch(handleStorageError)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
