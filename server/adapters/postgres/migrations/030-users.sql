CALL create_register('users', $$
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'compliance', 'staff', 'auditor')),
  active boolean NOT NULL,
  access_ends_on date,
  joined_at timestamptz,
  notifications boolean NOT NULL,
  password_changed_at timestamptz,
  has_authenticator boolean NOT NULL,
  anonymised_at timestamptz,
  auth_subject uuid NOT NULL,
  words tsvector NOT NULL,
  UNIQUE (email, org_id)
$$);

-- A past version has no room for anything personal.
ALTER TABLE users_past DROP name, DROP email, DROP words;

CREATE INDEX ON users (org_id, name COLLATE reading, id);
CREATE INDEX ON users (org_id, email COLLATE reading, id);
CREATE INDEX ON users (org_id, role, id);

ALTER TABLE organisation ADD FOREIGN KEY (org_id, incident_contact_id) REFERENCES users;
