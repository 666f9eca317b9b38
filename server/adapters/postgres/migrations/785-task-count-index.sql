-- Its entries repeat, so PostgreSQL deduplicates them, and a count reads far fewer pages than in the covering index.
CREATE INDEX tasks_counts ON tasks (org_id, status, repeat, reminder_days, linked_id) WHERE deleted_at IS NULL;

-- Adds repeat_day.
DROP INDEX tasks_org_id_due_date_id_reminder_days_created_at_updated_a_idx;
CREATE INDEX tasks_covering ON tasks (
  org_id, due_date, id, reminder_days, created_at, updated_at, assignee_id, status, repeat, done_at, done_by, due_at,
  linked_type, linked_id, duty, notice_given_at, notice_late, report_month, repeat_day
) WHERE deleted_at IS NULL;

-- As incidents_optional_values.
CREATE INDEX complaints_optional_values ON complaints (org_id) WHERE concerns_user_ids <> '{}' OR document_ids <> '{}';
