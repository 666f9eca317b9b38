CALL create_register('policies', $$
  series_id uuid NOT NULL,
  version integer NOT NULL,
  title text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'pending_approval', 'approved', 'archived')),
  document_id uuid NOT NULL,
  next_review_date date NOT NULL,
  audience text NOT NULL CHECK (audience IN ('everyone', 'positions', 'nobody')),
  positions text[] NOT NULL,
  what_changed text NOT NULL,
  comment text NOT NULL,
  approved_by uuid,
  approved_at timestamptz,
  in_force_from date,
  archived_at timestamptz,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, series_id) REFERENCES policies (org_id, id),
  FOREIGN KEY (org_id, document_id) REFERENCES documents,
  FOREIGN KEY (org_id, approved_by) REFERENCES users
$$);
CREATE UNIQUE INDEX ON policies (org_id, series_id, version) WHERE deleted_at IS NULL;
-- At most one version of a policy is in force.
CREATE UNIQUE INDEX ON policies (org_id, series_id) WHERE status = 'approved';
CREATE INDEX ON policies (org_id, title COLLATE reading, id);
CREATE INDEX ON policies (org_id, status, id);
CREATE INDEX ON policies (org_id, next_review_date, id);
CREATE INDEX ON policies USING gin (words);

CALL create_table('policy_positions', $$
  record_id uuid NOT NULL,
  position_key text NOT NULL,
  UNIQUE (org_id, record_id, position_key),
  FOREIGN KEY (org_id, record_id) REFERENCES policies
$$);
-- A row is named by its policy and its place in that policy's list.
ALTER TABLE policy_positions ALTER id TYPE text;

CALL create_register('acknowledgements', $$
  policy_id uuid NOT NULL,
  user_id uuid NOT NULL,
  ack_at timestamptz NOT NULL,
  version integer NOT NULL,
  FOREIGN KEY (org_id, policy_id) REFERENCES policies,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE UNIQUE INDEX ON acknowledgements (org_id, policy_id, user_id) INCLUDE (ack_at);
CREATE INDEX ON acknowledgements (org_id, user_id, policy_id) INCLUDE (ack_at);
CREATE INDEX ON acknowledgements (org_id, ack_at, id);
CREATE INDEX ON acknowledgements (org_id, version, id) WHERE deleted_at IS NULL;
CREATE INDEX ON acknowledgements (org_id, created_at, id);
CREATE INDEX ON acknowledgements (org_id, updated_at, id);
