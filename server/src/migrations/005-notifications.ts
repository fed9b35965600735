export const notificationsSql = `
  -- A row addresses one installer or, so that it is not copied per installer, a whole region.
  CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users,
    region_id text REFERENCES regions,
    type text NOT NULL,
    ref_id uuid,
    title text NOT NULL,
    body text NOT NULL,
    read_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    CHECK ((user_id IS NULL) <> (region_id IS NULL))
  );
  CREATE INDEX ON notifications (user_id, created_at, id);
  CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
  CREATE INDEX ON notifications (region_id, created_at, id) WHERE region_id IS NOT NULL;

  CREATE TABLE region_notification_reads (
    user_id uuid PRIMARY KEY REFERENCES users,
    read_until timestamptz(3) NOT NULL
  );

  CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('android', 'ios')),
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
  );
  CREATE INDEX ON push_tokens (session_id);
  CREATE INDEX ON sessions (expires_at);

  -- The tokens that an unfinished push job has reached, which its retries skip.
  CREATE TABLE push_deliveries (
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    PRIMARY KEY (notification_id, token)
  );
  CREATE INDEX ON push_deliveries (token);

  -- The Socket.IO adapter stores here the broadcasts that exceed NOTIFY's 8000 bytes.
  CREATE TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;
