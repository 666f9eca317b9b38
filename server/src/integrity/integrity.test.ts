import { hash } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chainStart } from '@compliance/domain/audit-log/chain';
import { ZipFile } from 'yazl';
import { describeApi } from '../../test/describe-api';
import { makePack } from '../../test/packs';
import { acknowledge, approvedPolicy } from '../../test/policies';
import { aComplaint, anIncident, aTask, files } from '../../test/samples';
import { aClearance, aWorker } from '../../test/workers';
import { digestOf, linkAfter } from '../audit-log/log';
import { verify } from './verify';

describeApi(
  "tampering, by the database's owner",
  (t) => {
    const made = {};
    beforeEach(async () => {
      made.photo = await t.staff.upload(files.png);
      made.incident = await t.staff.create(
        '/incidents',
        anIncident({ peopleInvolved: 'Hường\u2028王', documentIds: [made.photo.id] }),
      );
      t.clock.advance({ hours: 1 });
      await t.compliance.change(`/incidents/${made.incident.id}`, { status: 'under_investigation', documentIds: [] });
      await t.compliance.create(`/incidents/${made.incident.id}/notes`, { text: 'The mat was missing.' });
      made.worker = await t.admin.create('/workers', aWorker({ credentials: [aClearance()] }));
      made.task = await t.admin.create('/tasks', aTask(t.staff));
      made.entries = await t.sql(
        'SELECT id, seq FROM audit_log JOIN log_chain USING (org_id, id) WHERE entity_id = $1 ORDER BY seq',
        [made.incident.id],
      );
    });

    async function verified(pack) {
      const [lines, file] = [[], pack && join(t.filesDir, 'pack.zip')];
      if (pack) await writeFile(file, pack);
      const store = { ...t.store, directory: { organisationIds: async () => [t.org.id] } };
      return {
        sound: await verify({ ...t.services, store }, (line) => lines.push(line), file),
        said: lines.join('\n'),
      };
    }
    const shows = (words) => ({ sound: false, said: expect.stringContaining(words) });
    const sound = { sound: true, said: expect.stringContaining('no problems found') };

    test('a complaint that is hidden from a manager is no finding', async () => {
      await t.staff.create('/complaints', aComplaint({ concernsUserIds: [t.compliance.id] }));
      expect(await verified()).toEqual(sound);
    });

    async function rebuildChain() {
      const entries = await t.sql(
        'SELECT id, salt, body FROM audit_log JOIN log_chain USING (org_id, id) WHERE org_id = $1 ORDER BY seq',
        [t.org.id],
      );
      await t.sql('DELETE FROM log_chain WHERE org_id = $1', [t.org.id]);
      let link = chainStart;
      for (const [index, entry] of entries.entries()) {
        link = linkAfter(link, digestOf(entry));
        await t.sql('INSERT INTO log_chain VALUES ($1, $2, $3, $4, $5)', [
          t.org.id,
          index + 1,
          entry.id,
          digestOf(entry),
          link,
        ]);
      }
      await t.sql('UPDATE log_heads SET seq = $2, link = $3 WHERE org_id = $1', [t.org.id, entries.length, link]);
    }

    function zipped(contents) {
      const zip = new ZipFile();
      for (const [path, content] of contents) zip.addBuffer(Buffer.from(content), path);
      zip.end();
      return zip.outputStream;
    }

    test('is not found in an honest history, or in a pack that later work has left behind', async () => {
      const pack = await makePack(t, t.auditor);
      await acknowledge(t.staff, await approvedPolicy(t.org));
      await t.staff.create('/incidents', anIncident({ reportable: true }));
      await t.admin.delete(`/workers/${made.worker.id}`).expect(200);
      await t.admin.change(`/deletion-requests/${(await t.auditor.create('/deletion-requests')).id}`, {
        status: 'completed',
      });
      expect(await verified()).toEqual(sound);
      expect(await verified(pack.bytes)).toEqual(sound);
    });

    test.each([
      [
        'an edited record',
        'incident',
        "UPDATE incidents SET description = 'Nothing', reportable = true WHERE id = $1",
        'It differs from the log in: What happened, Reportable.',
      ],
      [
        'a removed note',
        'incident',
        "UPDATE incidents SET notes = '{}' WHERE id = $1",
        'It differs from the log in: Investigation notes.',
      ],
      [
        'an edited note',
        'incident',
        `UPDATE incidents SET notes = jsonb_set(notes, '{0,text}', '"Nothing"') WHERE id = $1`,
        'It differs from the log in: Investigation notes.',
      ],
      [
        'a record marked deleted',
        'incident',
        'UPDATE incidents SET deleted_at = now() WHERE id = $1',
        'It differs from the log in: Deleted.',
      ],
      [
        'a record marked deleted at infinity',
        'incident',
        "UPDATE incidents SET deleted_at = 'infinity' WHERE id = $1",
        'It differs from the log in: Deleted.',
      ],
      [
        'a record moved to the same date BC',
        'task',
        "UPDATE tasks SET created_at = ((created_at AT TIME ZONE 'UTC')::text || '+00 BC')::timestamptz WHERE id = $1",
        'It differs from the log in: Created.',
      ],
      [
        'a backdated record',
        'task',
        "UPDATE tasks SET created_at = '2020-01-01' WHERE id = $1",
        'It differs from the log in: Created.',
      ],
      [
        'a removed record',
        'task',
        'DELETE FROM tasks WHERE id = $1',
        'It is in the log but has been removed from its register.',
      ],
      ['a record with no entry', 'task', 'DELETE FROM audit_log WHERE entity_id = $1', 'It is not in the log.'],
      [
        'an edited past version',
        'incident',
        "UPDATE incidents_past SET location = 'Elsewhere' WHERE id = $1",
        'Its past version of 7 Jan 2027, 12:00 pm differs from the log in: Location.',
      ],
      [
        'a lengthened past version',
        'incident',
        "UPDATE incidents_past SET held_until = '2028-01-01' WHERE id = $1",
        'Its past version of 7 Jan 2027, 12:00 pm differs from the log in: the time until',
      ],
      [
        'a removed past version',
        'incident',
        'DELETE FROM incidents_past WHERE id = $1',
        'Its past version of 7 Jan 2027, 12:00 pm is missing.',
      ],
      [
        'an added past version',
        'task',
        'INSERT INTO tasks_past SELECT now(), * FROM tasks WHERE id = $1',
        'Its past version of 7 Jan 2027, 1:00 pm is not in the log.',
      ],
      [
        'an edited derived row',
        'worker',
        "UPDATE counted_credentials SET expires_at = '2100-01-01' WHERE record_id = $1",
        'Its rows in counted-credentials do not follow from it.',
      ],
      [
        'a file cut off from its record',
        'incident',
        'DELETE FROM document_holders WHERE record_id = $1',
        'Its rows in document-holders do not follow from it.',
      ],
      [
        'a record hidden from search',
        'incident',
        "UPDATE incidents SET words = '' WHERE id = $1",
        'The words by which a search finds it',
      ],
    ])('shows as %s', async (_, subject, statement, problem) => {
      await t.sql(statement, [made[subject].id]);
      expect(await verified()).toEqual(shows(`${subject}s ${made[subject].id}: ${problem}`));
    });

    test.each([
      [
        'an edited entry',
        "UPDATE audit_log SET body = replace(body, 'under_investigation', 'closed') WHERE id = $1",
        'Its text is not what was sealed',
      ],
      ['a ruined entry', "UPDATE audit_log SET body = '{' WHERE id = $1", 'Its text is not what was sealed'],
      [
        'a misfiled entry',
        "UPDATE audit_log SET user_id = NULL, at = '2020-01-01' WHERE id = $1",
        'It is filed under other values than its text gives for: When, Who',
      ],
      ['a removed entry', 'DELETE FROM audit_log WHERE id = $1', 'It has been removed from the log'],
      [
        'an entry removed with its link',
        'WITH gone AS (DELETE FROM audit_log WHERE id = $1) DELETE FROM log_chain WHERE id = $1',
        'It has been removed from the chain',
      ],
    ])('shows as %s', async (_, statement, problem) => {
      const { id, seq } = made.entries[1];
      await t.sql(statement, [id]);
      expect(await verified()).toEqual({
        sound: false,
        said: expect.stringMatching(`Log entry ${seq}\\b.*: ${problem}`),
      });
    });

    test('shows as reordered entries', async () => {
      const [, first, second] = made.entries;
      for (const [id, seq] of [
        [first.id, 0],
        [second.id, first.seq],
        [first.id, second.seq],
      ]) {
        await t.sql('UPDATE log_chain SET seq = $2 WHERE id = $1', [id, seq]);
      }
      expect(await verified()).toEqual(
        shows(`Log entry ${first.seq}: Its link does not follow from the entry before it.`),
      );
    });

    test('shows as a chain cut short, and as an entry outside it', async () => {
      await t.sql('DELETE FROM log_chain WHERE (org_id, seq) = (SELECT org_id, seq FROM log_heads WHERE org_id = $1)', [
        t.org.id,
      ]);
      const result = await verified();
      expect(result).toEqual(shows('The chain ends here, which is not its recorded end'));
      expect(result).toEqual(shows(`tasks ${made.task.id}: It has a log entry that is not in the chain.`));
    });

    test('shows as a changed or missing file', async () => {
      const path = join(t.filesDir, 'documents', t.org.id, made.photo.storageKey);
      await writeFile(path, files.pdf.bytes);
      expect(await verified()).toEqual(shows(`documents ${made.photo.id}: Its file no longer matches its SHA-256.`));
      await rm(path);
      expect(await verified()).toEqual(shows(`documents ${made.photo.id}: Its file is missing from storage.`));
    });

    test('that rebuilds the whole chain shows only against an earlier pack, even a pack of other records', async () => {
      const [whole, sample] = [
        await makePack(t, t.auditor),
        await makePack(t, t.auditor, { recordIds: [made.worker.id] }),
      ];
      const { id, seq } = made.entries[1];
      await t.sql(
        'UPDATE audit_log SET user_id = $3::text::uuid, body = regexp_replace(body, $2 || $$(?="}$)$$, $3) WHERE id = $1',
        [id, t.compliance.id, t.admin.id],
      );
      await rebuildChain();

      expect(await verified()).toEqual(sound);
      const result = await verified(whole.bytes);
      expect(result).toEqual(shows(`Log entry ${seq}: History has been rewritten from this entry on`));
      expect(result).toEqual(
        shows(`Log entry ${seq}, incidents ${made.incident.id}: The pack's entry is not the one in the log.`),
      );
      expect(await verified(sample.bytes)).toEqual(shows('History has been rewritten, at or before this entry'));
    });

    test('with a pack shows, even under new manifests', async () => {
      const pack = await makePack(t, t.auditor, { modules: ['incidents'] });
      const path = 'data/csv/incidents.csv';
      const altered = new Map(pack.files).set(path, pack.text(path).replace('Injury', 'Other'));
      expect(await verified(zipped(altered))).toEqual(shows(`"${path}" has been changed.`));
      expect(await verified(zipped([...pack.files, ['data/extra.pdf', 'x']]))).toEqual(
        shows('"data/extra.pdf" has been added'),
      );

      for (const [manifest, listed] of [
        ['manifest-sha256.txt', path],
        ['tagmanifest-sha256.txt', 'manifest-sha256.txt'],
      ]) {
        altered.set(
          manifest,
          pack.text(manifest).replace(hash('sha256', pack.files.get(listed)), hash('sha256', altered.get(listed))),
        );
      }
      expect(await verified(zipped(altered))).toEqual(shows('The log has no record of a pack with these contents.'));
      await expect(verified(files.pdf.bytes)).rejects.toThrow('could not be checked as an audit pack');
    });

    test('shows in the app to admins and auditors, without disclosing a record that is hidden from them', async () => {
      for (const user of [t.compliance, t.staff]) await user.post('/integrity-checks').expect(403);
      const request = await t.staff.create('/deletion-requests');
      await t.sql("UPDATE deletion_requests SET status = 'rejected' WHERE id = $1", [request.id]);
      await t.sql("UPDATE audit_log SET salt = '' WHERE entity_id = $1", [request.id]);
      await t.sql("UPDATE incidents SET location = 'Elsewhere' WHERE id = $1", [made.incident.id]);

      const { id } = await t.auditor.create('/integrity-checks');
      await t.settle();

      const check = await t.auditor.read(`/integrity-checks/${id}`);
      expect(check).toMatchObject({ status: 'ready', progress: 100, findingCount: 3 });
      expect(check.findings).toEqual([
        { seq: expect.any(Number), problem: expect.stringContaining('not what was sealed') },
        {
          register: 'incidents',
          recordId: made.incident.id,
          title: `Incident: ${made.incident.reference} Injury`,
          problem: 'It differs from the log in: Location.',
        },
      ]);
      expect((await t.admin.read(`/integrity-checks/${id}`)).findings).toHaveLength(3);
      expect(JSON.stringify(await t.auditor.read('/integrity-checks'))).not.toContain(request.id);
      await (await t.provider()).admin.get(`/integrity-checks/${id}`).expect(404);
    });
  },
  { stores: ['postgres'] },
);
