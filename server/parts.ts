import { openPostgresStore } from './adapters/postgres/store';
import { smtpMailer } from './adapters/smtp';
import { systemClock } from './adapters/system-clock';
import { volumeFileStore } from './adapters/volume';
import type { Settings } from './settings';
import type { Parts } from './src/services';

const blaming = (setting: string) => (error: Error & { code?: string }) => {
  throw new Error(`${setting} cannot be used: ${error.message || error.code}`);
};

/** The real adapters, as the settings name them. Opening the store migrates the database. */
export async function openParts(settings: Settings): Promise<Parts> {
  return {
    publicUrl: settings.publicUrl,
    secretKey: settings.secretKey,
    clock: systemClock,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    files: await volumeFileStore(settings.filesDir).catch(blaming('FILES_DIR')),
    store: await openPostgresStore(settings.databaseUrl).catch(blaming('DATABASE_URL')),
  };
}
