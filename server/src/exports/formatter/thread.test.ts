import { pathToFileURL } from 'node:url';
import { withBlanks } from '@compliance/domain/records/fields';
import { tasks } from '@compliance/domain/tasks/task';
import { startFormatterThread } from './thread';

const workerUrl = pathToFileURL('server/src/exports/formatter/fixtures/formatter-worker.js');

const body = JSON.stringify({
  id: 'entry-1',
  at: '2027-01-07T01:00:00.000Z',
  action: 'update',
  source: 'user',
  userId: 'user-1',
  diff: { title: { from: 'Call', to: 'Gọi Hà' } },
  particulars: {},
});

let formatted;

beforeAll(async () => {
  const userNames = new Map([['user-1', 'Mia Nguyễn']]);
  const formatter = startFormatterThread(workerUrl, { timeZone: 'Australia/Sydney', userNames });
  const record = withBlanks(tasks.fields, { id: 'task-1', title: 'Gọi Hà' });
  formatted = await formatter
    .formatBatch({
      registerName: tasks.name,
      records: [{ record, entries: [{ seq: 7, salt: 'ab', body }], partsByRegister: [] }],
      titles: new Map(),
      hrefs: new Map(),
      page: { path: 'data/pages/tasks-records-1.html', includeBlocks: true },
    })
    .finally(formatter.dispose);
});

const decodeText = (bytes) => Buffer.from(bytes).toString();

test("a worker thread formats the log's CSV with names and local times", () => {
  expect(decodeText(formatted.logRows)).toMatch(
    /^7,2027-01-07 12:00:00\+11:00,Mia Nguyễn,user-1,.* Call → Gọi Hà,,entry-1\r\n$/,
  );
});

test('a worker thread copies a sealed entry into the proof unchanged', () => {
  expect(JSON.parse(decodeText(formatted.proofLines))).toEqual({ seq: 7, salt: 'ab', entry: body });
});

test("a worker thread returns a record's markup", () => {
  expect(decodeText(formatted.html)).toContain('<h2 id="task-1">Gọi Hà</h2>');
});

test("a worker thread returns a record's blocks for the report", () => {
  expect(formatted.blocks[0]).toMatchObject({ kind: 'heading', text: 'Gọi Hà' });
});
