CALL create_register('tasks', $$
  title text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'done')),
  due_date date NOT NULL,
  due_at timestamptz,
  assignee_id uuid NOT NULL,
  linked_type text,
  linked_id uuid,
  repeat text NOT NULL,
  repeat_day integer,
  reminder_days integer NOT NULL,
  done_at timestamptz,
  done_by uuid,
  duty text,
  working text NOT NULL,
  report_month date,
  notice_given_at timestamptz,
  notice_given_by uuid,
  notice_late boolean,
  commission_reference text NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (org_id, assignee_id) REFERENCES users,
  FOREIGN KEY (org_id, notice_given_by) REFERENCES users,
  FOREIGN KEY (org_id, done_by) REFERENCES users
$$);
-- A record has at most one task for each thing that the regulator is owed.
CREATE UNIQUE INDEX ON tasks (org_id, linked_id, duty) WHERE linked_id IS NOT NULL;
CREATE UNIQUE INDEX ON tasks (org_id, report_month) WHERE report_month IS NOT NULL;
CREATE INDEX ON tasks (org_id, status, due_date, id) WHERE duty IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX ON tasks (org_id, status, due_date, id) INCLUDE (due_at, linked_id) WHERE deleted_at IS NULL;
CREATE INDEX ON tasks (org_id, assignee_id, status, due_date, id);
CREATE INDEX ON tasks USING gin (words);

-- One index for each sort, with filter columns after id, as for incidents.
CREATE INDEX ON tasks (org_id, status, id, due_date, updated_at);
CREATE INDEX ON tasks (org_id, title COLLATE reading, id, due_date, updated_at);
CREATE INDEX ON tasks (org_id, created_at, id, due_date, updated_at);
CREATE INDEX ON tasks (org_id, updated_at, id, due_date);
CREATE INDEX ON tasks (
  org_id, due_date, id, reminder_days, created_at, updated_at, assignee_id, status, repeat, done_at, done_by, due_at,
  linked_type, linked_id, duty, notice_given_at, notice_late, report_month
) WHERE deleted_at IS NULL;
CREATE INDEX ON tasks (org_id, due_date, id) WHERE deleted_at IS NOT NULL;
