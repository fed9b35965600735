import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProducts, usePromos } from '../../api/catalogue';
import { useNews } from '../../api/news';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { PagedList } from '../../components/PagedList';
import { PromoCard } from '../../components/PromoCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StateView } from '../../components/StateView';
import type { AppScreenProps } from '../../navigation/routes';
import { FeaturedNewsCard } from './FeaturedNewsCard';
import { NewsRow } from './NewsRow';

export function NewsScreen({ navigation }: AppScreenProps<'News'>): ReactNode {
  const { t } = useTranslation();
  const newsQuery = useNews();
  const { data: promos = [], refetch: refetchPromos } = usePromos();
  const { data: products, refetch: refetchProducts } = useProducts();
  const items = newsQuery.data ?? [];

  const promosHeader = promos.length > 0 && products && (
    <>
      <SectionLabel title={t('program.news.promos')} />
      {promos.map((promo) => (
        <PromoCard key={promo.id} promo={promo} products={products} />
      ))}
      <SectionLabel title={t('program.news.latest')} />
    </>
  );

  return (
    <Screen title={t('program.news.title')} query={newsQuery}>
      <PagedList
        query={newsQuery}
        items={items}
        header={promosHeader}
        onRefresh={() => Promise.all([newsQuery.refetch(), refetchPromos(), refetchProducts()])}
        renderItem={(item, index) => {
          const openItem = (): void => navigation.navigate('NewsItem', { id: item.id });
          if (index === 0) return <FeaturedNewsCard item={item} onPress={openItem} />;
          return (
            <CardSegment isFirst={index === 1} isLast={index === items.length - 1}>
              <NewsRow item={item} onPress={openItem} />
            </CardSegment>
          );
        }}
        emptyState={
          <StateView
            subject="article"
            title={t('program.news.empty.title')}
            text={t('program.news.empty.text')}
          >
            <Button
              variant="outline"
              icon="refresh"
              label={t('program.refresh')}
              isBusy={newsQuery.isFetching}
              onPress={newsQuery.refetch}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
