CALL create_table('integrity_checks', $$
  user_id uuid NOT NULL,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'running', 'ready', 'failed')),
  progress integer NOT NULL,
  finished_at timestamptz,
  attempts integer NOT NULL,
  alive_at timestamptz NOT NULL,
  head jsonb,
  finding_count bigint NOT NULL,
  findings jsonb NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON integrity_checks (org_id, requested_at, id);
CREATE INDEX ON integrity_checks (org_id, status);
