-- Gives a register the columns of `importedFields`.
CREATE PROCEDURE make_importable(table_name text) LANGUAGE plpgsql AS $$
DECLARE add_columns text := 'ADD old_reference text, ADD other_columns text, ADD import_key text';
BEGIN
  EXECUTE format('ALTER TABLE %I %s', table_name, add_columns);
  EXECUTE format('ALTER TABLE %I %s', table_name || '_past', add_columns);
  EXECUTE format('CREATE INDEX ON %I (org_id, import_key) WHERE import_key IS NOT NULL', table_name);
  EXECUTE format('CREATE INDEX ON %I (org_id, old_reference) WHERE old_reference IS NOT NULL', table_name);
END $$;

CALL make_importable('incidents');
CALL make_importable('complaints');
CALL make_importable('risks');
CALL make_importable('workers');
CALL make_importable('obligations');
CALL make_importable('tasks');

CALL create_table('imports', $$
  user_id uuid NOT NULL,
  register text NOT NULL,
  file_name text NOT NULL,
  expires_at timestamptz NOT NULL,
  settings jsonb NOT NULL,
  preview_id uuid NOT NULL,
  summary jsonb NOT NULL,
  batches jsonb NOT NULL,
  commit_id uuid,
  saved_count integer,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
CREATE INDEX ON imports (org_id, expires_at, id);

CALL create_table('import_commits', $$
  user_id uuid NOT NULL,
  requested_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'running', 'ready', 'failed')),
  progress integer NOT NULL,
  finished_at timestamptz,
  attempts integer NOT NULL,
  alive_at timestamptz NOT NULL,
  import_id uuid NOT NULL,
  failure text,
  FOREIGN KEY (org_id, user_id) REFERENCES users
$$);
