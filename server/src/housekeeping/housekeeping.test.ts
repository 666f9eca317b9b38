import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describeApi } from '../../test/describe-api';
import { anIncident, files } from '../../test/samples';
import { asSystem } from '../context';
import { examine } from '../integrity/examine';
import { mail, queueMail } from '../mail/mail';

const queuedPhoto = { ...files.png, clientId: 'queued-photo' };

describeApi(
  'housekeeping',
  (t) => {
    async function runAfterDays(days) {
      t.clock.advance({ days });
      await t.runJob('housekeeping');
    }

    async function runPastGracePeriod() {
      await runAfterDays(181);
      await runAfterDays(8);
    }

    const isStored = ({ storageKey }) => existsSync(join(t.filesDir, 'documents', t.org.id, storageKey));

    test('keeps an unused upload for 180 days', async () => {
      const document = await t.staff.upload();
      await runAfterDays(179);
      await t.staff.post('/incidents', anIncident({ documentIds: [document.id] })).expect(201);
    });

    test('removes the file of an upload that no record references', async () => {
      const document = await t.staff.upload();
      await runPastGracePeriod();
      expect(isStored(document)).toBe(false);
    });

    test('leaves no integrity finding after removing an upload', async () => {
      await t.staff.upload();
      await runPastGracePeriod();
      expect((await examine(t.services, t.org.id)).findings).toEqual([]);
    });

    test('keeps a file that only a past version references', async () => {
      const document = await t.compliance.upload();
      const incident = await t.compliance.create('/incidents', anIncident({ documentIds: [document.id] }));
      await t.compliance.change(`/incidents/${incident.id}`, { documentIds: [] });
      await runPastGracePeriod();
      expect(isStored(document)).toBe(true);
    });

    test('keeps an announced document whose bytes are still on a phone', async () => {
      const { bytes, ...announcement } = queuedPhoto;
      const document = await t.staff.create('/documents', { ...announcement, sizeBytes: bytes.length });
      await runPastGracePeriod();
      await t.staff.create('/incidents', anIncident({ documentIds: [document.id] }));
      await t.staff.sendBytes(document, bytes).expect(200);
      expect(isStored(document)).toBe(true);
    });

    test('accepts a removed upload again from a queued report', async () => {
      await t.staff.upload(queuedPhoto);
      await runPastGracePeriod();
      const document = await t.staff.upload(queuedPhoto);
      await t.staff.create('/incidents', anIncident({ documentIds: [document.id] }));
      expect(isStored(document)).toBe(true);
    });

    test.each([
      { ageDays: 89, expectedCount: 1 },
      { ageDays: 91, expectedCount: 0 },
    ])('leaves $expectedCount mail rows after $ageDays days', async ({ ageDays, expectedCount }) => {
      const letter = { userId: t.staff.id, subject: 'Subject', text: 'Text', path: '/' };
      await asSystem(t.services, t.org.id, (work) => queueMail(work, letter));
      await t.settle();
      await runAfterDays(ageDays);
      expect(await t.store.transaction(t.org.id, (tx) => tx.count(mail))).toBe(expectedCount);
    });

    test.each([
      { path: 'incoming/recent', ageDays: 0.9, isKept: true },
      { path: 'incoming/old', ageDays: 1.1, isKept: false },
      { path: 'exports/organisation/recent', ageDays: 1.1, isKept: true },
      { path: 'exports/organisation/old', ageDays: 60, isKept: false },
      { path: 'imports/organisation/old', ageDays: 31, isKept: false },
    ])('$path, left $ageDays days ago by a killed server, is kept: $isKept', async ({ path, ageDays, isKept }) => {
      const fullPath = join(t.filesDir, path);
      await mkdir(dirname(fullPath), { recursive: true });
      await writeFile(fullPath, 'partial');
      await utimes(fullPath, 0, new Date(t.clock.now()));
      await runAfterDays(ageDays);
      expect(existsSync(fullPath)).toBe(isKept);
    });
  },
  { stores: ['postgres'] },
);
