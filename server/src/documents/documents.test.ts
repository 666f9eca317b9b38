import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { describeApi } from '../../test/describe-api';
import { anIncident, files, pdfOfSize } from '../../test/samples';

const limit = 20 * 1024 * 1024;
const docxType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

function zipOf(name, text) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from(text), name);
  zip.end();
  return buffer(zip.outputStream);
}

describeApi('documents', (t) => {
  const announce = ({ bytes, ...file } = files.pdf) =>
    t.staff.create('/documents', { ...file, sizeBytes: bytes.length });

  test('acceptance check 11: a 25 MB PDF gets the size error and is not uploaded', async () => {
    const { bytes, ...file } = pdfOfSize(25 * 1024 * 1024);
    const refused = await t.staff.post('/documents', { ...file, sizeBytes: bytes.length }).expect(400);
    expect(refused.body.detail).toBe('File too large (max 20 MB).');
    expect((await t.staff.read('/documents')).items).toEqual([]);
  });

  test('takes 20 MB, and refuses one byte more while it streams', async () => {
    expect(await t.staff.upload(pdfOfSize(limit))).toMatchObject({ sizeBytes: limit });

    const document = await announce(pdfOfSize(limit));
    const reply = await fetch(`${t.url}/files/${document.storageKey}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${t.staff.token()}`, 'content-type': 'application/pdf' },
      body: new Blob([pdfOfSize(limit + 1).bytes]).stream(),
      duplex: 'half',
    });
    expect(await reply.json()).toMatchObject({ status: 413, detail: 'File too large (max 20 MB).' });
    expect(await t.staff.read(`/documents/${document.id}`)).toMatchObject({ uploadedAt: null });
    expect(await readdir(`${t.filesDir}/incoming`)).toEqual([]);
  });

  test('reads the type from the content', async () => {
    expect(await t.staff.upload({ ...files.pdf, bytes: files.png.bytes })).toMatchObject({ mimeType: 'image/png' });
    const word = await zipOf('[Content_Types].xml', `<Types><Override ContentType="${docxType}.main+xml"/></Types>`);
    expect(await t.staff.upload({ fileName: 'a.docx', mimeType: docxType, bytes: word })).toMatchObject({
      mimeType: docxType,
    });

    for (const bytes of [Buffer.from('<html><script>1</script></html>'), await zipOf('a.txt', 'plain')]) {
      const refused = await t.staff.sendBytes(await announce({ ...files.pdf, bytes }), bytes).expect(415);
      expect(refused.body.detail).toBe('Files must be PDF, JPEG, PNG or DOCX.');
    }
  });

  test('takes the bytes once, from the one who announced them, however late', async () => {
    const document = await announce();
    await t.staff.create('/incidents', anIncident({ documentIds: [document.id] }));
    await t.admin.get(`/documents/${document.id}/url`).expect(409);
    t.clock.advance({ days: 400 });

    await t.admin.sendBytes(document, files.pdf.bytes).expect(404);
    await t.staff.sendBytes(document, pdfOfSize(99).bytes).expect(400);
    const first = await t.staff.sendBytes(document, files.pdf.bytes).expect(200);
    expect(first.body.sha256).toBe(createHash('sha256').update(files.pdf.bytes).digest('hex'));
    await t.staff.sendBytes(document, files.pdf.bytes).expect(200, first.body);
    await t.staff.sendBytes(document, Buffer.from('%PDF-1.7\n%%EOF\n')).expect(409);
  });

  test('a signed address gives the bytes and the name, for five minutes, and no other file', async () => {
    const document = await t.staff.upload({ ...files.png, fileName: 'Ảnh "照片".png' });
    const other = await t.staff.upload();
    const { url } = await t.staff.read(`/documents/${document.id}/url`);

    const reply = await t.anonymous.get(url).expect(200).expect('content-type', 'image/png');
    expect(files.png.bytes.equals(reply.body)).toBe(true);
    expect(reply.headers['content-disposition']).toContain(encodeURIComponent('Ảnh "照片".png'));
    await t.anonymous.get(url.replace(document.storageKey, other.storageKey)).expect(403);
    await t.anonymous.get(`/files/${document.storageKey}?signature=${t.staff.token()}`).expect(403);
    t.clock.advance({ minutes: 5 });
    await t.anonymous.get(url).expect(403);

    const downloads = { action: 'download' };
    await t.staff.create('/incidents', anIncident({ documentIds: [document.id] }));
    expect((await t.admin.read('/audit-log', downloads)).items).toMatchObject([
      { userId: t.staff.id, entityId: document.id },
    ]);
    expect((await t.compliance.read('/audit-log', downloads)).items).toEqual([]);
  });

  test("is its uploader's alone until a record holds it, and then follows the record", async () => {
    const colleague = await t.org.addUser('staff');
    const { id } = await t.staff.upload();
    await t.admin.get(`/documents/${id}`).expect(404);
    await colleague.post('/incidents', anIncident({ documentIds: [id] })).expect(400);

    const incident = await t.staff.create('/incidents', anIncident({ documentIds: [id] }));
    await t.auditor.get(`/documents/${id}/url`).expect(200);
    await t.staff.get(`/documents/${id}/url`).expect(200);
    await colleague.get(`/documents/${id}/url`).expect(404);

    await t.admin.change(`/incidents/${incident.id}`, { documentIds: [] });
    await t.auditor.get(`/documents/${id}/url`).expect(200);
    await t.staff.get(`/documents/${id}/url`).expect(404);
  });
});
