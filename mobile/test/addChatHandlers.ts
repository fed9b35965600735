import { randomUUID } from 'node:crypto';
import type { ChatHistory, ChatMessage, ErrorCode } from '../src/api/generated/types.gen';

const PAGE_SIZE = 3;

export function createChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    threadId: 'user-aziz',
    clientId: randomUUID(),
    authorRole: 'admin',
    authorName: 'Madina Yusupova',
    text: 'Eshitaman',
    imageUrl: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Serves the chat routes and echoes `chat:send`. Returns the thread, for a test to edit. */
export function addChatHandlers(api) {
  const thread = {
    /** Oldest first. */
    messages: [] as ChatMessage[],
    unreadCount: 0,
    /** Every `chat:send` payload, including retries. */
    inputs: [],
    /** Scripts the next `chat:send`: an error code, or a disconnection after it is stored. */
    nextFailure: null as ErrorCode | 'lostAcknowledgement' | null,
    addReply(text) {
      const message = createChatMessage({ text });
      thread.messages.push(message);
      thread.unreadCount += 1;
      api.socketServer.emit('chat:message', message);
    },
  };

  function getSummary() {
    return { threadId: 'user-aziz', unreadCount: thread.unreadCount };
  }

  function getPage(cursor = '0') {
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: thread.messages.toReversed().slice(Number(cursor), endIndex),
      nextCursor: endIndex < thread.messages.length ? String(endIndex) : null,
    };
  }

  /** Stores a message once per `clientId`, as the API contract promises. */
  function storeMessage(input) {
    if (!thread.messages.some(({ clientId }) => clientId === input.clientId)) {
      thread.messages.push(createChatMessage({ ...input, authorRole: 'installer' }));
    }
    return thread.messages.find(({ clientId }) => clientId === input.clientId);
  }

  api.setHandler('GET /chat/thread', getSummary);
  api.setHandler('GET /chat/messages', ({ query }) => getPage(query.cursor));
  api.setResponse('POST /chat/images', { id: 'image', url: '/api/v1/files/image' });
  api.setHandler('POST /chat/read', () => {
    thread.unreadCount = 0;
    return getSummary();
  });

  api.socketServer.on('connection', (socket) => {
    socket.emit('chat:history', { ...getSummary(), ...getPage() } satisfies ChatHistory);
    socket.on('chat:send', (input, acknowledge) => {
      const failure = thread.nextFailure;
      thread.nextFailure = null;
      thread.inputs.push(input);
      if (failure === 'lostAcknowledgement') {
        storeMessage(input);
        socket.conn.close();
      } else if (failure) {
        acknowledge({ error: { code: failure, message: failure } });
      } else {
        const message = storeMessage(input);
        socket.emit('chat:message', message);
        acknowledge({ message });
      }
    });
  });
  return thread;
}
