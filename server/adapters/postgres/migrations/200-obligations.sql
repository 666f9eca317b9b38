CALL create_register('obligations', $$
  module text NOT NULL,
  number text,
  title text NOT NULL,
  requirement text NOT NULL,
  status text NOT NULL CHECK (status IN ('not_started', 'in_progress', 'met', 'not_met')),
  owner_id uuid,
  review_date date,
  evidence_ids uuid[] NOT NULL,
  policy_ids uuid[] NOT NULL,
  risk_ids uuid[] NOT NULL,
  standard_id text,
  words tsvector NOT NULL,
  UNIQUE (org_id, standard_id),
  FOREIGN KEY (org_id, owner_id) REFERENCES users
$$);
CREATE INDEX ON obligations (org_id, number COLLATE reading, id);
CREATE INDEX ON obligations (org_id, module COLLATE reading, id);
CREATE INDEX ON obligations (org_id, module, status) WHERE deleted_at IS NULL;
CREATE INDEX ON obligations (org_id, status, id);
CREATE INDEX ON obligations (org_id, review_date, id);
CREATE INDEX ON obligations (org_id, owner_id);
CREATE INDEX ON obligations USING gin (words);
