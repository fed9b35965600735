export const installationsSql = `
  CREATE TABLE files (
    id uuid PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('installation', 'service_request', 'chat', 'content')),
    owner_id uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON files (purpose, owner_id) WHERE purpose IN ('chat', 'content');

  CREATE TABLE installations (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    serial text NOT NULL CHECK (serial ~ '^[A-Z0-9]{8,20}$'),
    product_id uuid NOT NULL REFERENCES products,
    photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) BETWEEN 1 AND 3),
    lat double precision,
    lng double precision,
    state text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected')),
    reject_reason text,
    bonus_base bigint NOT NULL,
    status_level text NOT NULL CHECK (status_level IN ('bronze', 'silver', 'gold')),
    status_pct integer NOT NULL,
    promo_title text,
    promo_pct integer NOT NULL,
    bonus_total bigint NOT NULL CHECK (bonus_total >= 0),
    submitted_at timestamptz(3) NOT NULL,
    received_at timestamptz(3) NOT NULL,
    reviewed_at timestamptz(3),
    reviewed_by uuid REFERENCES users,
    UNIQUE (user_id, client_id),
    CHECK ((state = 'rejected') = (reject_reason IS NOT NULL)),
    CHECK ((lat IS NULL) = (lng IS NULL))
  );
  CREATE UNIQUE INDEX installations_serial_key ON installations (serial)
    WHERE state IN ('pending', 'approved');
  CREATE INDEX ON installations (user_id, submitted_at, id);
  CREATE INDEX ON installations (received_at, id);
  CREATE INDEX ON installations (state, received_at, id);
  CREATE INDEX ON installations USING gin (serial gin_trgm_ops);

  -- period is a Tashkent month such as '2027-01', or 'all'.
  CREATE TABLE leaderboard_counters (
    user_id uuid NOT NULL REFERENCES users,
    period text NOT NULL,
    count integer NOT NULL CHECK (count >= 0),
    PRIMARY KEY (user_id, period)
  );
`;
