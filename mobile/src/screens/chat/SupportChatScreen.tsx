import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { useChatMessages, useReadReceipt } from '../../api/chat';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { StatusStrip } from '../../components/StatusStrip';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import type { AppScreenProps } from '../../navigation/routes';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useChatItems, type ChatItem } from './useChatItems';
import { useIsSocketConnected } from './useIsSocketConnected';

/** A reconnection that is faster than this shows no banner. */
const BANNER_DELAY_MS = 400;

export function SupportChatScreen({ route }: AppScreenProps<'SupportChat'>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ChatItem>>(null);
  const query = useChatMessages();
  const items = useChatItems(query.data);
  const isReconnecting = useDelayedFlag(!useIsSocketConnected(), BANNER_DELAY_MS);
  useReadReceipt(query.data?.[0]?.id);

  return (
    <Screen
      title={t('chat.title')}
      footer={
        <Composer
          serial={route.params?.serial}
          onEnqueued={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      }
    >
      {isReconnecting && <StatusStrip isBusy text={t('chat.reconnecting')} />}
      {items.length > 0 ? (
        <MessageList ref={listRef} items={items} query={query} />
      ) : (
        <ScrollBody>
          <QueryContent query={query} skeleton={<ChatSkeleton />}>
            {() => (
              <StateView
                subject="support-agent"
                title={t('chat.empty.title')}
                text={t('chat.empty.text')}
              />
            )}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}
