-- Log entries and workers' child rows often exceed the size above which PostgreSQL compresses a row, and lz4 takes a
-- fraction of the CPU time of the default, pglz. Existing values are not rewritten.
DO $$
BEGIN
  ALTER TABLE audit_log ALTER body SET COMPRESSION lz4;
  ALTER TABLE workers ALTER checklist SET COMPRESSION lz4, ALTER credentials SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  -- This server was built without lz4.
  NULL;
END $$;
