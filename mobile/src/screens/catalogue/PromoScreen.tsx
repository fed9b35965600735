import { formatDate } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts, usePromos } from '../../api/catalogue';
import type { Promo } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScanButton } from '../../components/ScanButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useAppNavigation, type AppScreenProps } from '../../navigation/routes';
import { PromoHero } from './PromoHero';
import { PromoModels } from './PromoModels';

function EndedPromo(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      subject="event-busy"
      tone="neutral"
      title={t('program.promo.ended.title')}
      text={t('program.promo.ended.text')}
    >
      <Button
        variant="primary"
        label={t('program.promo.ended.action')}
        onPress={() => navigation.replace('Catalogue')}
      />
    </StateView>
  );
}

function PromoDetails({ promo }: { promo: Promo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const productsQuery = useProducts();
  return (
    <>
      <PromoHero promo={promo} />
      <RowGroup>
        <ValueRow label={t('program.promo.startsAt')} value={formatDate(promo.startsAt)} />
        <ValueRow label={t('program.promo.endsAt')} value={formatDate(promo.endsAt)} />
      </RowGroup>
      <SectionLabel
        title={t('program.promo.models')}
        action={{
          label: t('program.catalogue.title'),
          onPress: () => navigation.navigate('Catalogue'),
        }}
      />
      <QueryContent query={productsQuery} skeleton={<Skeleton rowCount={3} />}>
        {(products) => <PromoModels promo={promo} products={products} />}
      </QueryContent>
      <Text variant="caption" color="textSecondary" align="center">
        {t('program.promo.note')}
      </Text>
    </>
  );
}

export function PromoScreen({ route }: AppScreenProps<'Promo'>): ReactNode {
  const { t } = useTranslation();
  const promosQuery = usePromos();
  const { refetch: refetchProducts } = useProducts();
  const promo = promosQuery.data?.find(({ id }) => id === route.params.id);
  return (
    <Screen title={t('program.promo.title')} query={promosQuery} footer={promo && <ScanButton />}>
      <ScrollBody onRefresh={() => Promise.all([promosQuery.refetch(), refetchProducts()])}>
        <QueryContent query={promosQuery} skeleton={<Skeleton hasHero rowCount={3} />}>
          {() => (promo ? <PromoDetails promo={promo} /> : <EndedPromo />)}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
