import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { documents } from '@compliance/domain/documents/document';
import { openPostgresStore } from './adapters/postgres/store';
import { smtpMailer } from './adapters/smtp';
import { systemClock } from './adapters/system-clock';
import { createFileStore, volumeFileStore } from './adapters/volume';
import type { Settings } from './settings';
import { startBagThread } from './src/exports/bag/thread';
import { startFormatterThread } from './src/exports/formatter/thread';
import { arrived } from './src/integrity/files';
import type { FileStore } from './src/ports/file-store';
import type { Store } from './src/ports/store';
import type { Parts } from './src/services';

/** This module runs from server/dist. */
const bagWorkerUrl = new URL('bag-worker.js', import.meta.url);
const formatterWorkerUrl = new URL('formatter-worker.js', import.meta.url);

export const rethrowForSetting = (setting: string) => (error: Error & { code?: string }) => {
  throw new Error(`${setting} cannot be used: ${error.message || error.code}`);
};

async function hasUploadedDocuments(store: Store): Promise<boolean> {
  for (const orgId of await store.directory.organisationIds()) {
    const matches = await store.transaction(orgId, (tx) => tx.find(documents, { where: arrived, limit: 1 }));
    if (matches.length > 0) return true;
  }
  return false;
}

/** Rejects an unmounted or wrong `filesDir`, where uploads would be out of reach of other servers and of backups. */
async function openVolume(filesDir: string, store: Store): Promise<FileStore> {
  const documentsDirectory = join(filesDir, 'documents');
  if (!existsSync(documentsDirectory) && (await hasUploadedDocuments(store))) {
    throw new Error(`The database has uploaded files, but ${documentsDirectory} does not exist. Mount the volume.`);
  }
  return volumeFileStore(filesDir);
}

/** Opens the production adapters. Unless `skipSetup` is set, it migrates the database and prepares the volume. */
export async function openParts(settings: Settings, { skipSetup = false } = {}): Promise<Parts> {
  const store = await openPostgresStore(settings.databaseUrl, { skipMigrations: skipSetup }).catch(
    rethrowForSetting('DATABASE_URL'),
  );
  const files = skipSetup
    ? createFileStore(settings.filesDir)
    : await openVolume(settings.filesDir, store).catch(rethrowForSetting('FILES_DIR'));
  return {
    publicUrl: settings.publicUrl,
    secretKey: settings.secretKey,
    clock: systemClock,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    files,
    store,
    createBag: (wallClock) => startBagThread(bagWorkerUrl, { filesDir: settings.filesDir, wallClock }),
    createPackFormatter: (options) => startFormatterThread(formatterWorkerUrl, options),
  };
}
