import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';

export function SerialCard({ serial }: { serial: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('installations.serial')}
      </Text>
      <Text selectable variant="button" style={styles.serial}>
        {serial}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  serial: { letterSpacing: 0.6 },
});
