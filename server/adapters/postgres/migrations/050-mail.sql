CALL create_table('mail', $$
  user_id uuid NOT NULL,
  subject text NOT NULL,
  text text NOT NULL,
  path text NOT NULL,
  sealed text,
  queued_at timestamptz NOT NULL,
  failed_at timestamptz,
  sent_at timestamptz,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON mail (org_id, user_id);
