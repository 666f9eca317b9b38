import { hash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { volumeFileStore } from '../../../adapters/volume';
import { openPack } from '../../../test/packs';
import { startBagThread } from './thread';
import { ZippedBag } from './zipped-bag';

const workerUrl = pathToFileURL('server/src/exports/bag/fixtures/bag-worker.js');
const wallClock = '2027-01-07T12:00:00';
const createKey = (area) => ({ area, orgId: randomUUID(), id: randomUUID() });

let filesDir;
let files;

beforeEach(async () => {
  filesDir = await mkdtemp(join(tmpdir(), 'compliance-bag-'));
  files = await volumeFileStore(filesDir);
});

afterEach(() => rm(filesDir, { recursive: true }));

test('a worker thread writes the same files as the main thread', async () => {
  const key = createKey('documents');
  await (await files.receive([randomBytes(1000)])).keepAs(key);
  async function writeSample(bag) {
    await bag.addFile('index.html', Buffer.from('Hỗ trợ'));
    await bag.addStoredFiles([{ key, path: 'data/photo.png' }]);
    for (const letter of 'abcdef') await bag.appendToDraft('data/log.csv', Buffer.alloc(2 ** 20, letter));
    await bag.appendToDraft('data/log.csv', Buffer.alloc(0));
    await bag.closeDraft('data/log.csv');
    await bag.addFile('data/report.pdf', Buffer.alloc(3 * 2 ** 20, 'g'));
    await bag.finish({});
    const packKey = createKey('exports');
    await bag.keepAs(packKey);
    await bag.dispose();
    const pack = await openPack(await readFile(await files.findPath(packKey)));
    return new Map([...pack.files].map(([path, bytes]) => [path, hash('sha256', bytes)]));
  }
  const expected = await writeSample(new ZippedBag(files, wallClock));
  expect(await writeSample(startBagThread(workerUrl, { filesDir, wallClock }))).toEqual(expected);
});

test("a failure of the volume in the worker rejects with the system error's code", async () => {
  const bag = startBagThread(workerUrl, { filesDir: join(filesDir, 'unmounted'), wallClock });
  await bag.appendToDraft('data/log.csv', Buffer.from('a'));
  await expect(bag.finish({}).finally(bag.dispose)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('disposing of an unfinished bag removes its working files', async () => {
  const bag = startBagThread(workerUrl, { filesDir, wallClock });
  await bag.appendToDraft('data/log.csv', Buffer.from('a'));
  await bag.dispose();
  expect(await readdir(join(filesDir, 'incoming'))).toEqual([]);
});

test('a call rejects if the worker exits', async () => {
  const bag = startBagThread(new URL('data:text/javascript,process.exit(3)'), { filesDir, wallClock });
  await expect(bag.finish({})).rejects.toThrow('exited with code 3');
});
