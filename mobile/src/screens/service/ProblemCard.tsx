import { formatUzs } from '@mohir-usta/common/amounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssignedServiceRequest } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';

export function ProblemCard({ request }: { request: AssignedServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { problem, modelName, feePayer, feeUzs } = request;
  return (
    <RowGroup>
      <View style={styles.problem}>
        <Text
          variant="caption"
          color="textSecondary"
        >{`${t('service.problem')} · ${modelName ?? t('service.unknownModel')}`}</Text>
        <Text>{problem}</Text>
      </View>
      <ListRow
        title={t('service.fee')}
        subtitle={t(`feePayer.${feePayer}`)}
        trailing={
          <Text variant="heading" color="primary">
            {formatUzs(feeUzs)}
          </Text>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ problem: { gap: 2, paddingVertical: spacing.md } });
