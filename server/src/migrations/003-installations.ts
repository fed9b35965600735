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

  -- period is a Tashkent month such as '2027-01', or 'all'. Triggers copy region_id and is_active
  -- from users, so that one index range yields a top list.
  CREATE TABLE leaderboard_counters (
    user_id uuid NOT NULL REFERENCES users,
    period text NOT NULL,
    count integer NOT NULL CHECK (count >= 0),
    region_id text NOT NULL,
    is_active boolean NOT NULL,
    PRIMARY KEY (user_id, period)
  );
  CREATE INDEX ON leaderboard_counters (period, count DESC, user_id)
    WHERE is_active AND count > 0;
  CREATE INDEX ON leaderboard_counters (period, region_id, count DESC, user_id)
    WHERE is_active AND count > 0;

  -- The number of active installers with each positive count. A rank is a sum over the higher
  -- counts, so its cost does not depend on the number of installers. area is a region id or 'country'.
  CREATE TABLE leaderboard_histogram (
    period text NOT NULL,
    area text NOT NULL,
    count integer NOT NULL,
    installer_count integer NOT NULL,
    PRIMARY KEY (period, area, count)
  );

  CREATE FUNCTION copy_user_to_new_counter() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    SELECT region_id, account_state = 'active' INTO NEW.region_id, NEW.is_active
    FROM users WHERE id = NEW.user_id;
    RETURN NEW;
  END $$;
  CREATE TRIGGER leaderboard_counters_copy_user BEFORE INSERT ON leaderboard_counters
    FOR EACH ROW EXECUTE FUNCTION copy_user_to_new_counter();

  CREATE FUNCTION copy_user_to_counters() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE leaderboard_counters
    SET region_id = NEW.region_id, is_active = NEW.account_state = 'active'
    WHERE user_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER users_update_counters AFTER UPDATE OF region_id, account_state ON users
    FOR EACH ROW EXECUTE FUNCTION copy_user_to_counters();

  -- Installers share histogram rows. Each statement on the counters locks its rows in key order,
  -- so transactions cannot deadlock as long as each changes positive counts in one statement only.
  CREATE FUNCTION update_leaderboard_histogram() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    removed_counters leaderboard_counters[];
    added_counters leaderboard_counters[];
  BEGIN
    IF TG_OP <> 'INSERT' THEN
      removed_counters := ARRAY(SELECT old_counters::leaderboard_counters FROM old_counters);
    END IF;
    IF TG_OP <> 'DELETE' THEN
      added_counters := ARRAY(SELECT new_counters::leaderboard_counters FROM new_counters);
    END IF;

    INSERT INTO leaderboard_histogram AS histogram (period, area, count, installer_count)
    SELECT period, area, count, sum(delta)
    FROM (
      SELECT *, 1 AS delta FROM unnest(added_counters)
      UNION ALL
      SELECT *, -1 FROM unnest(removed_counters)
    ) changes, unnest(ARRAY['country', region_id]) AS area
    WHERE is_active AND count > 0
    GROUP BY period, area, count
    ORDER BY period, area, count
    ON CONFLICT (period, area, count)
      DO UPDATE SET installer_count = histogram.installer_count + excluded.installer_count;
    RETURN NULL;
  END $$;
  CREATE TRIGGER leaderboard_counters_inserted AFTER INSERT ON leaderboard_counters
    REFERENCING NEW TABLE AS new_counters
    FOR EACH STATEMENT EXECUTE FUNCTION update_leaderboard_histogram();
  CREATE TRIGGER leaderboard_counters_updated AFTER UPDATE ON leaderboard_counters
    REFERENCING OLD TABLE AS old_counters NEW TABLE AS new_counters
    FOR EACH STATEMENT EXECUTE FUNCTION update_leaderboard_histogram();
  CREATE TRIGGER leaderboard_counters_deleted AFTER DELETE ON leaderboard_counters
    REFERENCING OLD TABLE AS old_counters
    FOR EACH STATEMENT EXECUTE FUNCTION update_leaderboard_histogram();
`;
