ALTER TABLE incidents ADD FOREIGN KEY (org_id, complaint_id) REFERENCES complaints;
CREATE INDEX ON incidents (org_id, complaint_id) WHERE complaint_id IS NOT NULL;

CREATE INDEX ON complaints (org_id, status, acknowledge_by) WHERE acknowledge_by IS NOT NULL;
CREATE INDEX ON complaints (org_id, status, resolve_by) WHERE resolve_by IS NOT NULL;

CREATE FUNCTION find_complaint_page(code text) RETURNS TABLE ("orgId" uuid, "organisationName" text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, name FROM organisation WHERE complaint_page_code = code AND complaint_page_enabled
$$;

GRANT EXECUTE ON FUNCTION find_complaint_page TO compliance_request;
