import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NewsItem } from '../../api/generated/types.gen';
import { useNewsItem } from '../../api/news';
import { Button } from '../../components/Button';
import { Photo } from '../../components/photos/Photo';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { radii } from '../../constants/layout';
import type { AppScreenProps } from '../../navigation/routes';
import { MarkdownBody } from './MarkdownBody';

function Article({ item }: { item: NewsItem }): ReactNode {
  return (
    <>
      {item.imageUrl !== null && <Photo photo={{ url: item.imageUrl }} style={styles.cover} />}
      <Text variant="caption" color="textSecondary">
        {formatDateTime(item.publishedAt)}
      </Text>
      <Text role="heading" variant="title" color="primary">
        {item.title}
      </Text>
      <MarkdownBody bodyMd={item.bodyMd} />
    </>
  );
}

export function NewsItemScreen({ route, navigation }: AppScreenProps<'NewsItem'>): ReactNode {
  const { t } = useTranslation();
  const query = useNewsItem(route.params.id);
  const removedState = (
    <StateView
      subject="visibility-off"
      tone="neutral"
      title={t('program.news.removed.title')}
      text={t('program.news.removed.text')}
    >
      <Button
        variant="primary"
        label={t('program.news.removed.action')}
        onPress={() => navigation.popTo('News')}
      />
    </StateView>
  );
  return (
    <Screen title={t('program.news.itemTitle')} query={query}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton hasHero rowCount={0} />}>
          {(item) => (item ? <Article item={item} /> : removedState)}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9, borderRadius: radii.hero } });
