export const spendingSql = `
  -- A removed card keeps its row, because a requested payout still needs its number.
  CREATE TABLE cards (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    brand text NOT NULL CHECK (brand IN ('uzcard', 'humo', 'visa', 'mastercard', 'other')),
    masked_pan text NOT NULL,
    encrypted_pan bytea NOT NULL,
    pan_hash text NOT NULL,
    holder_name text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    removed_at timestamptz(3)
  );
  CREATE UNIQUE INDEX ON cards (user_id, pan_hash) WHERE removed_at IS NULL;
  CREATE INDEX ON cards (user_id);
  CREATE INDEX ON cards (pan_hash);

  CREATE TABLE payout_requests (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    card_id uuid REFERENCES cards ON DELETE SET NULL,
    amount_uzs bigint NOT NULL CHECK (amount_uzs > 0),
    state text NOT NULL CHECK (state IN ('requested', 'paid', 'rejected')),
    reject_reason text,
    bank_reference text,
    claimed_by uuid REFERENCES users,
    claimed_at timestamptz(3),
    decided_by uuid REFERENCES users,
    decided_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    UNIQUE (user_id, client_id),
    CHECK (state <> 'requested' OR card_id IS NOT NULL),
    CHECK ((state = 'requested') = (decided_at IS NULL)),
    CHECK ((state = 'rejected') = (reject_reason IS NOT NULL)),
    CHECK (state <> 'rejected' OR claimed_by IS NULL),
    CHECK ((claimed_by IS NULL) = (claimed_at IS NULL))
  );
  CREATE INDEX ON payout_requests (created_at, id);
  CREATE INDEX ON payout_requests (state, created_at, id);
  CREATE INDEX ON payout_requests (user_id, created_at, id);
  CREATE INDEX ON payout_requests (card_id);

  CREATE TABLE gifts (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    image_id uuid NOT NULL REFERENCES files,
    cost_uzs bigint NOT NULL CHECK (cost_uzs > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    active boolean NOT NULL,
    created_at timestamptz(3) NOT NULL
  );

  CREATE TABLE gift_orders (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    gift_id uuid NOT NULL REFERENCES gifts,
    gift_name text NOT NULL,
    cost_uzs bigint NOT NULL CHECK (cost_uzs > 0),
    state text NOT NULL CHECK (state IN ('placed', 'handed', 'cancelled')),
    cancel_reason text,
    decided_by uuid REFERENCES users,
    decided_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    UNIQUE (user_id, client_id),
    CHECK ((state = 'placed') = (decided_at IS NULL)),
    CHECK ((state = 'cancelled') = (cancel_reason IS NOT NULL))
  );
  CREATE INDEX ON gift_orders (created_at, id);
  CREATE INDEX ON gift_orders (state, created_at, id);
  CREATE INDEX ON gift_orders (user_id, created_at, id);
`;
