import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { logChain, sealedLog } from '@compliance/domain/audit-log/chain';
import type { Finding } from '@compliance/domain/integrity/check';
import { is, oneOf } from '@compliance/domain/records/filter';
import { isId } from '@compliance/domain/records/schemas';
import yauzl from 'yauzl';
import { digestOf, linkAfter } from '../audit-log/log';
import { type AboutPack, type ProvenEntry, packFormat, paths } from '../exports/pack/layout';
import type { Reader, Store } from '../ports/store';
import { readEntry, startFindings, subjectOf } from './examination';
import { sha256Of } from './files';

interface OpenPack {
  names: readonly string[];
  read(name: string): Promise<Readable>;
  found(finding: Finding): void;
}

const batchSize = 500;

async function* linesOf(pack: OpenPack, name: string): AsyncGenerator<string[]> {
  let lines: string[] = [];
  for await (const line of createInterface({ input: await pack.read(name) })) {
    if (lines.push(line) < batchSize) continue;
    yield lines;
    lines = [];
  }
  yield lines;
}

/** A name comes from the pack, which may have been altered, so it is quoted before a terminal sees it. */
const aboutFile = (name: string, what: string) => ({ problem: `${JSON.stringify(name)} ${what}.` });

async function checkManifests(pack: OpenPack): Promise<void> {
  const unlisted = new Set(pack.names);
  if (unlisted.size < pack.names.length) pack.found({ problem: 'Two files in the pack have the same name.' });
  unlisted.delete(paths.tagManifest);
  for (const manifest of [paths.tagManifest, paths.manifest]) {
    for await (const lines of linesOf(pack, manifest)) {
      for (const [sha256, name = ''] of lines.map((line) => line.split('  '))) {
        if (!unlisted.delete(name)) pack.found(aboutFile(name, 'is missing from the pack'));
        else if ((await sha256Of(await pack.read(name))) !== sha256) pack.found(aboutFile(name, 'has been changed'));
      }
    }
  }
  for (const name of unlisted) pack.found(aboutFile(name, 'has been added to the pack'));
}

/** Whoever alters a pack can write new manifests, but not the log's record of the old ones. */
async function checkFingerprint(pack: OpenPack, tx: Reader, { exportId }: AboutPack): Promise<void> {
  const fingerprint = await sha256Of(await pack.read(paths.tagManifest));
  const entries = await tx.find(sealedLog, { where: is('entityId', exportId) });
  if (!entries.some((sealed) => readEntry(sealed)?.particulars?.contentsFingerprint === fingerprint)) {
    pack.found({ problem: 'The log has no record of a pack with these contents.' });
  }
}

const linksNumbered = async (tx: Reader, numbers: number[]) =>
  new Map((await tx.find(logChain, { where: oneOf('seq', numbers) })).map((link) => [link.seq, link]));

/** Everything after the first difference differs too, so only that is told. */
async function checkSameChain(pack: OpenPack, tx: Reader, { chainAfter, chainHead }: AboutPack): Promise<void> {
  let { seq, link } = chainAfter;
  if (seq > 0 && (await linksNumbered(tx, [seq])).get(seq)?.link !== link) {
    return pack.found({
      seq,
      problem: 'History has been rewritten, at or before this entry, since the pack was made.',
    });
  }
  for await (const lines of linesOf(pack, paths.chain)) {
    const stored = await linksNumbered(
      tx,
      lines.map((_, index) => seq + 1 + index),
    );
    for (const [, digest = ''] of lines.map((line) => line.split(' '))) {
      [seq, link] = [seq + 1, linkAfter(link, digest)];
      if (stored.get(seq)?.link === link) continue;
      const what = stored.has(seq) ? 'History has been rewritten from this entry on' : 'This entry has left the log';
      return pack.found({ seq, problem: `${what} since the pack was made.` });
    }
  }
  if (link !== chainHead.link) pack.found({ seq, problem: "The pack's chain stops here, short of its stated end." });
}

async function checkSameEntries(pack: OpenPack, tx: Reader): Promise<void> {
  for await (const lines of linesOf(pack, paths.entries)) {
    const proven = lines.map((line) => JSON.parse(line) as ProvenEntry);
    const stored = await linksNumbered(
      tx,
      proven.flatMap(({ seq }) => seq ?? []),
    );
    for (const { seq, salt, entry: body } of proven) {
      if (seq !== null && stored.get(seq)?.digest === digestOf({ salt, body })) continue;
      const entry = readEntry({ body });
      pack.found({
        seq: seq ?? undefined,
        ...(entry && subjectOf(entry)),
        problem: "The pack's entry is not the one in the log.",
      });
    }
  }
}

async function readAbout(pack: OpenPack): Promise<AboutPack> {
  const about = (await json(await pack.read(paths.about))) as AboutPack;
  if (about.format > packFormat) throw new Error('A newer version made it. Upgrade this server first.');
  if (!isId(about.orgId) || !isId(about.exportId)) throw new Error(`Its ${paths.about} is damaged.`);
  return about;
}

/** Checks that a pack is as it was made, and that the log still holds the history that the pack saw. */
export async function examinePack(store: Store, file: string) {
  const zip = await yauzl.openPromise(file, { autoClose: false });
  try {
    const entries: yauzl.Entry[] = [];
    for await (const entry of zip.eachEntry()) if (!entry.fileName.endsWith('/')) entries.push(entry);
    const byName = new Map(entries.map((entry) => [entry.fileName, entry]));
    const { outcome, found } = startFindings();
    const read = (name: string) => {
      const entry = byName.get(name);
      if (!entry) throw new Error(`It has no ${name}.`);
      return zip.openReadStreamPromise(entry);
    };
    const pack = { names: entries.map(({ fileName }) => fileName), read, found };

    const about = await readAbout(pack);
    await checkManifests(pack);
    // A pack that has been altered is no witness against the log.
    if (outcome.findingCount === 0) {
      await store.snapshot(about.orgId, async (tx) => {
        await checkFingerprint(pack, tx, about);
        await checkSameChain(pack, tx, about);
        await checkSameEntries(pack, tx);
      });
    }
    return { about, ...outcome };
  } finally {
    zip.close();
  }
}
