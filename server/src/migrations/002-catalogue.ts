export const catalogueSql = `
  CREATE TABLE products (
    id uuid PRIMARY KEY,
    series text NOT NULL CHECK (series IN ('classic', 'standard', 'premium')),
    model_name text NOT NULL,
    serial_prefix text NOT NULL,
    price_uzs bigint NOT NULL CHECK (price_uzs >= 0),
    base_bonus_uzs bigint NOT NULL CHECK (base_bonus_uzs >= 0),
    active boolean NOT NULL,
    deactivated_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    CHECK (active = (deactivated_at IS NULL))
  );
  CREATE UNIQUE INDEX products_serial_prefix_key ON products (serial_prefix) WHERE active;

  CREATE TABLE promos (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    extra_pct integer NOT NULL CHECK (extra_pct > 0),
    product_ids uuid[] NOT NULL CHECK (cardinality(product_ids) > 0),
    starts_at timestamptz(3) NOT NULL,
    ends_at timestamptz(3) NOT NULL,
    created_at timestamptz(3) NOT NULL,
    CHECK (starts_at < ends_at)
  );
  CREATE INDEX ON promos (ends_at, id);
`;
