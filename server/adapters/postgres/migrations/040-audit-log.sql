-- An entry is written as its change is, and linked into the chain only as the transaction ends. That keeps the head
-- locked for as short a time as can be, however many entries there are.
CREATE TABLE audit_log (
  id uuid,
  org_id uuid REFERENCES organisation (id),
  at timestamptz NOT NULL,
  user_id uuid,
  entity_id uuid NOT NULL,
  entity text NOT NULL,
  source text NOT NULL,
  action text NOT NULL,
  salt text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON audit_log (org_id, at, id, action, source);
-- The rare actions and sources, which a scan in time order would take long to find.
CREATE INDEX ON audit_log (org_id, action, at, id) WHERE action NOT IN ('create', 'update', 'status_change');
CREATE INDEX ON audit_log (org_id, source, at, id) WHERE source <> 'user';
CREATE INDEX ON audit_log (org_id, entity_id, at, id);
CREATE INDEX ON audit_log (org_id, entity, at, id, action);
CREATE INDEX ON audit_log (org_id, user_id, at, id, action, entity);
CALL open_to_requests('audit_log', 'SELECT, INSERT');

CREATE TABLE log_chain (
  org_id uuid,
  seq bigint,
  id uuid NOT NULL,
  digest text NOT NULL,
  link text NOT NULL,
  PRIMARY KEY (org_id, seq),
  UNIQUE (org_id, id)
);
CALL open_to_requests('log_chain', 'SELECT, INSERT');

CREATE TABLE log_heads (org_id uuid PRIMARY KEY REFERENCES organisation (id), seq bigint NOT NULL, link text NOT NULL);
CALL open_to_requests('log_heads', 'SELECT, INSERT, UPDATE');

CREATE FUNCTION link_log(ids uuid[], digests text[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  org uuid := current_org();
  head log_heads;
  links text[] := '{}';
  next_digest text;
BEGIN
  SELECT * INTO head FROM log_heads FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    -- Only the transaction that makes the organisation gets here.
    INSERT INTO log_heads VALUES (org, 0, repeat('0', 64)) RETURNING * INTO head;
  END IF;
  FOREACH next_digest IN ARRAY digests LOOP
    head.link := encode(sha256(convert_to(head.link || next_digest, 'UTF8')), 'hex');
    links := array_append(links, head.link);
  END LOOP;
  INSERT INTO log_chain (org_id, seq, id, digest, link)
  SELECT org, head.seq + n, id, digest, link FROM unnest(ids, digests, links) WITH ORDINALITY AS new (id, digest, link, n);
  UPDATE log_heads SET seq = head.seq + cardinality(ids), link = head.link;
END $$;

GRANT EXECUTE ON FUNCTION link_log TO compliance_request;
