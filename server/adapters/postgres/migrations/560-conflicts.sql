CALL create_register('conflicts', $$
  declared_on date,
  review_date date,
  ended_on date,
  kind text NOT NULL CHECK (kind IN ('actual', 'perceived', 'potential')),
  reference text NOT NULL,
  person text NOT NULL,
  interest text NOT NULL,
  management text NOT NULL,
  document_ids uuid[] NOT NULL,
  words tsvector NOT NULL
$$);
CREATE UNIQUE INDEX ON conflicts (org_id, reference COLLATE reading);
CREATE INDEX ON conflicts (org_id, person COLLATE reading, id);
CREATE INDEX ON conflicts (org_id, kind, id);
CREATE INDEX ON conflicts (org_id, declared_on, id);
CREATE INDEX ON conflicts (org_id, review_date, id);
CREATE INDEX ON conflicts (org_id, created_at, id);
CREATE INDEX ON conflicts (org_id, updated_at, id);
CREATE INDEX ON conflicts USING gin (words);
CALL make_importable('conflicts');
