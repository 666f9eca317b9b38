import { hash } from 'node:crypto';

// Each check takes `{ deployment, provider, workload }` and returns a list of violations.

/** Returns a violation for each of `expectedKeys` that does not occur exactly once in `actualKeys`. */
function findMiscounts(expectedKeys, actualKeys) {
  const counts = new Map();
  for (const key of actualKeys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return expectedKeys.flatMap((key) => (counts.get(key) === 1 ? [] : `${key} occurs ${counts.get(key) ?? 0} times`));
}

/** Checks that `property` of each acknowledged write of `kind` is the `key` of exactly one row of `query`. */
const createOnceCheck =
  (kind, property, query) =>
  async ({ deployment, workload }) => {
    const rows = await deployment.queryAsOwner(query);
    const expectedKeys = workload.acknowledged[kind].map((write) => write[property]);
    if (expectedKeys.length === 0) return [`No ${kind} were acknowledged`];
    return findMiscounts(
      expectedKeys,
      rows.map(({ key }) => key),
    );
  };

async function checkDownloads({ deployment, provider, workload }) {
  const violations = [];
  for (const { id, sha256 } of workload.acknowledged.uploads) {
    const bytes = await deployment.downloadDocument(provider.compliance, id).catch(() => undefined);
    if (!bytes) violations.push(`Document ${id} cannot be downloaded`);
    else if (hash('sha256', bytes) !== sha256) violations.push(`Document ${id} differs from its upload`);
  }
  return violations;
}

async function checkLogEntries({ deployment }) {
  const violations = [];
  for (const table of ['incidents', 'tasks', 'documents', 'risks']) {
    const rows = await deployment.queryAsOwner(`
      WITH versions AS (
        SELECT id, count(*) FROM (SELECT id FROM ${table} UNION ALL SELECT id FROM ${table}_past) ids GROUP BY id),
      entries AS (
        SELECT entity_id AS id, count(*) FROM audit_log WHERE entity = '${table}' AND action <> 'download' GROUP BY 1)
      SELECT id FROM versions FULL JOIN entries USING (id) WHERE versions.count IS DISTINCT FROM entries.count`);
    violations.push(...rows.map(({ id }) => `${table} ${id} has different counts of versions and log entries`));
  }
  return violations;
}

/** Delivery is at least once, so copies of one Message-ID count as one e-mail. */
function checkMail({ deployment, provider, workload }) {
  const messages = deployment.mailServer.listMessagesTo(provider.compliance);
  const incidentIdByMessageId = new Map(
    messages.map(({ messageId, text }) => [messageId, text.match(/\/incidents\/(\S+)/)?.[1]]),
  );
  const expectedIds = workload.acknowledged.reports.map(({ id }) => id);
  return findMiscounts(expectedIds, incidentIdByMessageId.values());
}

async function checkIntegrity({ deployment }) {
  const { exitCode, output } = await deployment.runAdmin(['verify']);
  return exitCode === 0 ? [] : [output];
}

const checkServerLogs = ({ deployment }) =>
  deployment.servers
    .flatMap(({ logEntries }) => logEntries)
    .filter(({ msg, status }) => msg === 'The server crashed' || status === 500)
    .map((entry) => JSON.stringify(entry));

export const checks = {
  'each report is stored once': createOnceCheck('reports', 'marker', 'SELECT description AS key FROM incidents'),
  'each report has one "Notify regulator" task': createOnceCheck(
    'reports',
    'id',
    "SELECT linked_id AS key FROM tasks WHERE title = 'Notify regulator'",
  ),
  'each upload is stored once': createOnceCheck('uploads', 'marker', 'SELECT client_id AS key FROM documents'),
  'each upload downloads unchanged': checkDownloads,
  'each risk is stored once': createOnceCheck('risks', 'marker', 'SELECT title AS key FROM risks'),
  'each edit is stored': createOnceCheck('edits', 'marker', 'SELECT category AS key FROM risks'),
  'each version of each record has one log entry': checkLogEntries,
  "each report's e-mail arrived under one Message-ID": checkMail,
  'verify passes': checkIntegrity,
  'clients saw only success, 502, or 503 with Retry-After': ({ workload }) => workload.errors,
  'no server crashed or logged a 500': checkServerLogs,
};
