export const ledgerSql = `
  CREATE TABLE wallet_txs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    type text NOT NULL CHECK (type IN ('bonus', 'payout', 'gift', 'adjustment')),
    amount_uzs bigint NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'confirmed', 'paid', 'cancelled')),
    ref_id uuid NOT NULL UNIQUE,
    title text NOT NULL,
    created_at timestamptz(3) NOT NULL,
    confirmed_at timestamptz(3),
    cancelled_at timestamptz(3),
    CHECK (type <> 'bonus' OR amount_uzs >= 0),
    CHECK (type NOT IN ('payout', 'gift') OR amount_uzs < 0),
    CHECK ((state IN ('confirmed', 'paid')) = (confirmed_at IS NOT NULL)),
    CHECK ((state = 'cancelled') = (cancelled_at IS NOT NULL))
  );
  CREATE INDEX ON wallet_txs (user_id, created_at, id) INCLUDE (type, state, amount_uzs);

  CREATE FUNCTION reject_ledger_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    RAISE EXCEPTION 'wallet_txs row % is immutable: % is not allowed', OLD.id, TG_OP;
  END $$;
  CREATE TRIGGER wallet_txs_immutable
    BEFORE DELETE OR UPDATE OF user_id, type, amount_uzs, ref_id, created_at ON wallet_txs
    FOR EACH ROW EXECUTE FUNCTION reject_ledger_rewrite();

  CREATE TABLE adjustments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('manual', 'reversal', 'service_fee', 'account_deletion')),
    amount_uzs bigint NOT NULL,
    reason text NOT NULL,
    source_id uuid UNIQUE,
    client_id uuid,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz(3) NOT NULL,
    CONSTRAINT adjustments_client_id_key UNIQUE (created_by, client_id)
  );
`;
