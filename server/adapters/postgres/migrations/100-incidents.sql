CALL create_register('incidents', $$
  occurred_at timestamptz NOT NULL,
  reported_at timestamptz NOT NULL,
  aware_at timestamptz NOT NULL,
  closed_at timestamptz,
  reporter_id uuid,
  complaint_id uuid,
  reportable boolean NOT NULL,
  reportable_unsure boolean NOT NULL,
  source text NOT NULL,
  steps jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('reported', 'under_investigation', 'closed')),
  closed_as text CHECK (closed_as IS NULL OR status = 'closed'),
  reference text NOT NULL,
  client_id text,
  location text NOT NULL,
  type text NOT NULL,
  description text NOT NULL,
  people_involved text NOT NULL,
  immediate_actions text NOT NULL,
  concerns_user_ids uuid[] NOT NULL,
  concerned_handler_id uuid,
  document_ids uuid[] NOT NULL,
  notes jsonb NOT NULL,
  follow_ups jsonb NOT NULL,
  words tsvector NOT NULL,

  reviewed_at timestamptz,
  reviewed_by uuid,
  deadlines_enabled boolean NOT NULL DEFAULT false,
  category text,
  harm boolean,
  impact text NOT NULL,
  state text,
  contacts jsonb NOT NULL,
  unwitnessed boolean NOT NULL,
  reporter_contact text NOT NULL,
  preventability text NOT NULL,
  handling text NOT NULL,
  remedial_action text NOT NULL,
  others_to_notify text NOT NULL,
  support_given text NOT NULL,
  consultation text NOT NULL,
  findings_shared boolean,
  investigator text NOT NULL,
  outcome text NOT NULL,
  final_report_required boolean NOT NULL,
  final_report_due_on date,

  FOREIGN KEY (org_id, reviewed_by) REFERENCES users,
  FOREIGN KEY (org_id, concerned_handler_id) REFERENCES users,
  FOREIGN KEY (org_id, reporter_id) REFERENCES users
$$);
CREATE UNIQUE INDEX ON incidents (org_id, reference COLLATE reading);
CREATE UNIQUE INDEX ON incidents (org_id, client_id, reporter_id) WHERE client_id IS NOT NULL;

-- One index for each sort. The columns after id let a scan skip rows that a filter excludes without reading the table.
CREATE INDEX ON incidents (org_id, status, id, occurred_at, reported_at, updated_at);
CREATE INDEX ON incidents (org_id, location COLLATE reading, id, occurred_at, reported_at, updated_at);
CREATE INDEX ON incidents (org_id, type COLLATE reading, id, occurred_at, reported_at, updated_at);
CREATE INDEX ON incidents (org_id, reported_at, id, occurred_at, updated_at);
CREATE INDEX ON incidents (org_id, created_at, id, occurred_at, reported_at, updated_at);
CREATE INDEX ON incidents (org_id, updated_at, id, occurred_at, reported_at);
-- The default sort's index holds the short columns, so that a count under any of their filters is an index-only scan.
CREATE INDEX ON incidents (
  org_id, occurred_at, id, reported_at, aware_at, closed_at, reviewed_at, created_at, updated_at, final_report_due_on,
  reportable, reportable_unsure, harm, unwitnessed, findings_shared, final_report_required, deadlines_enabled,
  status, closed_as, source, category, state
) INCLUDE (type, location) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, occurred_at, id) WHERE deleted_at IS NOT NULL;

CREATE INDEX ON incidents (org_id, status, occurred_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, reporter_id, occurred_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, closed_as, id) WHERE closed_as IS NOT NULL;
CREATE INDEX ON incidents (org_id, occurred_at, id) WHERE reportable_unsure;
CREATE INDEX ON incidents (org_id, category) WHERE category IS NOT NULL;
CREATE INDEX ON incidents USING gin (words);
