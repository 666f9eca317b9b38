import { mkdir, readdir, writeFile } from 'node:fs/promises';
import type pg from 'pg';
import { withOwner } from '../adapters/postgres/connection';
import { dumpDatabase } from '../adapters/postgres/dumps';
import { listAppliedMigrations } from '../adapters/postgres/schema-version';
import { systemClock } from '../adapters/system-clock';
import { createFileStore, volumeFileStore } from '../adapters/volume';
import { fileKeyOf } from '../src/documents/commands';
import { copyFiles, getBackupPaths, listStoredFiles, writeManifest } from './backup-directory';
import { type AdminCommand, locateDatabase, resolvePathArgument } from './command';

/**
 * Dumps the database and copies its files, both from one snapshot. A file is durable before its row commits and is
 * never modified, so its copy can finish after the snapshot ends.
 */
async function copySnapshot(config: pg.ClientConfig, filesDir: string, directory: string) {
  const paths = getBackupPaths(directory);
  const { pendingHashes, ...snapshot } = await withOwner(config, async (owner) => {
    await owner.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    await owner.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    const takenAt = systemClock.now();
    const [{ id: snapshotId }] = (await owner.query('SELECT pg_export_snapshot() AS id')).rows;
    const migrations = await listAppliedMigrations(owner);
    if (migrations.length === 0) throw new Error('The database at DATABASE_URL is empty. There is nothing to back up.');
    const files = await listStoredFiles(owner);
    // pg_dump would create the file readable by everyone.
    await writeFile(paths.dump, '', { flag: 'wx', mode: 0o600 });
    const pendingHashes = copyFiles(
      createFileStore(filesDir),
      await volumeFileStore(paths.files),
      files.map(fileKeyOf),
    );
    // Prevents an unhandled rejection while the dump is running.
    pendingHashes.catch(() => {});
    await dumpDatabase(config, snapshotId, paths.dump);
    await owner.query('COMMIT');
    return { takenAt, migrations, files, pendingHashes };
  });
  return { ...snapshot, hashes: await pendingHashes };
}

export const backup: AdminCommand = {
  takes: ['DIR'],
  summary: 'Copy the database and its files, as of one instant, into a new directory. The servers can keep running',
  async run({ databaseUrl, filesDir }, directoryArgument) {
    const directory = resolvePathArgument(directoryArgument);
    const config = await locateDatabase(databaseUrl);
    await mkdir(directory, { recursive: true, mode: 0o700 });
    if ((await readdir(directory)).length > 0) {
      throw new Error(`${directory} is not empty. Give each backup a new directory.`);
    }

    const { takenAt, migrations, files, hashes } = await copySnapshot(config, filesDir, directory);
    await writeManifest(directory, takenAt, migrations);

    const mismatches = files.flatMap(({ id, sha256, isDeleted }, index) =>
      isDeleted || hashes[index] === sha256 ? [] : `  documents ${id}: ${hashes[index] ? 'altered' : 'missing'}`,
    );
    if (mismatches.length > 0) {
      const heading = `The backup holds everything else, but these files in ${filesDir} are not as they were uploaded:`;
      throw new Error([heading, ...mismatches].join('\n'));
    }
    console.log(`Backed up to ${directory}, as at ${takenAt}. Files: ${files.length}.`);
  },
};
