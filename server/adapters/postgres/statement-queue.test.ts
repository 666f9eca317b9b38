import { randomUUID } from 'node:crypto';
import { siblingUrl } from '../../../dev/database';
import { connectionConfig, createPool } from './connection';
import { StatementQueue } from './statement-queue';

describe('StatementQueue', () => {
  let pool;
  let client;
  let queue;

  beforeEach(async () => {
    pool = createPool(connectionConfig(siblingUrl('postgres')));
    client = await pool.connect();
    queue = new StatementQueue(client);
  });

  afterEach(async () => {
    client.release(true);
    await pool.end();
  });

  /** Runs `texts` as one batch, and returns each one's rows, or its error's SQLSTATE or message. */
  const runBatch = (...texts) =>
    Promise.all(texts.map((text) => queue.run(text).catch((error) => error.code ?? error.message)));

  /** More runs than a statement needs before it is prepared. */
  const runCount = 20;

  test('gives each statement of a batch its own rows', async () => {
    const results = await runBatch('SELECT 1 AS a, NULL AS b', 'BEGIN', 'SELECT 2 AS c WHERE false', 'SELECT');

    expect(results).toEqual([[{ a: 1, b: null }], [], [], [{}]]);
  });

  test('parses the same rows before and after a statement is prepared', async () => {
    const text = `SELECT $1::text[] AS words, $2::timestamptz AS at -- ${randomUUID()}`;
    const row = { words: ['a"b', 'c\\d', null], at: '2027-01-31T04:15:00.500Z' };

    for (let index = 0; index < runCount; index++) expect(await queue.run(text, [row.words, row.at])).toEqual([row]);
  });

  test('still runs a ROLLBACK that follows a failed statement in its batch', async () => {
    const results = await runBatch('BEGIN', 'SELECT 1 / 0', 'SELECT 1', 'ROLLBACK', 'SELECT 1 AS a');

    expect(results).toEqual([[], '22012', '22012', [], [{ a: 1 }]]);
  });

  test('does not run the statements that follow a failed BEGIN', async () => {
    await queue.run('CREATE TEMPORARY TABLE numbers (value integer)');

    await runBatch('BEGIN ISOLATION LEVEL UNKNOWN', 'INSERT INTO numbers VALUES (1)', 'COMMIT');

    expect(await queue.run('SELECT FROM numbers')).toEqual([]);
  });

  test('reuses the name of a prepared statement that has failed', async () => {
    const text = `SELECT 6 / $1::integer AS quotient -- ${randomUUID()}`;

    for (let index = 0; index < runCount; index++) {
      await expect(queue.run(text, [0])).rejects.toMatchObject({ code: '22012' });
      expect(await queue.run(text, [2])).toEqual([{ quotient: 3 }]);
    }
  });

  test('rejects a statement whose implicit commit fails', async () => {
    await queue.run('CREATE TEMPORARY TABLE numbers (value integer UNIQUE DEFERRABLE INITIALLY DEFERRED)');

    expect(await runBatch('INSERT INTO numbers VALUES (1), (1)')).toEqual(['23505']);
  });

  test('rejects the rest of a batch when its connection ends', async () => {
    const results = await runBatch('SELECT pg_terminate_backend(pg_backend_pid())', 'SELECT 1', 'SELECT 2');

    expect(results).toEqual(['57P01', '57P01', '57P01']);
  });
});
