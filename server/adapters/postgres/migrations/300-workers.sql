CALL create_register('workers', $$
  name text NOT NULL,
  position text NOT NULL,
  staff_id text NOT NULL,
  start_date date,
  end_date date,
  user_id uuid,
  email text NOT NULL,
  phone text NOT NULL,
  date_of_birth date,
  address text NOT NULL,
  supplied_by text NOT NULL,
  secondary_employment text NOT NULL,

  onboarding_percentage integer,
  position_key text NOT NULL,
  cleared_until date,
  first_expiry date,
  covered_kinds text[] NOT NULL,
  hand_in_waits boolean NOT NULL,

  application_number text NOT NULL,
  applied_on date,
  application_outcome text,
  outcome_on date,
  exception text,
  exception_start date,
  exception_end date,
  supervisor_id uuid,
  risk_plan_id uuid,
  state_law_permits boolean NOT NULL,
  conduct_notes text NOT NULL,
  conduct_document_ids uuid[] NOT NULL,
  bars jsonb NOT NULL,

  earlier_positions jsonb NOT NULL,
  checklist jsonb NOT NULL,
  credentials jsonb NOT NULL,
  not_required text[] NOT NULL,
  hand_ins jsonb NOT NULL,
  document_ids uuid[] NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, supervisor_id) REFERENCES workers,
  FOREIGN KEY (org_id, risk_plan_id) REFERENCES documents
$$);
CREATE UNIQUE INDEX ON workers (org_id, user_id) WHERE deleted_at IS NULL;
CREATE INDEX ON workers (org_id, name COLLATE reading, id);
CREATE INDEX ON workers (org_id, "position" COLLATE reading, id);
CREATE INDEX ON workers (org_id, staff_id COLLATE reading, id);
CREATE INDEX ON workers (org_id, start_date, id);
CREATE INDEX ON workers (org_id, onboarding_percentage, id);
CREATE INDEX ON workers (org_id, position_key);
CREATE INDEX ON workers (org_id, hand_in_waits);
-- Screening's counts read this alone, and never the wide rows.
CREATE INDEX ON workers (org_id, cleared_until) INCLUDE (position_key, start_date, end_date, first_expiry)
  WHERE deleted_at IS NULL;
CREATE INDEX ON workers USING gin (words);

CALL create_table('counted_credentials', $$
  record_id uuid NOT NULL,
  worker_name text NOT NULL,
  user_id uuid,
  end_date date,
  kind text NOT NULL,
  number text NOT NULL,
  expires_at date,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, record_id) REFERENCES workers
$$);
CREATE INDEX ON counted_credentials (org_id, record_id);
CREATE INDEX ON counted_credentials (org_id, user_id);
CREATE INDEX ON counted_credentials (org_id, expires_at, id) INCLUDE (end_date);
CREATE INDEX ON counted_credentials (org_id, worker_name COLLATE reading, id);
CREATE INDEX ON counted_credentials (org_id, kind COLLATE reading, id) INCLUDE (end_date);
CREATE INDEX ON counted_credentials USING gin (words);
