-- What is asked before any organisation is known. Requests reach all of it only through the functions below.

CREATE TABLE set_up_codes (hash text PRIMARY KEY, new_org_id uuid NOT NULL, expires_at timestamptz NOT NULL);

-- A key is a keyed hash, so no e-mail or network address is stored.
CREATE TABLE tallies (key text PRIMARY KEY, count integer NOT NULL, until timestamptz NOT NULL);
CREATE INDEX ON tallies (until);

CREATE FUNCTION accounts_of(address text)
RETURNS TABLE (
  "orgId" uuid, "organisationName" text, "timeZone" text,
  "userId" uuid, active boolean, "accessEndsOn" date, "passwordHash" text
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT o.id, o.name, o.time_zone, u.id, u.active, u.access_ends_on, p.hash
  FROM users u JOIN passwords p USING (org_id, id) JOIN organisation o ON o.id = u.org_id
  WHERE u.email = address ORDER BY o.id
$$;

CREATE FUNCTION organisation_of_code(code_hash text, at timestamptz) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT org_id FROM codes WHERE hash = code_hash AND expires_at > at
$$;

CREATE FUNCTION add_set_up_code(code_hash text, org uuid, expiry timestamptz) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO set_up_codes VALUES (code_hash, org, expiry)
$$;

CREATE FUNCTION organisation_to_set_up(code_hash text, at timestamptz) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT new_org_id FROM set_up_codes
  WHERE hash = code_hash AND expires_at > at AND NOT EXISTS (SELECT FROM organisation WHERE id = new_org_id)
$$;

CREATE FUNCTION tally(name text, step integer, at timestamptz, expiry timestamptz)
RETURNS TABLE (count integer, until timestamptz) LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO tallies AS t VALUES (name, greatest(step, 0), expiry)
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN t.until > at THEN greatest(t.count + step, 0) ELSE excluded.count END,
    until = CASE WHEN t.until > at AND t.count > 0 THEN t.until ELSE expiry END
  RETURNING t.count, t.until
$$;

CREATE FUNCTION is_tallied(name text, at timestamptz) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT EXISTS (SELECT FROM tallies WHERE key = name AND count > 0 AND until > at)
$$;

CREATE FUNCTION clear_tally(name text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS 'DELETE FROM tallies WHERE key = name';

CREATE FUNCTION sweep_directory(at timestamptz) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM tallies WHERE until <= at;
  DELETE FROM set_up_codes WHERE expires_at <= at OR new_org_id IN (SELECT id FROM organisation);
$$;

GRANT EXECUTE ON FUNCTION accounts_of, organisation_of_code, add_set_up_code, organisation_to_set_up,
  tally, is_tallied, clear_tally, sweep_directory TO compliance_request;
