import { isFirstOfDay } from '@mohir-usta/common/chat';
import { formatRelativeDay } from '@mohir-usta/common/dates';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../api/screenQueries';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GUTTER, spacing } from '../../constants/layout';
import { MessageBubble } from './MessageBubble';
import { RefusalActions } from './RefusalActions';
import type { ChatItem } from './useChatItems';

/** A new message scrolls into view only within this many points of the newest one. */
const AUTOSCROLL_THRESHOLD = 120;

interface MessageListProps {
  ref: Ref<FlatList<ChatItem>>;
  /** Newest first. */
  items: ChatItem[];
  query: PagedQuery<unknown>;
}

/** An inverted list keeps the newest message above the keyboard. FlashList 2.0 cannot invert. */
export function MessageList({ ref, items, query }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      inverted
      ref={ref}
      data={items}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {isFirstOfDay(item, items[index + 1]) && (
            <View style={styles.daySeparator}>
              <Chip tone="neutral" label={formatRelativeDay(item.createdAt)} />
            </View>
          )}
          <MessageBubble item={item} />
          {item.outboxMessage && <RefusalActions message={item.outboxMessage} />}
        </View>
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('chat.loadOlder')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  item: { paddingVertical: spacing.xs },
  daySeparator: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.md },
});
