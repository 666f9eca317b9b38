CALL create_table('exports', $$
  user_id uuid NOT NULL,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'running', 'ready', 'failed', 'expired')),
  progress integer NOT NULL,
  finished_at timestamptz,
  attempts integer NOT NULL,
  alive_at timestamptz NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  modules text[] NOT NULL,
  standard_ids text[] NOT NULL,
  record_ids uuid[] NOT NULL,
  fingerprint text,
  contents_fingerprint text,
  expires_at timestamptz,
  size_bytes bigint NOT NULL,
  record_count integer NOT NULL,
  file_count integer NOT NULL,
  file_problem_count integer NOT NULL,
  file_problems jsonb NOT NULL,
  taken_at timestamptz,
  role text,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON exports (org_id, requested_at, id);
CREATE INDEX ON exports (org_id, status);
