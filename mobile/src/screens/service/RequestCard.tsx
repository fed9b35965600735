import { formatUzs } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssignedServiceRequest, OpenServiceRequest } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';

const MAX_HEADLINE_LENGTH = 80;

interface RequestCardProps {
  request: OpenServiceRequest | AssignedServiceRequest;
  chip: ReactNode;
  timeText: string;
  /** Shown opposite the fee. */
  children: ReactNode;
}

export function RequestCard({ request, chip, timeText, children }: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { problem, modelName, feeUzs, feePayer } = request;
  return (
    <Card style={styles.card}>
      <View style={layout.spreadRow}>
        {chip}
        <Text variant="caption" color="textSecondary">
          {timeText}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant={problem.length > MAX_HEADLINE_LENGTH ? 'body' : 'bodyHeavy'} color="primary">
          {problem}
        </Text>
        <Text color="textSecondary">{`${modelName ?? t('service.unknownModel')} · ${t(`feePayer.${feePayer}`)}`}</Text>
      </View>
      <View style={[layout.spreadRow, styles.footer]}>
        <View>
          <Text variant="caption" color="textSecondary">
            {t('service.fee')}
          </Text>
          <Text variant="heading" color="primary">
            {formatUzs(feeUzs)}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  texts: { gap: 2 },
  footer: {
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
