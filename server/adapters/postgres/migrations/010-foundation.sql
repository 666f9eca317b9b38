-- Text in the order that people read it: "a" beside "A", and "1.9" before "1.10".
CREATE COLLATION reading (provider = icu, locale = 'und-u-kn');

-- Once a transaction ends, its local setting reads as '' rather than null.
CREATE FUNCTION current_org() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('compliance.org_id', true), '')::uuid;

-- Lets requests at a table, one organisation at a time. Security is not forced on the owner, who migrates and backs up.
CREATE PROCEDURE open_to_requests(name text, privileges text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', name);
  EXECUTE format('CREATE POLICY one_organisation ON %I USING (org_id = (SELECT current_org()))', name);
  EXECUTE format('GRANT %s ON %I TO compliance_request', privileges, name);
  -- The planner cannot see which organisation a statement is for, and by default assumes an average one. This makes
  -- it assume the largest, whose best index plan is also cheap for a small one.
  EXECUTE format('ALTER TABLE %I ALTER org_id SET (n_distinct = 1)', name);
END $$;

-- Working rows with no history.
CREATE PROCEDURE create_table(name text, columns text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TABLE %I (id uuid, org_id uuid REFERENCES organisation (id), %s, PRIMARY KEY (org_id, id))', name, columns);
  CALL open_to_requests(name, 'SELECT, INSERT, UPDATE, DELETE');
END $$;

-- A register: its records, which requests cannot delete, and in <name>_past each version that a change replaced,
-- which they cannot alter. A version held from its updated_at until its held_until.
CREATE PROCEDURE create_register(name text, columns text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TABLE %I (id uuid, org_id uuid REFERENCES organisation (id), created_at timestamptz NOT NULL,
       updated_at timestamptz NOT NULL, deleted_at timestamptz, %s, PRIMARY KEY (org_id, id))', name, columns);
  EXECUTE format(
    'CREATE TABLE %I (held_until timestamptz NOT NULL, LIKE %I, PRIMARY KEY (org_id, id, updated_at))', name || '_past', name);
  EXECUTE format('CREATE INDEX ON %I (org_id, held_until, updated_at)', name || '_past');
  CALL open_to_requests(name, 'SELECT, INSERT, UPDATE');
  CALL open_to_requests(name || '_past', 'SELECT, INSERT');
END $$;

-- The ids of up to `most` of this organisation's rows whose words match. EXECUTE plans it afresh for each query.
CREATE FUNCTION search_ids(name text, query tsquery, most integer) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE ids uuid[];
BEGIN
  EXECUTE format('SELECT array(SELECT id FROM %I WHERE org_id = $1 AND words @@ $2 LIMIT $3)', name)
  INTO ids USING current_org(), query, most;
  RETURN ids;
END $$;

CREATE FUNCTION enqueue(job text, payload jsonb, run_at timestamptz) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(job, (payload || jsonb_build_object('orgId', current_org()))::json, run_at => run_at);
END $$;

GRANT EXECUTE ON FUNCTION current_org, search_ids, enqueue TO compliance_request;
