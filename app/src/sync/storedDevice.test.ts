import { files } from '../../../server/test/samples';
import sample from '../../test/fixtures/device-v1.json';
import { describeLab } from '../../test/simulation/describe-lab';
import { stageOf } from './outbox/report';

// The sample is what the first release left on a device. Every later release must open it, so it is never edited.

describeLab('a device last used with the first release', (t) => {
  /** Gives the server the one report that had already arrived, and the device the ids that this server chose. */
  async function restoreSample() {
    const author = sample.texts.device['last-user'].value;
    const { clientId, values, receipt, files: awaited } = sample.texts[author]['report/rUploading'].value;
    const { fileName, mimeType, sizeBytes, clientId: fileId } = awaited[0];
    const document = await t.staff.create('/documents', { fileName, mimeType, sizeBytes, clientId: fileId });
    const incident = await t.staff.create('/incidents', { ...values, clientId, documentIds: [document.id] });
    const stored = JSON.parse(
      JSON.stringify(sample)
        .replaceAll(author, t.staff.id)
        .replaceAll(receipt.id, incident.id)
        .replaceAll(receipt.documentIds[0], document.id),
    );
    const decoders = { texts: JSON.stringify, files: (text) => Buffer.from(text, 'base64') };
    for (const [kind, decode] of Object.entries(decoders)) {
      for (const [owner, held] of Object.entries(stored[kind])) {
        t.lab.disk[kind].set(owner, new Map(Object.entries(held).map(([key, value]) => [key, decode(value)])));
      }
    }
  }

  test('opens whole with no network, and sends its queue once its author signs in', async () => {
    t.lab.kill();
    await restoreSample();
    t.lab.setConnected(false);
    await t.lab.restart();
    expect(t.lab.state.outbox.reports.map(stageOf)).toEqual(['uploading', 'refused', 'queued', 'queued']);
    expect(t.lab.state.saved.sections.tasks[0].body.items).toMatchObject([{ title: 'Test the smoke alarms' }]);

    t.clock.advance({ days: 90 });
    t.lab.setConnected(true);
    await t.lab.settle();
    expect(t.lab.state.outbox).toMatchObject({ reports: [], authors: [{ waiting: 4 }] });
    await t.lab.finish(t.lab.signIn(t.staff));

    const all = async (path, query) => (await t.admin.read(path, query)).items;
    expect(await all('/incidents', { sort: 'reference' })).toMatchObject([
      { clientId: 'rUploading', followUps: [] },
      { description: 'Nguyễn fell on the back steps. 跌倒', reportedAt: '2027-01-07T01:02:00.000Z', reportable: true },
    ]);
    expect(await all('/complaints')).toMatchObject([{ clientId: 'rComplaint', reporterId: t.staff.id }]);
    expect(await all('/documents', { sort: 'fileName' })).toMatchObject([
      { fileName: 'Bậc thang.png', sizeBytes: files.png.bytes.length, uploadedAt: t.clock.now() },
      { fileName: 'Evidence.pdf', uploadedAt: t.clock.now() },
    ]);
    expect(t.lab.storedKeys(t.staff, 'report/')).toEqual(['report/rRefused']);
    const draft = await t.lab.finish(t.lab.app.shelf.read(t.staff.id, 'draft/incidents'));
    expect(draft.values.description).toBe('Half written');
    expect([...t.lab.disk.files.get(t.staff.id).keys()]).toEqual([draft.files[0].keptId]);
  });
});
