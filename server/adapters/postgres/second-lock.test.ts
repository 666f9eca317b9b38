import { describeApi } from '../../test/describe-api';
import { anIncident } from '../../test/samples';
import { connectionConfig, requestRole, withOwner } from './connection';

describeApi(
  'the request role',
  (t) => {
    const asRequest = (orgId, statement) =>
      withOwner(connectionConfig(t.databaseUrl), async (client) => {
        await client.query(`SET ROLE ${requestRole}; SET compliance.org_id = '${orgId}'`);
        return (await client.query(statement)).rows;
      });

    test('is held to one organisation in every table that has one', async () => {
      const unguarded = await t.sql(
        `SELECT relname FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid AND attname = 'org_id'
         WHERE relkind = 'r' AND NOT relrowsecurity AND has_table_privilege($1, c.oid, 'SELECT, INSERT, UPDATE, DELETE')`,
        [requestRole],
      );
      expect(unguarded).toEqual([]);
    });

    test('refuses a write after its transaction has ended', async () => {
      const tx = await t.services.store.transaction(t.org.id, async (transaction) => transaction);
      await expect(tx.enqueue('send-mail', {})).rejects.toThrow('The transaction is over');
    });

    test('meets foreign keys that all include the organisation', async () => {
      const loose = await t.sql(
        `SELECT conname FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace
         AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (org_id%'`,
      );
      expect(loose).toEqual([]);
    });

    test('sees only the organisation that is set, and nothing when none is', async () => {
      const other = await t.provider();
      await t.staff.create('/incidents', anIncident());
      expect(await asRequest(t.org.id, 'SELECT id FROM incidents')).toHaveLength(1);
      expect(await asRequest(other.id, 'SELECT id FROM incidents')).toEqual([]);
      expect(await asRequest('', 'SELECT id FROM incidents')).toEqual([]);
      await expect(asRequest(t.org.id, `UPDATE incidents SET reporter_id = '${other.staff.id}'`)).rejects.toThrow(
        'foreign key',
      );
      await expect(asRequest(t.org.id, `UPDATE incidents SET org_id = '${other.id}'`)).rejects.toThrow(
        'row-level security',
      );
    });

    test('gets word matches only from the organisation that is set', async () => {
      const other = await t.provider();
      await t.staff.create('/incidents', anIncident({ description: 'A wombat' }));
      const countMatches = async (orgId) =>
        (await asRequest(orgId, `SELECT FROM unnest(find_word_matches('incidents', 'wombat'))`)).length;
      expect(await Promise.all([t.org.id, other.id, ''].map(countMatches))).toEqual([1, 0, 0]);
    });

    test('cannot pass SQL to find_word_matches as a table name', async () => {
      const statement = `SELECT find_word_matches('incidents) --', 'wombat')`;
      await expect(asRequest(t.org.id, statement)).rejects.toThrow('relation "public.incidents) --" does not exist');
    });

    test('can neither delete a record nor alter history', async () => {
      for (const statement of [
        'DELETE FROM incidents',
        'TRUNCATE incidents',
        'DELETE FROM incidents_past',
        "UPDATE incidents_past SET location = ''",
        'DELETE FROM audit_log',
        "UPDATE audit_log SET body = ''",
        'DELETE FROM log_chain',
        "UPDATE log_chain SET link = ''",
        'SELECT FROM graphile_worker.jobs',
      ]) {
        await expect(asRequest(t.org.id, statement)).rejects.toThrow('permission denied');
      }
    });

    test('answers 503 when the database stalls for 10 s, saves nothing, and then carries on', async () => {
      await withOwner(connectionConfig(t.databaseUrl), async (client) => {
        await client.query('BEGIN; LOCK incidents');
        await t.staff.post('/incidents', anIncident()).expect(503).expect('retry-after', '5');
      });
      expect((await t.staff.read('/incidents')).items).toEqual([]);
    });
  },
  { stores: ['postgres'] },
);
