CALL create_register('organisation', $$
  name text NOT NULL,
  registration_groups text[] NOT NULL,
  restrictive_practices boolean NOT NULL,
  provider_kind text NOT NULL,
  awaiting_sil_decision boolean NOT NULL,
  standards_left_out text[] NOT NULL,
  registration_starts_on date,
  registration_ends_on date,
  transitioned_provider boolean NOT NULL,
  mid_term_extended_to date,
  first_steps_hidden boolean NOT NULL,
  state text NOT NULL,
  time_zone text NOT NULL,
  incident_contact_id uuid,
  holiday_changes jsonb NOT NULL,
  on_call_phone text NOT NULL,
  authenticator_roles text[] NOT NULL,
  complaint_page_enabled boolean NOT NULL,
  complaint_page_code text UNIQUE,
  complaint_acknowledge_days integer,
  complaint_resolve_days integer,

  sites text[] NOT NULL,
  incident_types text[] NOT NULL,
  risk_categories text[] NOT NULL,
  credential_kinds text[] NOT NULL,
  onboarding_checklist text[] NOT NULL,

  UNIQUE (id),
  CHECK (id = org_id)
$$);

CREATE FUNCTION organisation_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS 'SELECT id FROM organisation ORDER BY id';

CREATE TABLE reference_numbers (org_id uuid, register text, last bigint NOT NULL, PRIMARY KEY (org_id, register));
CALL open_to_requests('reference_numbers', 'SELECT, INSERT, UPDATE');

-- Called outside the record's transaction, so that a long import holds up nobody's number.
CREATE FUNCTION reserve_references(org uuid, name text, wanted integer) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE first bigint;
BEGIN
  PERFORM set_config('compliance.org_id', org::text, true);
  INSERT INTO reference_numbers AS n VALUES (org, name, wanted)
  ON CONFLICT (org_id, register) DO UPDATE SET last = n.last + wanted
  RETURNING n.last - wanted + 1 INTO first;
  RETURN first;
END $$;

GRANT EXECUTE ON FUNCTION organisation_ids, reserve_references TO compliance_request;
