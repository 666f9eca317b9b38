import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { apiClient } from '../client';
import { anIncident, files } from '../samples';
import { aWorker } from '../workers';

const megabyte = 1024 * 1024;
const heapLimitMb = 192;
const maxRssGrowthBytes = 200 * megabyte;
const concurrentRequestCount = 10;

let child;
let url;
let admin;
let initialRssBytes;

async function getPeakRssBytes() {
  child.send('memory');
  return (await once(child, 'message'))[0].peakRssBytes;
}

beforeAll(async () => {
  const execArgv = ['--import=tsx', `--max-old-space-size=${heapLimitMb}`];
  child = fork('server/test/hostile/capped-server.ts', { execArgv });
  const [started] = await once(child, 'message');
  url = started.url;
  admin = apiClient(url, () => started.accessToken);
  initialRssBytes = await getPeakRssBytes();
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

function* repeatChunk(chunk, count) {
  for (let index = 0; index < count; index++) yield chunk;
}

const createStream = (sizeMb) => Readable.from(repeatChunk(Buffer.alloc(megabyte, ' '), sizeMb), { objectMode: false });

/** Streams 1 GB with no declared length, until the server responds. */
async function streamUntilRefused(method, path, contentType) {
  const headers = { authorization: `Bearer ${admin.token()}`, 'content-type': contentType };
  const request = createRequest(url + path, { method, headers });
  createStream(1024).pipe(request);
  const [response] = await once(request, 'response');
  const sentBytes = request.socket.bytesWritten;
  request.on('error', () => {}).destroy();
  return { status: response.statusCode, sentBytes };
}

const announceFile = (sizeBytes) =>
  admin.create('/documents', { fileName: 'Large.pdf', mimeType: files.pdf.mimeType, sizeBytes });

describe(`with a heap of ${heapLimitMb} MB`, () => {
  const manyKeys = Object.fromEntries(Array.from({ length: 80_000 }, (_, index) => [`k${index}`, 0]));

  test.each([
    ['a body over 1 MB', '/incidents', anIncident({ description: 'a'.repeat(megabyte) }), 413],
    ['text past its length', '/incidents', anIncident({ description: ' a'.repeat(500_000) }), 400],
    ['an e-mail address past its length', '/auth/forgot-password', { email: `a@${'a.'.repeat(500_000)}` }, 400],
    ['a password past its length', '/auth/sign-in', { email: 'a@example.org', password: 'a'.repeat(1e6) }, 400],
    ['arrays nested 500,000 deep', '/incidents', '['.repeat(500_000) + ']'.repeat(500_000), 400],
    ['300,000 values', '/incidents', anIncident({ documentIds: Array(300_000).fill({}) }), 400],
    ['80,000 fields', '/incidents', manyKeys, 400],
    ['19,000 items in a list of 50', '/incidents', anIncident({ documentIds: Array(19_000).fill('a') }), 400],
    ['19,000 rows in a list of 500', '/workers', aWorker({ credentials: Array(19_000).fill({}) }), 400],
    ['a number with a million digits', '/risks', `{"likelihood":${'9'.repeat(1e6)}}`, 400],
  ])('%s is refused', async (_, path, body, expectedStatus) => {
    const json = typeof body === 'string' ? body : JSON.stringify(body);
    const sendBody = () => admin.post(path).type('json').send(json).expect(expectedStatus);
    await Promise.all(Array.from({ length: concurrentRequestCount }, sendBody));
  });

  test('a URL over 16 KB is refused', async () => {
    await admin.get(`/incidents?q=${'a'.repeat(20_000)}`).expect(431);
  });

  test.each([
    ['document', async () => ['PUT', `/files/${(await announceFile(100)).storageKey}`]],
    ['import', async () => ['POST', '/imports?register=risks&fileName=Risks.csv']],
  ])('a 1 GB %s is refused long before its end', async (_, getTarget) => {
    const { status, sentBytes } = await streamUntilRefused(...(await getTarget()), 'application/octet-stream');
    expect(status).toBe(413);
    expect(sentBytes).toBeLessThan(200 * megabyte);
  });

  test('a DOCX that inflates to 300 MB is refused', async () => {
    const zip = new ZipFile();
    zip.addReadStream(createStream(300), '[Content_Types].xml');
    zip.end();
    const bytes = await buffer(zip.outputStream);
    await admin.sendBytes(await announceFile(bytes.length), bytes).expect(415);
  });

  test('peak memory stays bounded through all of these', async () => {
    const growthBytes = (await getPeakRssBytes()) - initialRssBytes;
    process.stdout.write(`Peak resident memory grew by ${Math.round(growthBytes / megabyte)} MB\n`);
    expect(growthBytes).toBeLessThan(maxRssGrowthBytes);
  });
});
