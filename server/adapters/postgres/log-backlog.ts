import { inOrganisation, type Run } from './session';

// Linking locks the chain's head until commit, which blocks every other write of the organisation. A transaction
// with many entries therefore commits their digests to `log_backlog`, and each batch is linked in its own transaction.

export const backlogBatchSize = 1000;

export const addToBacklog = (run: Run, ids: readonly string[], digests: readonly string[]) =>
  run('INSERT INTO log_backlog (id, org_id, ids, digests) VALUES ($1, current_org(), $2, $3)', [ids[0], ids, digests]);

const linkOldestBatch = `WITH batch AS (
  DELETE FROM log_backlog WHERE id = (SELECT id FROM log_backlog ORDER BY id LIMIT 1) RETURNING ids, digests
) SELECT link_log(ids, digests) FROM batch`;

const hasBacklog = async (run: Run) => (await run('SELECT FROM log_backlog LIMIT 1')).length > 0;

export async function linkBacklog(run: Run, orgId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    [, hasMore] = await inOrganisation(run, { orgId }, (scoped) => ({
      result: Promise.all([scoped(linkOldestBatch), hasBacklog(scoped)]),
    }));
  }
}

/** Runs `work` in a read-only snapshot in which every log entry is linked. */
export async function withLinkedSnapshot<T>(run: Run, orgId: string, work: (run: Run) => Promise<T>): Promise<T> {
  const outcome = await inOrganisation(run, { orgId, mode: 'REPEATABLE READ READ ONLY' }, (scoped) => ({
    result: hasBacklog(scoped).then(async (isBehind) => (isBehind ? undefined : { value: await work(scoped) })),
  }));
  if (outcome) return outcome.value;
  await linkBacklog(run, orgId);
  return withLinkedSnapshot(run, orgId, work);
}
