-- Derived from incidents and complaints by the save path. id is "<record_id>/<user_id>".
CREATE TABLE report_exclusions (
  id text,
  org_id uuid REFERENCES organisation (id),
  record_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users
);
CALL open_to_requests('report_exclusions', 'SELECT, INSERT, UPDATE, DELETE');
CREATE UNIQUE INDEX ON report_exclusions (org_id, user_id, record_id);
CREATE INDEX ON report_exclusions (org_id, record_id);

CREATE INDEX ON incidents (org_id, concerned_handler_id) WHERE concerned_handler_id IS NOT NULL;
CREATE INDEX ON complaints (org_id, concerned_handler_id) WHERE concerned_handler_id IS NOT NULL;
