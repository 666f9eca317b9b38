CALL create_register('risks', $$
  likelihood integer NOT NULL CHECK (likelihood BETWEEN 1 AND 5),
  consequence integer NOT NULL CHECK (consequence BETWEEN 1 AND 5),
  score integer NOT NULL,
  review_date date,
  owner_id uuid,
  level text NOT NULL CHECK (level IN ('low', 'medium', 'high', 'extreme')),
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  reference text NOT NULL,
  title text NOT NULL,
  category text NOT NULL,
  controls text NOT NULL,
  closed_at timestamptz,
  document_ids uuid[] NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, owner_id) REFERENCES users
$$);
CREATE UNIQUE INDEX ON risks (org_id, reference COLLATE reading);
CREATE INDEX ON risks (org_id, score, id);
CREATE INDEX ON risks (org_id, level, score, id) INCLUDE (status) WHERE deleted_at IS NULL;
CREATE INDEX ON risks (org_id, status, likelihood, consequence, score, id) WHERE deleted_at IS NULL;
CREATE INDEX ON risks (org_id, category, score, id) WHERE deleted_at IS NULL;
CREATE INDEX ON risks (org_id, owner_id, score, id);
CREATE INDEX ON risks (org_id, title COLLATE reading, id);
CREATE INDEX ON risks (org_id, category COLLATE reading, id);
CREATE INDEX ON risks (org_id, review_date, id);
CREATE INDEX ON risks (org_id, status, id);
CREATE INDEX ON risks (org_id, created_at, id);
CREATE INDEX ON risks (org_id, updated_at, id);
CREATE INDEX ON risks USING gin (words);
