export const fraudFlagsSql = `
  CREATE TABLE factory_serials (
    serial text PRIMARY KEY CHECK (serial ~ '^[A-Z0-9]{8,20}$'),
    id uuid NOT NULL,
    product_id uuid REFERENCES products,
    imported_at timestamptz(3) NOT NULL,
    UNIQUE (imported_at, id)
  );
  CREATE INDEX ON factory_serials USING gin (serial gin_trgm_ops);

  CREATE TABLE photo_hashes (
    file_id uuid PRIMARY KEY REFERENCES files,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    installation_id uuid NOT NULL REFERENCES installations,
    user_id uuid NOT NULL REFERENCES users,
    serial text NOT NULL,
    hash bit(64) NOT NULL,
    detail_hash bit(256) NOT NULL,
    similar_file_id uuid REFERENCES photo_hashes,
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON photo_hashes (user_id);
  CREATE INDEX ON photo_hashes (installation_id) WHERE similar_file_id IS NOT NULL;
  CREATE INDEX ON photo_hashes (substring(hash FROM 1 FOR 16), created_at);
  CREATE INDEX ON photo_hashes (substring(hash FROM 17 FOR 16), created_at);
  CREATE INDEX ON photo_hashes (substring(hash FROM 33 FOR 16), created_at);
  CREATE INDEX ON photo_hashes (substring(hash FROM 49 FOR 16), created_at);

  CREATE TABLE backdated_promos (
    installation_id uuid PRIMARY KEY REFERENCES installations,
    extra_bonus_uzs bigint NOT NULL CHECK (extra_bonus_uzs > 0)
  );

  CREATE INDEX installations_day_location_idx
    ON installations (((submitted_at AT TIME ZONE 'Asia/Tashkent')::date), lat, lng)
    WHERE lat IS NOT NULL;

  -- A search reads rows in time order for a frequent term and uses a trigram index for a rare one.
  -- With 1,000 histogram buckets the planner tells them apart down to 0.1% of the rows.
  ALTER TABLE installations ALTER serial SET STATISTICS 1000;
  ALTER TABLE factory_serials ALTER serial SET STATISTICS 1000;
  ALTER TABLE users ALTER search_name SET STATISTICS 1000, ALTER phone SET STATISTICS 1000;
  CREATE INDEX installations_user_receipt_idx
    ON installations (user_id, received_at, id) INCLUDE (state);
`;
