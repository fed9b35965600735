export const reportingSql = `
  CREATE FUNCTION get_tashkent_day(instant timestamptz) RETURNS date LANGUAGE sql IMMUTABLE AS $$
    SELECT (instant AT TIME ZONE INTERVAL '+05:00')::date
  $$;

  -- The balance changes of one ledger row, each at the time when it took effect. A later state of
  -- the row only adds a movement, so the movements of a past month never change.
  CREATE FUNCTION list_ledger_movements(
    type text, amount bigint, created_at timestamptz, confirmed_at timestamptz, cancelled_at timestamptz
  ) RETURNS TABLE (kind text, effective_at timestamptz, amount_uzs bigint)
  LANGUAGE sql IMMUTABLE AS $$
    SELECT
      CASE WHEN type = 'bonus' THEN 'bonus' WHEN amount >= 0 THEN 'credit_adjustment' ELSE 'debit_adjustment' END,
      confirmed_at, amount
    WHERE type IN ('bonus', 'adjustment') AND confirmed_at IS NOT NULL
    UNION ALL
    SELECT type, created_at, amount WHERE type IN ('payout', 'gift')
    UNION ALL
    SELECT 'refund', cancelled_at, -amount WHERE type IN ('payout', 'gift') AND cancelled_at IS NOT NULL
  $$;

  CREATE VIEW ledger_movements AS
    SELECT md5(w.id || m.kind)::uuid AS id, w.user_id, w.title, m.*
    FROM wallet_txs w,
      list_ledger_movements(w.type, w.amount_uzs, w.created_at, w.confirmed_at, w.cancelled_at) m;

  CREATE INDEX ON wallet_txs (type) INCLUDE (amount_uzs) WHERE state = 'pending';
  CREATE INDEX ON wallet_txs (user_id) INCLUDE (type, amount_uzs, created_at, confirmed_at, cancelled_at);

  -- The time of each installer's first ledger row. Statements exist from that month on.
  CREATE TABLE ledger_accounts (
    user_id uuid PRIMARY KEY REFERENCES users,
    opened_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON ledger_accounts (opened_at, user_id);

  CREATE FUNCTION open_ledger_accounts() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO ledger_accounts SELECT user_id, min(created_at) FROM new_rows GROUP BY user_id
    ON CONFLICT (user_id) DO UPDATE SET opened_at = excluded.opened_at
      WHERE excluded.opened_at < ledger_accounts.opened_at;
    RETURN NULL;
  END $$;
  CREATE TRIGGER wallet_txs_open_accounts AFTER INSERT ON wallet_txs
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION open_ledger_accounts();

  -- Daily totals that triggers keep exact. subject is a region id, a product id or a movement
  -- kind, according to metric. One key can have several rows, so readers must sum them.
  CREATE TABLE daily_totals (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    metric text NOT NULL CHECK (metric IN ('region', 'product', 'movement')),
    day date NOT NULL,
    subject text NOT NULL,
    row_count integer NOT NULL,
    amount_uzs bigint NOT NULL
  );
  CREATE INDEX ON daily_totals (metric, day, subject);

  -- Inserts another row when other transactions hold all rows of the key. It never waits for a
  -- lock, so it cannot deadlock, and a key has at most one row per concurrent transaction.
  CREATE FUNCTION add_daily_total(
    key_metric text, key_day date, key_subject text, count_delta bigint, amount_delta numeric
  ) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE daily_totals SET row_count = row_count + count_delta, amount_uzs = amount_uzs + amount_delta
    WHERE id = (
      SELECT id FROM daily_totals WHERE metric = key_metric AND day = key_day AND subject = key_subject
      LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
      INSERT INTO daily_totals (metric, day, subject, row_count, amount_uzs)
      VALUES (key_metric, key_day, key_subject, count_delta, amount_delta);
    END IF;
  END $$;

  -- The triggers on wallet_txs and installations run once per statement, so a bulk load writes
  -- each key once. Rows of these tables are never deleted.
  CREATE FUNCTION update_movement_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM add_daily_total('movement', get_tashkent_day(m.effective_at), m.kind, count(*), sum(m.amount_uzs))
    FROM new_rows w,
      list_ledger_movements(w.type, w.amount_uzs, w.created_at, w.confirmed_at, w.cancelled_at) m
    GROUP BY get_tashkent_day(m.effective_at), m.kind;
    IF TG_OP = 'UPDATE' THEN
      PERFORM add_daily_total('movement', get_tashkent_day(m.effective_at), m.kind, -count(*), -sum(m.amount_uzs))
      FROM old_rows w,
        list_ledger_movements(w.type, w.amount_uzs, w.created_at, w.confirmed_at, w.cancelled_at) m
      GROUP BY get_tashkent_day(m.effective_at), m.kind;
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER wallet_txs_insert_totals AFTER INSERT ON wallet_txs
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_movement_totals();
  CREATE TRIGGER wallet_txs_update_totals AFTER UPDATE ON wallet_txs
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_movement_totals();

  CREATE FUNCTION update_installation_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM add_daily_total(metric, get_tashkent_day(i.submitted_at), subject, count(*), sum(i.bonus_total))
    FROM new_rows i JOIN users u ON u.id = i.user_id,
      LATERAL (VALUES ('region', u.region_id), ('product', i.product_id::text)) keys (metric, subject)
    WHERE i.state = 'approved' GROUP BY metric, get_tashkent_day(i.submitted_at), subject;
    IF TG_OP = 'UPDATE' THEN
      PERFORM add_daily_total(metric, get_tashkent_day(i.submitted_at), subject, -count(*), -sum(i.bonus_total))
      FROM old_rows i JOIN users u ON u.id = i.user_id,
        LATERAL (VALUES ('region', u.region_id), ('product', i.product_id::text)) keys (metric, subject)
      WHERE i.state = 'approved' GROUP BY metric, get_tashkent_day(i.submitted_at), subject;
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER installations_insert_totals AFTER INSERT ON installations
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_installation_totals();
  CREATE TRIGGER installations_update_totals AFTER UPDATE ON installations
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_installation_totals();

  -- An installation counts in its installer's current region, as in the installation list. A
  -- review locks the user row, so it cannot overlap with this update.
  CREATE FUNCTION move_region_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM add_daily_total('region', get_tashkent_day(submitted_at), region_id, sum(sign), sum(sign * bonus_total))
    FROM installations, (VALUES (OLD.region_id, -1), (NEW.region_id, 1)) moves (region_id, sign)
    WHERE user_id = NEW.id AND state = 'approved' GROUP BY get_tashkent_day(submitted_at), region_id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER users_region_totals AFTER UPDATE OF region_id ON users
    FOR EACH ROW WHEN (OLD.region_id <> NEW.region_id) EXECUTE FUNCTION move_region_totals();
`;
