export const newsSql = `
  -- published_at is null for a draft.
  CREATE TABLE news_items (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body_md text NOT NULL,
    excerpt text NOT NULL,
    image_id uuid REFERENCES files,
    published_at timestamptz(3),
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON news_items (published_at, id) WHERE published_at IS NOT NULL;
  CREATE INDEX ON news_items (created_at, id);
  CREATE INDEX ON news_items (image_id);
`;
