CALL create_register('documents', $$
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  storage_key uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  uploaded_at timestamptz,
  sha256 text,
  expires_at date,
  client_id text,
  words tsvector NOT NULL,
  UNIQUE (org_id, storage_key),
  UNIQUE (org_id, uploaded_by, client_id),
  FOREIGN KEY (org_id, uploaded_by) REFERENCES users
$$);
CREATE INDEX ON documents (org_id, created_at, id);
CREATE INDEX ON documents (org_id, updated_at, id);
CREATE INDEX ON documents (org_id, file_name COLLATE reading, id);
CREATE INDEX ON documents (org_id, expires_at, id) WHERE expires_at IS NOT NULL;
CREATE INDEX ON documents USING gin (words);

CALL create_table('document_holders', $$
  document_id uuid NOT NULL,
  register text NOT NULL,
  record_id uuid NOT NULL,
  current boolean NOT NULL,
  restricted boolean NOT NULL,
  FOREIGN KEY (org_id, document_id) REFERENCES documents
$$);
REVOKE DELETE ON document_holders FROM compliance_request;
CREATE INDEX ON document_holders (org_id, document_id);
CREATE INDEX ON document_holders (org_id, record_id);
