import { useStore } from 'zustand';
import type { ChatMessage } from '../../api/generated/types.gen';
import type { PhotoReference } from '../../hooks/useImageSource';
import { useAccount } from '../../store/accountContext';
import type { OutboxMessage } from '../../store/chat/outboxStore';
import { useIsSocketConnected } from './useIsSocketConnected';

export type DeliveryState = 'waiting' | 'sending' | 'sent' | 'failed';

/** A stored or an unsent message, as the list shows it. */
export interface ChatItem {
  key: string;
  text: string;
  photo: PhotoReference | null;
  createdAt: string;
  /** Only a reply has one. */
  authorName?: string;
  /** Only the installer's own message has one. */
  deliveryState?: DeliveryState;
  outboxMessage?: OutboxMessage;
}

function presentStoredMessage(message: ChatMessage): ChatItem {
  const { id, clientId, authorRole, authorName, text, imageUrl, createdAt } = message;
  const content = { text, photo: imageUrl ? { url: imageUrl } : null, createdAt };
  return authorRole === 'admin'
    ? { ...content, key: id, authorName }
    : { ...content, key: clientId, deliveryState: 'sent' };
}

function presentUnsentMessage(message: OutboxMessage, pendingState: DeliveryState): ChatItem {
  const { clientId, text, photoName, createdAt, refusalCode } = message;
  return {
    key: clientId,
    text,
    photo: photoName ? { photoName } : null,
    createdAt,
    deliveryState: refusalCode ? 'failed' : pendingState,
    outboxMessage: message,
  };
}

/** The outbox followed by `storedMessages`, newest first. */
export function useChatItems(storedMessages: ChatMessage[] = []): ChatItem[] {
  const outboxMessages = useStore(useAccount().outboxStore, (state) => state.messages);
  const pendingState = useIsSocketConnected() ? 'sending' : 'waiting';
  // A stored message stays in the outbox until its acknowledgement arrives.
  const storedClientIds = new Set(storedMessages.map(({ clientId }) => clientId));
  const unsentItems = outboxMessages
    .filter(({ clientId }) => !storedClientIds.has(clientId))
    .map((message) => presentUnsentMessage(message, pendingState));
  return [...unsentItems.reverse(), ...storedMessages.map(presentStoredMessage)];
}
