import { hash } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { auditExports } from '@compliance/domain/exports/export';
import { modules } from '@compliance/domain/modules';
import { describeApi } from '../../test/describe-api';
import { download, makePack, openPack } from '../../test/packs';
import { textOf } from '../../test/pdf';
import { anIncident, aTask, files } from '../../test/samples';
import { digestOf, linkAfter } from '../audit-log/log';

const year = { from: '2027-01-01', to: '2027-12-31' };
const linesOf = (text) => text.trimEnd().split('\n');

describeApi('an audit export', (t) => {
  test('acceptance check 12: the bundle contains the records and their log entries, with a file index', async () => {
    const photo = await t.staff.upload({ ...files.png, fileName: 'Nguyễn Đức: kitchen floor.png' });
    const incident = await t.staff.create('/incidents', anIncident({ documentIds: [photo.id] }));
    const other = await t.staff.create('/incidents', anIncident({ type: 'Illness', documentIds: [photo.id] }));
    t.clock.advance({ hours: 1 });
    await t.compliance.change(`/incidents/${incident.id}`, { status: 'under_investigation' });
    await t.compliance.create(`/incidents/${incident.id}/notes`, { text: 'The mat was missing.' });

    const pack = await makePack(t, t.admin, { modules: ['incidents'] });

    expect(pack.csv('incidents').find((row) => row['Record ID'] === incident.id)).toMatchObject({
      Reference: incident.reference,
      Status: 'Under investigation',
      'Date and time': '2027-01-06 09:30:00+11:00',
      'Reported by': t.staff.name,
      'Reported by ID': t.staff.id,
    });
    expect(pack.csv('incidents-notes')).toMatchObject([
      { Note: 'The mat was missing.', Author: t.compliance.name, 'Record ID': incident.id },
    ]);
    expect(pack.csv('audit-log').filter((row) => row['Record ID'] === incident.id)).toMatchObject([
      { Action: 'Created', Who: t.staff.name, When: '2027-01-07 12:00:00+11:00' },
      { Action: 'Status changed', Who: t.compliance.name, Changes: 'Status Reported → Under investigation' },
      { Action: 'Changed', Changes: expect.stringContaining('The mat was missing.') },
    ]);
    const path = 'data/files/0001-nguyen-duc-kitchen-floor.png';
    expect(pack.csv('file-index')).toMatchObject([
      {
        Path: path,
        'Original name': photo.fileName,
        'Used by': `${incident.reference} Injury; ${other.reference} Illness`,
        'Uploaded by': t.staff.name,
        'Size in bytes': String(files.png.bytes.length),
        'SHA-256': hash('sha256', files.png.bytes),
      },
    ]);
    expect(pack.files.get(path)).toEqual(files.png.bytes);
    expect(await textOf(pack.files.get('data/report.pdf'))).toContain('The mat was missing.');
    expect(pack.files.has('data/csv/complaints.csv')).toBe(false);
  });

  test('can be checked by itself: every file, link and log entry', async () => {
    const script = '<script>alert(1)</script>';
    const photo = await t.staff.upload({ ...files.png, fileName: '../../CON.exe' });
    await t.staff.create(
      '/incidents',
      anIncident({ type: script, description: '=1+1', reportable: true, documentIds: [photo.id] }),
    );
    const pack = await makePack(t, t.auditor);

    const listed = linesOf(pack.text('manifest-sha256.txt') + pack.text('tagmanifest-sha256.txt'));
    const hashed = [...pack.files].map(([path, bytes]) => `${hash('sha256', bytes)}  ${path}`);
    expect(hashed.sort()).toEqual([...listed, `${pack.made.contentsFingerprint}  tagmanifest-sha256.txt`].sort());
    expect(pack.made).toMatchObject({
      progress: 100,
      fingerprint: hash('sha256', pack.bytes),
      sizeBytes: pack.bytes.length,
    });

    const { chainAfter, chainHead } = JSON.parse(pack.text('data/proof/pack.json'));
    const chain = linesOf(pack.text('data/proof/chain.txt')).map((line) => line.split(' '));
    expect(chain.reduce((link, [, digest]) => linkAfter(link, digest), chainAfter.link)).toBe(chainHead.link);
    const entries = linesOf(pack.text('data/proof/entries.jsonl')).map((line) => JSON.parse(line));
    expect(entries).toHaveLength(pack.csv('audit-log').length);
    for (const { seq, salt, entry } of entries)
      expect(digestOf({ salt, body: entry })).toBe(chain[seq - chainAfter.seq - 1][1]);

    for (const { name } of modules) expect(pack.text('index.html')).toContain(`data/csv/${name}.csv`);
    for (const page of [...pack.files.keys()].filter((path) => path.endsWith('.html'))) {
      expect(pack.text(page)).not.toContain('<script');
      for (const [, path, anchor] of pack.text(page).matchAll(/href="([^"#]*)#?([^"]*)"/g)) {
        expect(pack.text(path ? posix.join(page, '..', path) : page)).toContain(anchor && `id="${anchor}"`);
      }
    }
    expect(pack.csv('file-index')[0].Path).toBe('data/files/0001-con-exe.png');
    expect(pack.csv('incidents')[0]).toMatchObject({ Type: script, 'What happened': "'=1+1" });
  });

  test('names each file that is missing, altered or awaited, in the pack and in the app', async () => {
    const [gone, changed] = [
      await t.staff.upload({ ...files.pdf, fileName: 'Gone.pdf' }),
      await t.staff.upload(files.png),
    ];
    const awaited = await t.staff.create('/documents', {
      fileName: 'Late.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 9,
    });
    await t.staff.create('/incidents', anIncident({ documentIds: [gone.id, changed.id, awaited.id] }));
    const stored = ({ storageKey }) => join(t.filesDir, 'documents', t.org.id, storageKey);
    await Promise.all([rm(stored(gone)), writeFile(stored(changed), 'something else')]);

    const pack = await makePack(t, t.admin, { modules: ['incidents'] });

    expect(pack.made.fileProblems.map(({ fileName, fault }) => `${fileName} ${fault}`)).toEqual([
      'Gone.pdf missing',
      'Photo.png altered',
      'Late.pdf awaited',
    ]);
    expect(pack.csv('file-index').map((row) => row.Problem)).toEqual([
      'Missing from storage',
      'No longer matches its SHA-256',
      'Not yet received',
    ]);
    expect(pack.text('index.html')).toContain('Gone.pdf');
    expect(await textOf(pack.files.get('data/report.pdf'))).toContain('Gone.pdf Missing from storage');
  });

  test('is for admins and auditors, is downloaded only by its maker, and is recorded', async () => {
    for (const user of [t.compliance, t.staff]) await user.post('/exports', year).expect(403);
    const { made } = await makePack(t, t.auditor, { modules: ['tasks'] });

    const { items } = await t.admin.read('/exports');
    expect(items).toMatchObject([
      { id: made.id, userId: t.auditor.id, modules: ['tasks'], fingerprint: made.fingerprint },
    ]);
    expect(await t.admin.read(`/exports/${made.id}`)).toEqual(items[0]);
    expect(items[0]).not.toHaveProperty('recordCount');
    await t.admin.get(`/exports/${made.id}/url`).expect(404);
    await t.admin.get(`/downloads/exports/${made.id}`).expect(403);
    await (await t.provider()).admin.get(`/exports/${made.id}`).expect(404);
    expect((await t.admin.read('/audit-log', { entityId: made.id })).items).toMatchObject([
      { action: 'download', userId: t.auditor.id },
      { action: 'export', userId: t.auditor.id, particulars: { fingerprint: made.fingerprint } },
    ]);

    await t.admin.change(`/users/${t.auditor.id}`, { role: 'staff' });
    await t.anonymous.get(made.url).expect(403);
  });

  test('refuses a scope that makes no sense, and says why', async () => {
    const foreign = await t.provider();
    const theirs = await foreign.admin.create('/tasks', aTask(foreign.admin));
    for (const [scope, detail] of [
      [{ to: '2026-12-31' }, 'To cannot be before From.'],
      [{ from: '31/01/2027' }, 'From must be a real date.'],
      [{ modules: [] }, 'Choose at least one module.'],
      [{ modules: ['users'] }, 'Module must be one of'],
      [{ standardIds: ['9.9'] }, '"9.9" is not the id of a Practice Standard.'],
      [{ recordIds: [theirs.id] }, 'A chosen record was not found in your organisation.'],
    ]) {
      expect((await t.admin.post('/exports', { ...year, ...scope }).expect(400)).body.detail).toContain(detail);
    }
  });

  test('is removed after seven days, and its fingerprint is kept', async () => {
    const { made } = await makePack(t, t.admin, { modules: ['tasks'] });
    const kept = () => readdir(join(t.filesDir, 'exports', t.org.id));
    t.clock.advance({ days: 6, hours: 23 });
    await t.runJob('remove-expired-exports');
    expect(await kept()).toEqual([made.id]);
    t.clock.advance({ hours: 1 });
    await t.admin.get(`/exports/${made.id}/url`).expect(410);
    await t.runJob('remove-expired-exports');
    expect(await kept()).toEqual([]);
    expect(await t.admin.read(`/exports/${made.id}`)).toMatchObject({
      status: 'expired',
      fingerprint: made.fingerprint,
    });
  });

  test('is begun afresh when its server falls silent, and fails after three attempts', async () => {
    const task = await t.admin.create('/tasks', aTask(t.admin));
    const { made } = await makePack(t, t.admin, { modules: ['tasks'] });
    const afterSilence = async (attempts, seconds) => {
      await t.store.transaction(t.org.id, async (tx) => {
        const [row] = await tx.find(auditExports);
        await tx.put(auditExports, [{ ...row, status: 'running', progress: 40, attempts, aliveAt: t.clock.now() }]);
      });
      t.clock.advance({ seconds });
      await t.runJob('revive-exports');
      return t.admin.read(`/exports/${made.id}`);
    };
    expect(await afterSilence(1, 30)).toMatchObject({ status: 'running', progress: 40 });
    const again = await openPack(await download((await afterSilence(1, 61)).url));
    expect(again.csv('tasks')).toMatchObject([{ Title: task.title }]);
    expect(await afterSilence(3, 61)).toMatchObject({ status: 'failed' });
  });

  test('the search for stalled exports opens no transaction while there are none', async () => {
    const transaction = jest.spyOn(t.services.store, 'transaction');
    await t.runJob('revive-exports');
    const transactionCount = transaction.mock.calls.length;
    transaction.mockRestore();
    expect(transactionCount).toBe(0);
  });

  test.each([
    ['a draft', true],
    ['the ZIP', false],
  ])(
    'leaves nothing behind when the disk fills under %s, and succeeds once there is room',
    async (_name, failDrafts) => {
      const { receive } = t.services.files;
      t.services.files.receive = (bytes, { isTemporary = false }) =>
        receive(
          (async function* () {
            for await (const chunk of bytes) {
              if (isTemporary === failDrafts) throw Object.assign(new Error('full'), { code: 'ENOSPC' });
              yield chunk;
            }
          })(),
        );
      const { id } = await t.admin.create('/exports', { ...year, modules: ['tasks'] });
      await t.settle();
      t.services.files.receive = receive;
      expect(await t.admin.read(`/exports/${id}`)).toMatchObject({ status: 'queued' });
      expect(await readdir(join(t.filesDir, 'incoming'))).toEqual([]);
      await t.hurry();
      await t.settle();
      expect(await t.admin.read(`/exports/${id}`)).toMatchObject({ status: 'ready' });
    },
  );

  test('waits its turn when others are being built', async () => {
    await Promise.all([1, 2, 3, 4].map(() => t.admin.create('/exports', { ...year, modules: ['tasks'] })));
    await t.settle();
    expect((await t.admin.read('/exports', { status: 'ready' })).items).toHaveLength(4);
  });
});
