export const chatSql = `
  -- A thread's id is its installer's id. The row exists from the first message.
  CREATE TABLE chat_threads (
    user_id uuid PRIMARY KEY REFERENCES users,
    unanswered_since timestamptz(3),
    read_until timestamptz(3),
    last_message_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON chat_threads (unanswered_since, user_id) WHERE unanswered_since IS NOT NULL;
  CREATE INDEX ON chat_threads (last_message_at, user_id) WHERE unanswered_since IS NULL;

  CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL,
    text text NOT NULL,
    image_id uuid REFERENCES files,
    created_at timestamptz(3) NOT NULL,
    CONSTRAINT chat_messages_client_id_key UNIQUE (author_id, client_id),
    UNIQUE (thread_id, created_at),
    CHECK (text <> '' OR image_id IS NOT NULL)
  );
  CREATE INDEX ON chat_messages (image_id) WHERE image_id IS NOT NULL;
`;
