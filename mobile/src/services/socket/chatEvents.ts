import type {
  ChatHistory,
  ChatMessage,
  ChatMessageInput,
  ChatSendResult,
} from '../../api/generated/types.gen';

export interface ChatClientEvents {
  'chat:send': (input: ChatMessageInput, acknowledge: (result: ChatSendResult) => void) => void;
}

export interface ChatServerEvents {
  'chat:message': (message: ChatMessage) => void;
  /** The newest page of the thread, sent on every connection. */
  'chat:history': (history: ChatHistory) => void;
}
