-- Adds reviewed_by and reference. The fixed-width columns that are never null come first, where they are cheapest to read.
DROP INDEX incidents_org_id_occurred_at_id_reported_at_aware_at_closed_idx;
CREATE INDEX incidents_covering ON incidents (
  org_id, occurred_at, id, reported_at, aware_at, created_at, updated_at,
  reportable, reportable_unsure, unwitnessed, final_report_required, deadlines_enabled,
  closed_at, reviewed_at, reviewed_by, final_report_due_on, harm, findings_shared,
  status, closed_as, source, category, state
) INCLUDE (type, location, reference) WHERE deleted_at IS NULL;

DROP INDEX complaints_org_id_received_at_id_idx;
CREATE INDEX complaints_covering ON complaints (
  org_id, received_at, id, reported_at, created_at, updated_at, deleted_at,
  acknowledged_at, resolved_at, closed_at, acknowledge_by, resolve_by, status, closed_as, source, channel
) INCLUDE (complainant_kind, reference);

-- A count under a filter on the sort's field can read only the index, now that it excludes or marks deleted records.
DROP INDEX
  incidents_org_id_location_id_occurred_at_reported_at_update_idx,
  incidents_org_id_type_id_occurred_at_reported_at_updated_at_idx,
  incidents_org_id_reported_at_id_occurred_at_updated_at_idx,
  incidents_org_id_created_at_id_occurred_at_reported_at_upda_idx,
  incidents_org_id_updated_at_id_occurred_at_reported_at_idx,
  tasks_org_id_created_at_id_due_date_updated_at_idx,
  tasks_org_id_updated_at_id_due_date_idx;
CREATE INDEX ON incidents (org_id, location COLLATE reading, id, occurred_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, type COLLATE reading, id, occurred_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, reported_at, id, occurred_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, created_at, id, occurred_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX ON incidents (org_id, updated_at, id, occurred_at, deleted_at);
CREATE INDEX ON tasks (org_id, created_at, id, due_date, updated_at, linked_id) WHERE deleted_at IS NULL;
CREATE INDEX ON tasks (org_id, updated_at, id, due_date, deleted_at, linked_id);

-- Sorts with many ties, which a bound on the covering index does not narrow.
CREATE INDEX ON tasks (org_id, reminder_days, id, due_date, created_at, updated_at, linked_id)
  WHERE deleted_at IS NULL;
CREATE INDEX ON tasks (org_id, repeat_day, id) WHERE deleted_at IS NULL AND repeat_day IS NOT NULL;

-- A filter on one of these fields, which are in no other index, reads only the rows where some of them is set.
CREATE INDEX incidents_optional_values ON incidents (org_id)
  WHERE reporter_contact <> '' OR investigator <> '' OR concerns_user_ids <> '{}' OR document_ids <> '{}';
CREATE INDEX tasks_optional_values ON tasks (org_id) WHERE working <> '' OR notice_given_by IS NOT NULL;

DROP INDEX document_holders_org_id_document_id_idx;
CREATE INDEX ON document_holders (org_id, document_id) INCLUDE (record_id, current, restricted, register);

-- A manager's history of users, which is otherwise a few entries among all the sign-ins.
CREATE INDEX audit_log_user_changes ON audit_log (org_id, at, id)
  WHERE entity = 'users' AND action IN ('create', 'update', 'delete', 'status_change');
