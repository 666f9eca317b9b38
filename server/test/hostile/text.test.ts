import { publicComplaintInput } from '@compliance/domain/complaints/inputs';
import { modules } from '@compliance/domain/modules';
import { parse as parseContentDisposition } from 'content-disposition';
import { parse as parseCsv } from 'csv-parse/sync';
import escapeHtml from 'escape-html';
import { download, makePack } from '../packs';
import { textOf } from '../pdf';
import { anIncident } from '../samples';
import { startTestServer } from '../server';
import { fillEveryTextField, hostileText, listMarkedRecords, marker } from './fill-text';
import { runScheduledJobs } from './fuzz';

const moduleNames = modules.map(({ name }) => name);
const markerPattern = new RegExp(marker, 'i');

let server;
let org;
let document;
let pack;

beforeAll(async () => {
  server = await startTestServer({ smtp: true });
  org = await server.provider();
  document = await fillEveryTextField(server, org);
  pack = await makePack(server, org.admin);
  // Long enough for every escalation, reminder and digest to be sent.
  for (const days of [1, 6, 60]) {
    server.clock.advance({ days });
    await runScheduledJobs(server);
  }
}, 240_000);

afterAll(() => server.close());

const listPackPaths = (extension) => [...pack.files.keys()].filter((path) => path.endsWith(extension));

const downloadAsAdmin = async (path) => download((await org.admin.read(`${path}/url`)).url);

/** csv-parse throws if a row's length differs from the header's. */
const parseCells = (bytes) => parseCsv(bytes, { bom: true }).flat();

const findFormulas = (cells) => cells.filter((cell) => /^\s*[=+@]|^\s*-\D/.test(cell));

const hasUnescapedText = (html) => html.includes('<img') || html.includes(`"${marker}`);

const removeWhitespace = (text) => text.replace(/\s/g, '');

describe('hostile text stays text', () => {
  test.each(moduleNames)('in the CSV of %s', async (name) => {
    const cells = parseCells(await downloadAsAdmin(`/${name}.csv`));
    expect(cells).toContain(`'${hostileText}`);
    expect(findFormulas(cells)).toEqual([]);
  });

  test.each(moduleNames)('in the PDF of a record in %s', async (name) => {
    const [{ id }] = await listMarkedRecords(org.admin, name);
    const text = await textOf(await downloadAsAdmin(`/${name}/${id}/pdf`));
    expect(removeWhitespace(text)).toContain(removeWhitespace(hostileText));
  });

  test("in the pack's CSVs", () => {
    const cells = listPackPaths('.csv').flatMap((path) => parseCells(pack.files.get(path)));
    expect(cells).toContain(`'${hostileText}`);
    expect(findFormulas(cells)).toEqual([]);
  });

  test("in the pack's index and pages", () => {
    expect(pack.text('index.html')).toContain(escapeHtml(hostileText));
    expect(listPackPaths('.html').filter((path) => hasUnescapedText(pack.text(path)))).toEqual([]);
  });

  test("in the pack's report", async () => {
    const text = await textOf(pack.files.get('data/report.pdf'));
    expect(removeWhitespace(text)).toContain(removeWhitespace(hostileText));
  });

  test("in the pack's line-based files", () => {
    const paths = [...listPackPaths('.txt'), ...listPackPaths('.jsonl')];
    expect(paths.filter((path) => /^X-Injected/m.test(pack.text(path)))).toEqual([]);
  });

  test("in the pack's paths", () => {
    expect([...pack.files.keys()].filter((path) => !/^([\w-]+\/)*[\w-]+\.\w+$/.test(path))).toEqual([]);
  });

  test("in a document's headers", async () => {
    const { headers } = await fetch((await org.admin.read(`/documents/${document.id}/url`)).url);
    expect(headers.has('x-injected')).toBe(false);
    const { filename } = parseContentDisposition(headers.get('content-disposition')).parameters;
    expect(filename).toBe(document.fileName.replaceAll('/', '_'));
  });

  test('in the public complaint page, and in a form that it returns', async () => {
    await org.admin.change('/organisation', { complaintPageEnabled: true });
    const { url } = await org.admin.read('/complaint-page');
    const form = Object.fromEntries(
      ['formId', ...Object.keys(publicComplaintInput.fields)].map((name) => [name, hostileText]),
    );
    const { text } = await server.anonymous
      .post(url)
      .type('form')
      .send({ ...form, summary: '' })
      .expect(400);
    expect(text).toContain(escapeHtml(`"${marker}"`));
    expect(hasUnescapedText(text)).toBe(false);
  });

  test('in mail', () => {
    expect(server.mail.messages.filter(({ text }) => /^X-Injected/m.test(text))).toEqual([]);
  });
});

describe('a marker in every field', () => {
  test("is in no mail, apart from the organisation's name in its signature", () => {
    const contents = server.mail.messages.map(({ subject, text }) => subject + text.replace(/^Sent by .*\s*$/m, ''));
    expect(contents.length).toBeGreaterThan(20);
    expect(contents.filter((content) => markerPattern.test(content))).toEqual([]);
  });

  test('is in no log line after refusals that quote it', async () => {
    await org.admin.get(`/${marker}`).expect(404);
    await org.admin.get(`/risks/${marker}`).expect(404);
    await org.admin.get(`/risks?${marker}=${marker}`).set('user-agent', marker).expect(400);
    await org.admin.post('/risks').type('json').send(`{${marker}`).expect(400);
    await server.anonymous.post('/auth/sign-in', { email: `${marker}@example.org`, password: marker }).expect(401);
    expect(server.log.filter((line) => markerPattern.test(line))).toEqual([]);
  });

  test('is in no log line or response after a database error that quotes it', async () => {
    await server.sql('ALTER TABLE incidents ADD CONSTRAINT quotes_input CHECK (description::integer > 0) NOT VALID');
    const description = `${marker}\n    at ${marker} (file.js:1:1)`;
    const response = await org.staff.post('/incidents', anIncident({ description }));
    await server.sql('ALTER TABLE incidents DROP CONSTRAINT quotes_input');
    expect(response.status).toBe(500);
    expect([response.text, ...server.log].filter((line) => markerPattern.test(line))).toEqual([]);
  });
});
