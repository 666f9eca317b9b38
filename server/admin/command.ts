import { openParts } from '../parts';
import type { Settings } from '../settings';
import { type Services, servicesFrom } from '../src/services';

/** One word of `npm run admin`. It prints its result, and throws or sets `process.exitCode` to fail. */
export interface AdminCommand {
  /** Its arguments as the help shows them, with those that may be left out in brackets: `DIR`, `[FILE]`. */
  takes?: readonly string[];
  summary: string;
  run(settings: Settings, ...given: string[]): Promise<void>;
}

export async function withServices<T>(settings: Settings, work: (services: Services) => Promise<T>): Promise<T> {
  const parts = await openParts(settings);
  return work(servicesFrom(parts)).finally(() => parts.store.close());
}
