CALL create_table('sign_ins', $$
  user_id uuid NOT NULL,
  kind text NOT NULL,
  device text NOT NULL,
  started_at timestamptz NOT NULL,
  renewed_at timestamptz NOT NULL,
  proved_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  spent_mark text,
  newest_mark text NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON sign_ins (org_id, user_id);

CALL create_table('passwords', $$
  hash text NOT NULL,
  FOREIGN KEY (org_id, id) REFERENCES users
$$);

CALL create_table('authenticators', $$
  sealed text NOT NULL,
  last_step integer NOT NULL,
  recovery_hashes text[] NOT NULL,
  FOREIGN KEY (org_id, id) REFERENCES users
$$);

CALL create_table('codes', $$
  user_id uuid NOT NULL,
  purpose text NOT NULL,
  hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON codes (org_id, user_id);
