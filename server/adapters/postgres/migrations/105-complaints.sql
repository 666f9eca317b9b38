CALL create_register('complaints', $$
  received_at timestamptz NOT NULL,
  reported_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  resolved_at timestamptz,
  closed_at timestamptz,
  acknowledge_by date,
  resolve_by date,
  reporter_id uuid,
  status text NOT NULL CHECK (status IN ('received', 'acknowledged', 'investigating', 'resolved', 'closed')),
  closed_as text CHECK (closed_as IS NULL OR status = 'closed'),
  reference text NOT NULL,
  client_id text,
  source text NOT NULL,
  channel text NOT NULL,
  complainant_kind text NOT NULL,
  complainant_name text NOT NULL,
  complainant_contact text NOT NULL,
  summary text NOT NULL,
  outcome_sought text NOT NULL,
  resolution text,
  concerns_user_ids uuid[] NOT NULL,
  concerned_handler_id uuid,
  document_ids uuid[] NOT NULL,
  notes jsonb NOT NULL,
  follow_ups jsonb NOT NULL,
  steps jsonb NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, concerned_handler_id) REFERENCES users,
  FOREIGN KEY (org_id, reporter_id) REFERENCES users
$$);
CREATE UNIQUE INDEX ON complaints (org_id, reference COLLATE reading);
CREATE UNIQUE INDEX ON complaints (org_id, client_id, reporter_id) WHERE client_id IS NOT NULL;
CREATE INDEX ON complaints (org_id, received_at, id);
CREATE INDEX ON complaints (org_id, status, received_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON complaints (org_id, reporter_id, received_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON complaints (org_id, status, id);
CREATE INDEX ON complaints (org_id, channel, id);
CREATE INDEX ON complaints (org_id, complainant_kind COLLATE reading, id);
CREATE INDEX ON complaints (org_id, reported_at, id);
CREATE INDEX ON complaints (org_id, created_at, id);
CREATE INDEX ON complaints (org_id, updated_at, id);
CREATE INDEX ON complaints (org_id, closed_as, id) WHERE closed_as IS NOT NULL;
CREATE INDEX ON complaints USING gin (words);
