import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { isId } from '@compliance/domain/records/schemas';
import type pg from 'pg';
import { withOwner } from '../adapters/postgres/connection';
import { restoreDump } from '../adapters/postgres/dumps';
import { migrate, prepareDatabase, withSchemaLock } from '../adapters/postgres/migrate';
import { hasUnknownMigration } from '../adapters/postgres/schema-version';
import { createFileStore, volumeFileStore } from '../adapters/volume';
import { fileKeyOf } from '../src/documents/commands';
import { sha256Of } from '../src/integrity/files';
import type { FileKey, FileStore } from '../src/ports/file-store';
import { backupFormat, copyFiles, getBackupPaths, hashDump, listStoredFiles, readManifest } from './backup-directory';
import { type AdminCommand, locateDatabase, resolvePathArgument } from './command';
import { verify } from './verify';

async function requireEmptyDatabase(owner: pg.Client): Promise<void> {
  const { rowCount } = await owner.query('SELECT FROM pg_stat_user_tables LIMIT 1');
  if (rowCount) {
    throw new Error(
      'The database at DATABASE_URL is not empty, so nothing was restored. Use a new one that no server has started on.',
    );
  }
}

/** Archive tools can drop empty directories and add files of their own, so only paths that are file keys count. */
async function listDocumentKeys(directory: string): Promise<FileKey[]> {
  const paths = existsSync(directory) ? await readdir(directory, { recursive: true }) : [];
  return paths.flatMap((path): FileKey[] => {
    const [area, orgId = '', id = ''] = path.split(sep);
    return area === 'documents' && isId(orgId) && isId(id) ? [{ area, orgId, id }] : [];
  });
}

async function hashFile(store: FileStore, key: FileKey): Promise<string | undefined> {
  const file = await store.open(key);
  return file && sha256Of(file.bytes);
}

/** Copies the files that `volume` lacks. Returns the ids of those that it holds with other content. */
async function copyMissingFiles(backup: FileStore, volume: FileStore, keys: readonly FileKey[]): Promise<Set<string>> {
  const missingKeys: FileKey[] = [];
  const conflictingIds = new Set<string>();
  for (const key of keys) {
    const volumeHash = await hashFile(volume, key);
    if (!volumeHash) missingKeys.push(key);
    else if (volumeHash !== (await hashFile(backup, key))) conflictingIds.add(key.id);
  }
  await copyFiles(backup, volume, missingKeys);
  return conflictingIds;
}

/** Either copy of a conflicting file can be the corrupt one, so the backup's is used only if it has the recorded SHA-256. */
async function repairConflictingFiles(
  owner: pg.Client,
  backup: FileStore,
  volume: FileStore,
  conflictingIds: Set<string>,
): Promise<void> {
  for (const file of await listStoredFiles(owner)) {
    const key = fileKeyOf(file);
    if (conflictingIds.has(key.id) && (await hashFile(backup, key)) === file.sha256) {
      await copyFiles(backup, volume, [key]);
    }
  }
}

export const restore: AdminCommand = {
  takes: ['DIR'],
  summary: 'Load a backup into an empty database and FILES_DIR, migrate it to this version, and verify it',
  async run(settings, directoryArgument) {
    const directory = resolvePathArgument(directoryArgument);
    const paths = getBackupPaths(directory);
    const { format, migrations, dumpSha256, takenAt } = await readManifest(directory);
    if (format > backupFormat || (await hasUnknownMigration(migrations))) {
      throw new Error('This backup was made by a newer version of the server. Restore it with that version.');
    }
    if ((await hashDump(directory)) !== dumpSha256) {
      throw new Error(`${paths.dump} is corrupt: its SHA-256 differs from dumpSha256 in backup.json.`);
    }

    const config = await locateDatabase(settings.databaseUrl);
    await withSchemaLock(config, async (owner) => {
      await requireEmptyDatabase(owner);
      await prepareDatabase(owner);
      const backup = createFileStore(paths.files);
      const volume = await volumeFileStore(settings.filesDir);
      // Files are copied first, so that a failed restore leaves the database empty and can be run again.
      const conflictingIds = await copyMissingFiles(backup, volume, await listDocumentKeys(paths.files));
      await restoreDump(config, paths.dump);
      await repairConflictingFiles(owner, backup, volume, conflictingIds);
      // A dump holds no planner statistics.
      await owner.query('VACUUM ANALYZE');
    });
    await migrate(config);
    // The backup can hold sign-ins that were ended after it was taken, such as that of a lost phone.
    await withOwner(config, (owner) => owner.query('DELETE FROM sign_ins'));
    console.log(`Restored the backup of ${takenAt}.`);
    await verify.run(settings);
  },
};
