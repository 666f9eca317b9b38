CREATE INDEX ON exports (alive_at) WHERE status IN ('queued', 'running');
CREATE INDEX ON integrity_checks (alive_at) WHERE status IN ('queued', 'running');
CREATE INDEX ON import_commits (alive_at) WHERE status IN ('queued', 'running');

CREATE FUNCTION find_organisations_with_stalled_runs(table_name text, cutoff timestamptz) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY EXECUTE
    format('SELECT DISTINCT org_id FROM public.%I WHERE status IN (''queued'', ''running'') AND alive_at < $1', table_name)
    USING cutoff;
END
$$;

GRANT EXECUTE ON FUNCTION find_organisations_with_stalled_runs TO compliance_request;
