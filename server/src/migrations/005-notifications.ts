export const notificationsSql = `
  CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    type text NOT NULL,
    ref_id uuid,
    title text NOT NULL,
    body text NOT NULL,
    read_at timestamptz(3),
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON notifications (user_id, created_at, id);
  CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;

  -- The Socket.IO adapter stores here the broadcasts that exceed NOTIFY's 8000 bytes.
  CREATE TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;
