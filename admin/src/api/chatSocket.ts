import type { FailureCode } from '@mohir-usta/common/apiErrors';
import { CHAT_ACKNOWLEDGEMENT_TIMEOUT_MS, SOCKET_OPTIONS } from '@mohir-usta/common/chat';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { refreshChatQueries } from './chat';
import { ADMINISTRATOR_QUERY_KEY } from './createQueryClient';
import type { ChatMessage, ChatMessageInput, ChatSendResult } from './generated/types.gen';

const REFUSAL_RETRY_DELAY_MS = 5_000;

type ChatSocket = Socket<
  { 'chat:message': (message: ChatMessage) => void },
  { 'chat:send': (input: ChatMessageInput, acknowledge: (result: ChatSendResult) => void) => void }
>;

/** Resolves to null once the server has stored the message, or to the cause of the failure. */
export type SendMessage = (input: ChatMessageInput) => Promise<FailureCode | null>;

/** Keeps the chat queries current while the component is mounted. The cookie authenticates. */
export function useChatSocket(): { isReconnecting: boolean; sendMessage: SendMessage } {
  const queryClient = useQueryClient();
  const [socket] = useState<ChatSocket>(() => io({ ...SOCKET_OPTIONS, autoConnect: false }));
  const [isReconnecting, setIsReconnecting] = useState(false);

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleConnectionEnd(): void {
      setIsReconnecting(true);
      if (socket.active) return;
      // The server ended the connection. If the session has ended, this shows the sign-in form.
      void queryClient.invalidateQueries({ queryKey: ADMINISTRATOR_QUERY_KEY });
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }

    socket.on('connect', () => {
      setIsReconnecting(false);
      void refreshChatQueries(queryClient);
    });
    socket.on('chat:message', ({ threadId }) => void refreshChatQueries(queryClient, threadId));
    socket.on('connect_error', handleConnectionEnd).on('disconnect', handleConnectionEnd).connect();
    return () => {
      clearTimeout(retryTimer);
      socket.removeAllListeners().disconnect();
    };
  }, [socket, queryClient]);

  async function sendMessage(input: ChatMessageInput): Promise<FailureCode | null> {
    if (!socket.connected) return 'network_error';
    try {
      const result = await socket
        .timeout(CHAT_ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('chat:send', input);
      return 'error' in result ? result.error.code : null;
    } catch {
      // emitWithAck rejects only after a timeout or a disconnection.
      return 'network_error';
    }
  }

  return { isReconnecting, sendMessage };
}
