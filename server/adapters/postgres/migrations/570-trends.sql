-- Covering indexes, so that each trend is an index-only scan. The visibility filter reads id or linked_id.
CREATE INDEX ON incidents (org_id, occurred_at) INCLUDE (id, type, location)
  WHERE deleted_at IS NULL AND closed_as IS NULL;
CREATE INDEX ON incidents (org_id, occurred_at, id) WHERE deleted_at IS NULL AND closed_as IS NULL AND reportable;
CREATE INDEX ON incidents (org_id, closed_at) INCLUDE (id, reported_at)
  WHERE deleted_at IS NULL AND closed_as IS NULL AND closed_at IS NOT NULL;

CREATE INDEX ON complaints (org_id, received_at) INCLUDE (id, channel, complainant_kind)
  WHERE deleted_at IS NULL AND closed_as IS NULL;
CREATE INDEX ON complaints (org_id, acknowledged_at) INCLUDE (id, received_at)
  WHERE deleted_at IS NULL AND closed_as IS NULL AND acknowledged_at IS NOT NULL;
CREATE INDEX ON complaints (org_id, closed_at) INCLUDE (id, received_at)
  WHERE deleted_at IS NULL AND closed_as IS NULL AND closed_at IS NOT NULL;

CREATE INDEX ON tasks (org_id, due_at) INCLUDE (linked_id, due_date, notice_late, status)
  WHERE deleted_at IS NULL AND duty IS NOT NULL;
