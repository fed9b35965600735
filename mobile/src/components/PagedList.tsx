import { colors } from '@mohir-usta/common/colors';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../api/screenQueries';
import { GUTTER, spacing } from '../constants/layout';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { Button } from './Button';
import { QueryContent } from './QueryContent';
import { ScrollBody } from './ScrollBody';

interface PagedListProps<Item> {
  query: PagedQuery<unknown>;
  /** The query's items, possibly with local ones added. */
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
  onRefresh?(): Promise<unknown>;
}

function PageFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage)
    return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
  return (
    query.isFetchNextPageError && (
      <Button variant="text" label={t('general.loadMore')} onPress={query.fetchNextPage} />
    )
  );
}

/** A virtualised list with pagination, pull to refresh, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, items, renderItem, header, emptyState, onRefresh = query.refetch } = props;
  const refreshControl = useRefreshControl(onRefresh);

  if (items.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<PageFooter query={query} />}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      // New rows arrive at the top and must push the list down, not stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
          void query.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
  spinner: { margin: spacing.lg },
});
