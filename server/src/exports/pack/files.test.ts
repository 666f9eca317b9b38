import { randomBytes } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describeApi } from '../../../test/describe-api';
import { makePack } from '../../../test/packs';
import { anIncident, files } from '../../../test/samples';
import { maxPrefetchedFileBytes } from '../../documents/read-files';

const scope = { from: '2027-01-01', to: '2027-12-31', modules: ['incidents'] };

describeApi(
  "a pack's files",
  (t) => {
    async function createIncidentWithFile(file) {
      const document = await t.staff.upload(file);
      return { document, incident: await t.staff.create('/incidents', anIncident({ documentIds: [document.id] })) };
    }

    test('a file that is too large to prefetch is copied whole', async () => {
      const bytes = Buffer.concat([files.pdf.bytes, randomBytes(maxPrefetchedFileBytes)]);
      await createIncidentWithFile({ ...files.pdf, bytes });
      const pack = await makePack(t, t.admin, scope);
      expect(pack.files.get(pack.csv('file-index')[0].Path).equals(bytes)).toBe(true);
    });

    test('a file that was truncated to zero bytes is reported as altered', async () => {
      const { document } = await createIncidentWithFile(files.png);
      await writeFile(join(t.filesDir, 'documents', t.org.id, document.storageKey), '');
      expect((await makePack(t, t.admin, scope)).made.fileProblems).toMatchObject([{ fault: 'altered' }]);
    });

    test('the log names a file that the record no longer holds', async () => {
      const { incident } = await createIncidentWithFile(files.png);
      t.clock.advance({ hours: 1 });
      await t.compliance.change(`/incidents/${incident.id}`, { documentIds: [] });
      expect((await makePack(t, t.admin, scope)).csv('audit-log').at(-1).Changes).toContain('removed Photo.png');
    });

    describe('when a file is removed from storage during the export', () => {
      let exportId;
      beforeEach(async () => {
        await createIncidentWithFile(files.png);
        const fileStore = t.services.files;
        const openSpy = jest.spyOn(fileStore, 'open').mockImplementationOnce((key) => fileStore.remove(key));
        exportId = (await t.admin.create('/exports', scope)).id;
        await t.settle();
        openSpy.mockRestore();
      });

      test('the failed attempt leaves no working file', async () => {
        expect(await t.admin.read(`/exports/${exportId}`)).toMatchObject({ status: 'queued' });
        expect(await readdir(join(t.filesDir, 'incoming'))).toEqual([]);
      });

      test('the next attempt reports the file as missing', async () => {
        await t.hurry();
        await t.settle();
        expect(await t.admin.read(`/exports/${exportId}`)).toMatchObject({ fileProblems: [{ fault: 'missing' }] });
      });
    });
  },
  { stores: ['postgres'] },
);
