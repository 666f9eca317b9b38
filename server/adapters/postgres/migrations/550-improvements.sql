CALL create_register('improvements', $$
  due_date date,
  done_on date,
  check_date date,
  checked_on date,
  owner_id uuid,
  incident_id uuid,
  complaint_id uuid,
  risk_id uuid,
  obligation_id uuid,
  status text NOT NULL CHECK (status IN ('open', 'implemented', 'closed')),
  source text NOT NULL,
  rating text,
  result text,
  reference text NOT NULL,
  title text NOT NULL,
  cause text NOT NULL,
  action text NOT NULL,
  check_notes text NOT NULL,
  evidence_ids uuid[] NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, owner_id) REFERENCES users,
  FOREIGN KEY (org_id, incident_id) REFERENCES incidents,
  FOREIGN KEY (org_id, complaint_id) REFERENCES complaints,
  FOREIGN KEY (org_id, risk_id) REFERENCES risks,
  FOREIGN KEY (org_id, obligation_id) REFERENCES obligations
$$);
CREATE UNIQUE INDEX ON improvements (org_id, reference COLLATE reading);
CREATE INDEX ON improvements (org_id, title COLLATE reading, id);
CREATE INDEX ON improvements (org_id, status, id);
CREATE INDEX ON improvements (org_id, source, id);
CREATE INDEX ON improvements (org_id, owner_id);
CREATE INDEX ON improvements (org_id, due_date, id);
CREATE INDEX ON improvements (org_id, check_date, id);
CREATE INDEX ON improvements (org_id, incident_id) WHERE incident_id IS NOT NULL;
CREATE INDEX ON improvements (org_id, complaint_id) WHERE complaint_id IS NOT NULL;
CREATE INDEX ON improvements (org_id, risk_id) WHERE risk_id IS NOT NULL;
CREATE INDEX ON improvements (org_id, obligation_id) WHERE obligation_id IS NOT NULL;
CREATE INDEX ON improvements (org_id, created_at, id);
CREATE INDEX ON improvements (org_id, updated_at, id);
CREATE INDEX ON improvements USING gin (words);
CALL make_importable('improvements');
