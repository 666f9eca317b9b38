-- In a long register, each sort's index holds every date that is a sort. A scan in one order then skips the rows outside
-- a range on another without reading the table.
DROP INDEX
  incidents_org_id_reference_idx,
  incidents_org_id_status_id_occurred_at_reported_at_updated__idx,
  incidents_org_id_location_id_occurred_at_updated_at_idx,
  incidents_org_id_type_id_occurred_at_updated_at_idx,
  incidents_org_id_reported_at_id_occurred_at_updated_at_idx,
  incidents_org_id_created_at_id_occurred_at_updated_at_idx,
  incidents_org_id_updated_at_id_occurred_at_deleted_at_idx;
CREATE UNIQUE INDEX incidents_by_reference ON incidents (org_id, reference COLLATE reading)
  INCLUDE (id, occurred_at, reported_at, created_at, updated_at, deleted_at);
CREATE INDEX incidents_by_status ON incidents
  (org_id, status, id, occurred_at, reported_at, created_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX incidents_by_location ON incidents
  (org_id, location COLLATE reading, id, occurred_at, reported_at, created_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX incidents_by_type ON incidents
  (org_id, type COLLATE reading, id, occurred_at, reported_at, created_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX incidents_by_reported_at ON incidents
  (org_id, reported_at, id, occurred_at, created_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX incidents_by_created_at ON incidents
  (org_id, created_at, id, occurred_at, reported_at, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX incidents_by_updated_at ON incidents (org_id, updated_at, id, occurred_at, reported_at, created_at, deleted_at);

DROP INDEX
  complaints_org_id_reference_idx,
  complaints_org_id_status_id_idx,
  complaints_org_id_channel_id_idx,
  complaints_org_id_complainant_kind_id_idx,
  complaints_org_id_reported_at_id_idx,
  complaints_org_id_created_at_id_idx,
  complaints_org_id_updated_at_id_idx;
CREATE UNIQUE INDEX complaints_by_reference ON complaints (org_id, reference COLLATE reading)
  INCLUDE (id, received_at, reported_at, created_at, updated_at, deleted_at);
CREATE INDEX complaints_by_status ON complaints (org_id, status, id, received_at, reported_at, created_at, updated_at);
CREATE INDEX complaints_by_channel ON complaints
  (org_id, channel, id, received_at, reported_at, created_at, updated_at, status);
CREATE INDEX complaints_by_complainant_kind ON complaints
  (org_id, complainant_kind COLLATE reading, id, received_at, reported_at, created_at, updated_at, status);
CREATE INDEX complaints_by_reported_at ON complaints (org_id, reported_at, id, received_at, created_at, updated_at, status);
CREATE INDEX complaints_by_created_at ON complaints (org_id, created_at, id, received_at, reported_at, updated_at, status);
CREATE INDEX complaints_by_updated_at ON complaints (org_id, updated_at, id, received_at, reported_at, created_at, status);

DROP INDEX
  tasks_org_id_status_id_due_date_updated_at_idx,
  tasks_org_id_title_id_due_date_updated_at_idx,
  tasks_org_id_updated_at_id_due_date_deleted_at_linked_id_idx;
CREATE INDEX tasks_by_status ON tasks (org_id, status, id, due_date, created_at, updated_at);
CREATE INDEX tasks_by_title ON tasks (org_id, title COLLATE reading, id, due_date, created_at, updated_at);
CREATE INDEX tasks_by_updated_at ON tasks (org_id, updated_at, id, due_date, created_at, deleted_at, linked_id);

-- Serves the sort by closed_at as well as the trend of closed incidents.
DROP INDEX incidents_org_id_closed_at_id_reported_at_idx;
CREATE INDEX incidents_by_closed_at ON incidents (org_id, closed_at, id, reported_at, occurred_at, created_at, updated_at, closed_as)
  WHERE deleted_at IS NULL AND closed_at IS NOT NULL;
