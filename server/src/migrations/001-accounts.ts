export const accountsSql = `
  CREATE EXTENSION IF NOT EXISTS pg_trgm;

  -- The SQL equivalent of normalizeSearchText. In a database with the C locale, lower() ignores Cyrillic.
  CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT regexp_replace(
      translate(lower(value), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЎҚҒҲ', 'абвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳ'),
      '[\`‘’ʻʼ]', '''', 'g')
  $$;

  CREATE TABLE regions (
    id text PRIMARY KEY,
    name_uz text NOT NULL
  );
  INSERT INTO regions (id, name_uz) VALUES
    ('UZ-AN', 'Andijon viloyati'),
    ('UZ-BU', 'Buxoro viloyati'),
    ('UZ-FA', 'Farg‘ona viloyati'),
    ('UZ-JI', 'Jizzax viloyati'),
    ('UZ-NG', 'Namangan viloyati'),
    ('UZ-NW', 'Navoiy viloyati'),
    ('UZ-QA', 'Qashqadaryo viloyati'),
    ('UZ-QR', 'Qoraqalpog‘iston Respublikasi'),
    ('UZ-SA', 'Samarqand viloyati'),
    ('UZ-SI', 'Sirdaryo viloyati'),
    ('UZ-SU', 'Surxondaryo viloyati'),
    ('UZ-TK', 'Toshkent shahri'),
    ('UZ-TO', 'Toshkent viloyati'),
    ('UZ-XO', 'Xorazm viloyati');

  CREATE TABLE status_rules (
    level text PRIMARY KEY CHECK (level IN ('bronze', 'silver', 'gold')),
    min_confirmed integer NOT NULL CHECK (min_confirmed >= 0),
    bonus_multiplier_pct integer NOT NULL CHECK (bonus_multiplier_pct >= 0)
  );
  INSERT INTO status_rules VALUES ('bronze', 0, 0), ('silver', 20, 10), ('gold', 50, 20);

  CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id uuid NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('installer', 'admin')),
    full_name text NOT NULL,
    search_name text NOT NULL,
    phone text NOT NULL,
    region_id text REFERENCES regions,
    password_hash text,
    account_state text NOT NULL
      CHECK (account_state IN ('pending', 'active', 'rejected', 'blocked', 'deleted')),
    state_reason text,
    status_level text NOT NULL REFERENCES status_rules,
    confirmed_count integer NOT NULL CHECK (confirmed_count >= 0),
    push_enabled boolean NOT NULL,
    deleted_phone_hash text,
    deleted_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    CHECK ((role = 'installer') = (region_id IS NOT NULL)),
    CHECK ((role = 'admin') = (password_hash IS NOT NULL))
  );
  -- A deleted account has an empty phone.
  CREATE UNIQUE INDEX users_phone_key ON users (phone, role) WHERE phone <> '';
  CREATE INDEX ON users (role, created_at, id);
  CREATE INDEX ON users (account_state, created_at, id);
  CREATE INDEX ON users (region_id, created_at, id);
  CREATE INDEX ON users (deleted_phone_hash) WHERE deleted_phone_hash IS NOT NULL;
  CREATE INDEX ON users USING gin (search_name gin_trgm_ops);
  CREATE INDEX ON users USING gin (phone gin_trgm_ops);

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    auth_id uuid NOT NULL REFERENCES users (auth_id),
    token_hash text NOT NULL UNIQUE,
    expires_at timestamptz(3) NOT NULL,
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON sessions (auth_id);

  CREATE TABLE sms_codes (
    phone text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    full_name text,
    region_id text REFERENCES regions,
    expires_at timestamptz(3) NOT NULL,
    created_at timestamptz(3) NOT NULL
  );

  -- The columns and their order are those that rate-limiter-flexible expects.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    actor_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    target_id uuid,
    installer_id uuid REFERENCES users,
    old_values jsonb,
    new_values jsonb,
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON audit_entries (created_at, id);
  CREATE INDEX ON audit_entries (actor_id, created_at, id);
  CREATE INDEX ON audit_entries (action, created_at, id);
  CREATE INDEX ON audit_entries (installer_id, created_at, id);
  CREATE INDEX ON audit_entries (target_id);
`;
