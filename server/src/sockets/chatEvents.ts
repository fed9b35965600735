import {
  chatHistorySchema,
  chatMessageInputSchema,
  chatMessageSchema,
  chatSendResultSchema,
  type ChatHistory,
  type ChatMessageView,
} from '../schemas/chat.js';

export interface ChatClientEvents {
  /** Both arguments are unvalidated: a `ChatMessageInput` and a callback for the `ChatSendResult`. */
  'chat:send': (payload: unknown, acknowledge: unknown) => void;
}

export interface ChatServerEvents {
  /** Goes to the thread's installer and to every administrator. */
  'chat:message': (message: ChatMessageView) => void;
  /** The newest page of an installer's thread, sent on every connection. */
  'chat:history': (history: ChatHistory) => void;
}

/** The payload schemas that the OpenAPI document lists as components. */
export const CHAT_EVENT_SCHEMAS = [
  chatMessageInputSchema,
  chatSendResultSchema,
  chatMessageSchema,
  chatHistorySchema,
];
