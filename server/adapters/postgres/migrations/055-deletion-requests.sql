CALL create_register('deletion_requests', $$
  user_id uuid NOT NULL,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'completed', 'rejected')),
  reason text NOT NULL,
  decided_at timestamptz,
  decided_by uuid,
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, decided_by) REFERENCES users
$$);
CREATE UNIQUE INDEX ON deletion_requests (org_id, user_id) WHERE status = 'pending';
CREATE INDEX ON deletion_requests (org_id, requested_at, id);
