-- Batches of committed log entries that are not yet linked into the chain. A batch has the id of its first entry.
CREATE TABLE log_backlog (
  id uuid,
  org_id uuid REFERENCES organisation (id),
  ids uuid[] NOT NULL,
  digests text[] NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL open_to_requests('log_backlog', 'SELECT, INSERT, DELETE');
