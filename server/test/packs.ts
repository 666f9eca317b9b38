import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import yauzl from 'yauzl';

export const readCsv = (bytes) => parse(bytes, { bom: true, columns: true });

/** A pack's files by path. */
export async function openPack(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files = new Map();
  for await (const entry of zip.eachEntry()) {
    const content = await buffer(await zip.openReadStreamPromise(entry));
    // yauzl does not check it.
    if (crc32(content) !== entry.crc32) throw new Error(`${entry.fileName} has a wrong CRC-32.`);
    files.set(entry.fileName, content);
  }
  return {
    bytes,
    files,
    text: (path) => files.get(path).toString(),
    csv: (name) => readCsv(files.get(`data/csv/${name}.csv`)),
    /** Every path, and all that is written in plain text. */
    everything: () => [...files].flat().join('\n'),
    async extractTo(folder) {
      for (const [path, content] of files) {
        await mkdir(dirname(join(folder, path)), { recursive: true });
        await writeFile(join(folder, path), content);
      }
    },
  };
}

export const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** Makes an export as this user, and opens it. */
export async function makePack(server, user, scope = {}) {
  const { id } = await user.create('/exports', { from: '2027-01-01', to: '2027-12-31', ...scope });
  await server.settle();
  const made = await user.read(`/exports/${id}`);
  if (made.status !== 'ready') throw new Error(`The export is ${made.status}: ${server.log.at(-1)}`);
  return { made, ...(await openPack(await download(made.url))) };
}
