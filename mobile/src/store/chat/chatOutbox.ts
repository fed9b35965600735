import { getFailureCode, isDefiniteRefusal } from '@mohir-usta/common/apiErrors';
import { CHAT_ACKNOWLEDGEMENT_TIMEOUT_MS, isTransientSendFailure } from '@mohir-usta/common/chat';
import type { QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { cacheChatMessage } from '../../api/chatCache';
import { uploadChatImage } from '../../api/generated/sdk.gen';
import type { ChatMessageInput, ChatSendResult } from '../../api/generated/types.gen';
import { UPLOAD_OPTIONS } from '../../api/multipart';
import type { AppDependencies } from '../../services/dependencies';
import type { AppSocket } from '../../services/socket/openSocket';
import { createRetryLoop } from '../createRetryLoop';
import {
  EMPTY_CHAT_DRAFT,
  type ChatDraft,
  type OutboxMessage,
  type OutboxStore,
} from './outboxStore';

export interface ChatOutbox {
  /** Moves the draft into the outbox. Rejects, changing nothing, if storage refuses the write. */
  enqueueMessage(draft: ChatDraft): Promise<void>;
  retryMessage(message: OutboxMessage): Promise<void>;
  discardMessage(message: OutboxMessage): Promise<void>;
  stop(): void;
}

interface OutboxOptions {
  threadId: string;
  store: OutboxStore;
  socket: AppSocket;
  queryClient: QueryClient;
}

/** Returns null if no acknowledgement arrives. */
async function emitMessage(
  socket: AppSocket,
  input: ChatMessageInput,
): Promise<ChatSendResult | null> {
  try {
    return await socket.timeout(CHAT_ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('chat:send', input);
  } catch {
    // After a timeout the connection is usually half-open. Closing the transport reconnects it.
    if (socket.connected) socket.io.engine.close();
    return null;
  }
}

/** Sends one message at a time, oldest first, and removes each after its acknowledgement. */
export function createChatOutbox(
  { threadId, store, socket, queryClient }: OutboxOptions,
  { photoStorage, crashReporter, generateUuid }: AppDependencies,
): ChatOutbox {
  function updateMessage(clientId: string, changes: Partial<OutboxMessage>): Promise<void> {
    return store.saveState(({ draft, messages }) => ({
      draft,
      messages: messages.map((message) =>
        message.clientId === clientId ? { ...message, ...changes } : message,
      ),
    }));
  }

  function removeMessage(clientId: string): Promise<void> {
    return store.saveState(({ draft, messages }) => ({
      draft,
      messages: messages.filter((message) => message.clientId !== clientId),
    }));
  }

  /** Sets the message's `imageUrl` or its `refusalCode`; rejects after a transient failure. */
  async function uploadPhoto(
    clientId: string,
    photoName: string,
    signal: AbortSignal,
  ): Promise<void> {
    if (!photoStorage.hasPhoto(photoName)) {
      return updateMessage(clientId, { refusalCode: 'invalid_photo' });
    }
    try {
      const body = { file: photoStorage.getUploadFile(photoName) };
      const { data } = await uploadChatImage({ ...UPLOAD_OPTIONS, body, signal });
      await updateMessage(clientId, { imageUrl: data.url });
    } catch (error) {
      const refusalCode = getFailureCode(error);
      // The server may fail on this photo every time, which must not block the later messages.
      if (!isDefiniteRefusal(error) && refusalCode !== 'internal_error') throw error;
      await updateMessage(clientId, { refusalCode });
    }
  }

  async function sendMessage(message: OutboxMessage): Promise<'done' | 'retry'> {
    const { clientId, text, imageUrl, photoName } = message;
    const result = await emitMessage(socket, { clientId, threadId, text, imageUrl });
    if (!result) return 'retry';
    if ('message' in result) {
      cacheChatMessage(queryClient, result.message);
      await removeMessage(clientId);
      if (photoName) photoStorage.deletePhoto(photoName);
      return 'done';
    }
    if (isTransientSendFailure(result.error.code)) return 'retry';
    await updateMessage(clientId, { refusalCode: result.error.code });
    return 'done';
  }

  const retryLoop = createRetryLoop(async (signal) => {
    try {
      while (socket.connected) {
        const message = store.getState().messages.find(({ refusalCode }) => !refusalCode);
        if (!message) break;
        if (message.photoName && !message.imageUrl) {
          await uploadPhoto(message.clientId, message.photoName, signal);
        } else if ((await sendMessage(message)) === 'retry') {
          return 'retry';
        }
      }
      return 'done';
    } catch (error) {
      if (!isAxiosError(error)) crashReporter.reportError(error);
      return 'retry';
    }
  });
  socket.on('connect', retryLoop.run);

  return {
    async enqueueMessage({ text, photoName }) {
      const message = {
        clientId: generateUuid(),
        text: text.trim(),
        photoName,
        createdAt: new Date().toISOString(),
        refusalCode: null,
      };
      await store.saveState(({ messages }) => ({
        draft: EMPTY_CHAT_DRAFT,
        messages: [...messages, message],
      }));
      void retryLoop.run();
    },
    async retryMessage({ clientId }) {
      // The server may have deleted the unattached upload, so the photo is uploaded again.
      await updateMessage(clientId, { refusalCode: null, imageUrl: undefined });
      void retryLoop.run();
    },
    async discardMessage({ clientId, photoName }) {
      // On a full disk, deleting the photo frees the space that the write needs.
      if (photoName) photoStorage.deletePhoto(photoName);
      await removeMessage(clientId);
    },
    stop: retryLoop.stop,
  };
}
