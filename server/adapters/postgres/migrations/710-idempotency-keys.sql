CALL create_table('idempotency_keys', 'record_id uuid NOT NULL, created_at timestamptz NOT NULL');
