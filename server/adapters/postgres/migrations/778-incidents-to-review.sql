-- Every manager's dashboard counts the `toReview` view, which would otherwise scan all of an organisation's incidents.
CREATE INDEX incidents_to_review ON incidents (org_id, occurred_at, id)
  WHERE reportable AND reviewed_at IS NULL AND status <> 'closed' AND deleted_at IS NULL;
