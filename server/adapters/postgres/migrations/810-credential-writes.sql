-- The foreign key to workers already implies this one.
ALTER TABLE counted_credentials DROP CONSTRAINT counted_credentials_org_id_fkey;

-- An imported worker has no user.
DROP INDEX counted_credentials_org_id_user_id_idx;
CREATE INDEX ON counted_credentials (org_id, user_id) WHERE user_id IS NOT NULL;
