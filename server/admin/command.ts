import { resolve } from 'node:path';
import type pg from 'pg';
import { withOwner } from '../adapters/postgres/connection';
import { findPrimary } from '../adapters/postgres/primary';
import { openParts, rethrowForSetting } from '../parts';
import type { Settings } from '../settings';
import { type Services, servicesFrom } from '../src/services';

/** One word of `npm run admin`. It prints its result, and throws or sets `process.exitCode` to fail. */
export interface AdminCommand {
  /** Its arguments as the help shows them, with those that may be left out in brackets: `DIR`, `[FILE]`. */
  takes?: readonly string[];
  summary: string;
  run(settings: Settings, ...given: string[]): Promise<void>;
}

/** Resolves `path` against the caller's working directory, which npm passes in `INIT_CWD`. */
export const resolvePathArgument = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

/** Returns the config of the primary in `databaseUrl`, after checking that it accepts a connection. */
export async function locateDatabase(databaseUrl: string): Promise<pg.ClientConfig> {
  const rethrow = rethrowForSetting('DATABASE_URL');
  const config = await findPrimary(databaseUrl).catch(rethrow);
  await withOwner(config, async () => {}).catch(rethrow);
  return config;
}

export async function withServices<T>(
  settings: Settings,
  work: (services: Services) => Promise<T>,
  options?: { skipSetup: boolean },
): Promise<T> {
  const parts = await openParts(settings, options);
  return work(servicesFrom(parts)).finally(() => parts.store.close());
}
