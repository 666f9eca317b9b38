-- Besides its sort, this finds the workers who have changed since a past day.
CREATE INDEX ON workers (org_id, updated_at, id, created_at);
CREATE INDEX ON workers (org_id, created_at, id);
CREATE INDEX ON counted_credentials (org_id, end_date, id) INCLUDE (record_id);

-- Sorts by fields that few records set. Without these, finding that none does reads the whole covering index.
CREATE INDEX ON incidents (org_id, final_report_due_on, id) WHERE final_report_due_on IS NOT NULL;
CREATE INDEX ON tasks (org_id, due_at, id) WHERE due_at IS NOT NULL;
CREATE INDEX ON tasks (org_id, notice_given_at, id) WHERE notice_given_at IS NOT NULL;

CREATE INDEX ON tasks (org_id, done_at, id, due_date, created_at, updated_at, linked_id, status)
  WHERE deleted_at IS NULL AND done_at IS NOT NULL;
