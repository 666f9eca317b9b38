CALL create_register('positions', $$
  title text NOT NULL,
  key text NOT NULL,
  description text NOT NULL,
  risk_assessed boolean,
  grounds text[] NOT NULL,
  assessed_on date,
  assessor_name text NOT NULL,
  assessor_title text NOT NULL,
  required_credentials text[] NOT NULL,
  words tsvector NOT NULL
$$);
CREATE UNIQUE INDEX ON positions (org_id, key) WHERE deleted_at IS NULL;
CREATE INDEX ON positions (org_id, title COLLATE reading, id);
CREATE INDEX ON positions USING gin (words);
