import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustment } from '../../api/wallet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { SupportButton } from '../../components/SupportButton';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { AppScreenProps } from '../../navigation/routes';
import { AmountCard } from './AmountCard';

export function AdjustmentScreen({ navigation, route }: AppScreenProps<'Adjustment'>): ReactNode {
  const { t } = useTranslation();
  const query = useAdjustment(route.params.id);
  return (
    <Screen title={t('wallet.adjustment.title')} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={2} />}>
          {({ kind, amountUzs, reason, sourceId, createdAt }) => (
            <>
              <AmountCard
                label={t(
                  amountUzs < 0 ? 'wallet.adjustment.debited' : 'wallet.adjustment.credited',
                )}
                amountUzs={amountUzs}
              >
                <Text color="onPrimaryMuted">{t(`wallet.adjustment.kinds.${kind}`)}</Text>
              </AmountCard>
              <Card>
                <Text variant="caption" color="textSecondary">
                  {t('wallet.adjustment.reason')}
                </Text>
                <Text>{reason}</Text>
              </Card>
              <RowGroup>
                <ValueRow label={t('wallet.adjustment.time')} value={formatDateTime(createdAt)} />
              </RowGroup>
              {kind === 'reversal' && sourceId !== null && (
                <Button
                  variant="primary"
                  label={t('wallet.adjustment.openInstallation')}
                  onPress={() => navigation.navigate('Installation', { id: sourceId })}
                />
              )}
              <SupportButton />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
