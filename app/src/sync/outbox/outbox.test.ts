import { testStart } from '../../../../server/test/describe-api';
import { anIncident, files, pdfOfSize } from '../../../../server/test/samples';
import { answering, describeLab } from '../../../test/simulation/describe-lab';
import { mishaps, problem } from '../../../test/simulation/network';
import { keepFile } from '../files';
import { stageOf } from './report';

const fakePdf = { ...files.pdf, fileName: 'Fake.pdf', bytes: Buffer.from('not a PDF') };

function tools(t) {
  return {
    write: (values, more) => t.lab.finish(t.lab.write(t.staff, { values: anIncident(values), ...more })),
    stages: () => t.lab.state.outbox.reports.map(stageOf),
    arrived: async () => (await t.admin.read('/incidents', { sort: 'reference' })).items,
    keptFiles: () => [...(t.lab.disk.files.get(t.staff.id)?.keys() ?? [])],
  };
}

describeLab('the queue', (t) => {
  const { write, stages, arrived, keptFiles } = tools(t);

  test('a report written offline survives a restart, goes by itself, and leaves only its reference', async () => {
    t.lab.setConnected(false);
    await write({ reportable: true }, { files: [files.png] });
    await t.lab.restart();
    expect(stages()).toEqual(['queued']);

    t.lab.setConnected(true);
    await t.lab.settle();
    const [incident] = await arrived();
    expect((await t.admin.read(`/documents/${incident.documentIds[0]}`)).uploadedAt).not.toBeNull();
    await t.lab.restart();
    expect(t.lab.state.outbox.reports).toMatchObject([
      { receipt: { reference: incident.reference, notifyTask: { title: 'Notify regulator' } } },
    ]);
    expect([t.lab.storedKeys(t.staff, 'report/'), keptFiles()]).toEqual([[], []]);
  });

  test('a report that a full device cannot store is never called queued', async () => {
    t.lab.disk.full = true;
    await expect(write()).rejects.toThrow('This device has no room to save the report.');
    await expect(write({}, { files: [files.png] })).rejects.toThrow('This device has no room to save the file.');
    expect([stages(), await arrived()]).toEqual([[], []]);
  });

  test('20 MB is kept, and one byte more is refused before anything is stored or sent', async () => {
    const keep = (size) => keepFile(t.staff.id, t.lab.app.picked(pdfOfSize(size)));
    await expect(keep(20 * 1024 * 1024 + 1)).rejects.toThrow('File too large (max 20 MB).');
    expect(keptFiles()).toEqual([]);
    await keep(20 * 1024 * 1024);
    expect(keptFiles()).toHaveLength(1);
  });

  test.each(Object.keys(mishaps))('a report outlasts a long run of "%s", and arrives once', async (name) => {
    t.lab.interfere = ({ path }) => (path === '/incidents' ? mishaps[name] : undefined);
    await write();
    await t.lab.settle({ seconds: 600 });
    expect(stages()).toEqual(['queued']);
    // Trying every second would be 600.
    expect(t.lab.requests.filter((request) => request === 'POST /incidents').length).toBeLessThan(70);

    t.lab.interfere = () => undefined;
    await t.lab.settle({ seconds: 60 });
    expect(stages()).toEqual(['sent']);
    expect(await arrived()).toHaveLength(1);
  });

  test('a server that asks for a wait is given it', async () => {
    t.lab.interfere = answering(/^POST \/incidents/, problem(503, 'Busy.', { retryAfterSeconds: 120 }));
    await write();
    t.lab.interfere = () => undefined;
    await t.lab.settle({ seconds: 119 });
    expect(stages()).toEqual(['queued']);
    await t.lab.settle({ seconds: 1 });
    expect(stages()).toEqual(['sent']);
  });

  test('a refused report stays with its reason, holds back no other, and only it can be edited', async () => {
    t.lab.setConnected(false);
    const [bad, good] = [await write({ location: '' }, { files: [files.png] }), await write()];
    await expect(write({}, { clientId: good })).rejects.toThrow('This report has already been sent.');
    t.lab.setConnected(true);
    await t.lab.settle({ seconds: 3600 });
    await t.lab.restart();
    expect(stages()).toEqual(['refused', 'sent']);
    expect(t.lab.state.outbox.reports[0].refusal.message).toBe('Location is required.');

    await write({ location: 'The van' }, { clientId: bad });
    expect((await arrived())[1]).toMatchObject({ location: 'The van', reportedAt: testStart, documentIds: [] });
    expect(keptFiles()).toEqual([]);
  });

  test('a report on which the server keeps failing holds back no other', async () => {
    t.lab.interfere = answering(/Cursed/, problem(500));
    await write({ location: 'Cursed' });
    await write();
    expect(stages()).toEqual(['queued', 'sent']);
  });

  test('a refused file holds back neither its report nor other files, and goes only when its author says', async () => {
    const clientId = await write({}, { files: [fakePdf, files.png] });
    await write();
    await t.lab.settle({ seconds: 3600 });
    const [fake, photo] = t.lab.state.outbox.reports[0].files;
    expect(stages()).toEqual(['uploading', 'sent']);
    expect([fake.failure.message, photo.confirmed]).toEqual(['Files must be PDF, JPEG, PNG or DOCX.', true]);

    const uploads = () => t.lab.requests.filter((request) => request.startsWith('PUT')).length;
    expect(uploads()).toBe(2);
    await t.lab.finish(t.lab.app.outbox.retryUpload(t.staff.id, clientId, fake.clientId));
    expect(uploads()).toBe(3);
    await t.lab.finish(t.lab.app.outbox.dropFile(t.staff.id, clientId, fake.clientId));
    expect([stages(), keptFiles()]).toEqual([['sent', 'sent'], []]);
  });

  test('an upload that hangs holds back no later report', async () => {
    t.lab.interfere = answering(/^PUT/, 'silence');
    await write({}, { files: [files.png] });
    await write();
    expect(stages()).toEqual(['uploading', 'sent']);
  });

  test('a file whose reply was lost is not sent a second time', async () => {
    t.lab.interfere = ({ method }) => (method === 'PUT' ? mishaps['lost reply'] : undefined);
    await write({}, { files: [files.png] });
    await t.lab.settle({ seconds: 5 });
    expect(stages()).toEqual(['sent']);
    expect(t.lab.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
  });

  test('a report goes without a file that cannot be announced, which joins it later, once', async () => {
    t.lab.interfere = answering(/^POST \/documents/, problem(500));
    await write({}, { files: [files.png] });
    expect(await arrived()).toMatchObject([{ documentIds: [] }]);

    t.lab.interfere = ({ path }) => (path.endsWith('/follow-ups') ? mishaps['lost reply'] : undefined);
    await t.lab.settle({ seconds: 60 });
    t.lab.interfere = () => undefined;
    await t.lab.settle({ seconds: 60 });
    expect(stages()).toEqual(['sent']);
    expect((await arrived())[0].followUps).toMatchObject([{ userId: t.staff.id, documentIds: [expect.any(String)] }]);
  });

  test('an app too old for its server says so, and keeps its queue', async () => {
    t.lab.interfere = answering(/./, problem(426));
    await write({}, { files: [files.png] });
    await t.lab.settle({ seconds: 600 });
    expect(t.lab.state).toMatchObject({ connection: { tooOld: true }, session: { status: 'signedIn' } });
    expect(stages()).toEqual(['queued']);

    t.lab.interfere = () => undefined;
    await t.lab.restart();
    expect(stages()).toEqual(['sent']);
  });

  test("reports wait for their author through an ended sign-in and another's turn", async () => {
    await t.lab.endSignInsOf(t.staff);
    await write();
    await write();
    expect(t.lab.state.session).toMatchObject({ status: 'signedOut', ended: true });
    expect(t.lab.state.outbox).toMatchObject({ reports: [], authors: [{ name: t.staff.name, waiting: 2 }] });

    await t.lab.finish(t.lab.signIn(t.compliance), { seconds: 600 });
    expect([stages(), await arrived()]).toEqual([[], []]);
    await t.lab.finish(t.lab.signIn(t.staff));
    expect(await arrived()).toMatchObject([{ reporterId: t.staff.id }, { reporterId: t.staff.id }]);
  });

  test('a discarded report is never sent, and leaves nothing behind', async () => {
    t.lab.setConnected(false);
    await t.lab.finish(t.lab.app.outbox.discard(t.staff.id, await write({}, { files: [files.png] })));
    t.lab.setConnected(true);
    await t.lab.restart();
    expect([stages(), keptFiles(), await arrived()]).toEqual([[], [], []]);
  });

  test('a draft is not offered again when the app died between queueing it and clearing it', async () => {
    t.lab.setConnected(false);
    await t.lab.finish(t.lab.app.shelf.write(t.staff.id, 'draft/incidents', { clientId: 'sent' }));
    await t.lab.finish(t.lab.app.shelf.write(t.staff.id, 'draft/signed-out/complaints', { clientId: 'unsent' }));
    await write({}, { clientId: 'sent' });
    await t.lab.restart();
    expect(t.lab.storedKeys(t.staff, 'draft/')).toEqual(['draft/complaints']);
  });

  test('a stray file is cleared after a day, but never one that a draft or a report of any version names', async () => {
    const keep = () => t.lab.app.picked(files.png).keep(t.staff.id);
    const [stray, drafted, fromLaterRelease] = [await keep(), await keep(), await keep()];
    await t.lab.finish(t.lab.app.shelf.write(t.staff.id, 'draft/incidents', { files: [{ keptId: drafted }] }));
    t.lab.disk.texts.get(t.staff.id).set('report/later', JSON.stringify({ version: 2, value: [fromLaterRelease] }));
    await t.lab.restart();
    expect(keptFiles()).toContain(stray);
    t.clock.advance({ days: 1 });
    await t.lab.restart();
    expect(keptFiles()).toEqual([drafted, fromLaterRelease]);
    expect(t.lab.storedKeys(t.staff, 'report/')).toEqual(['report/later']);
  });

  test('a damaged report is left alone, is reported, and holds back no other', async () => {
    t.lab.disk.texts.get(t.staff.id).set('report/damaged', '{"version":1,"val');
    await write();
    expect([stages(), t.lab.storedKeys(t.staff, 'report/')]).toEqual([['sent'], ['report/damaged']]);
    expect(t.lab.crashes.splice(0)).not.toEqual([]);
  });
});

describe.each([-400, 400])('a clock that is %i days out', (days) => {
  describeLab(
    'the queue',
    (t) => {
      const { write, arrived } = tools(t);

      test('still dates a report from when Send was pressed', async () => {
        t.lab.setConnected(false);
        await write();
        t.clock.advance({ hours: 5 });
        t.lab.setConnected(true);
        await t.lab.settle();
        expect(await arrived()).toMatchObject([{ reportedAt: testStart, awareAt: testStart }]);
      });
    },
    { clockErrorMs: days * 86_400_000 },
  );
});
