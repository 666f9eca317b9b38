CALL create_table('sign_ins', $$
  user_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON sign_ins (org_id, user_id);
