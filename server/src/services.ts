import type { CreateBag } from './ports/bag';
import type { Clock } from './ports/clock';
import type { FileStore } from './ports/file-store';
import type { Mailer } from './ports/mailer';
import type { CreatePackFormatter } from './ports/pack-formatter';
import type { Store } from './ports/store';
import { createSigner, type Signer } from './signer';

/** What an entry hands to the server. */
export interface Parts {
  store: Store;
  files: FileStore;
  mailer: Mailer;
  clock: Clock;
  /** The origin that people reach the server at, with no trailing slash. */
  publicUrl: string;
  secretKey: string;
  /** The module that the importer's parser processes load. An entry that runs from TypeScript source must provide it. */
  importWorkerUrl?: URL;
  /** Starts an audit pack's bag in `files`. By default it is written on the main thread. */
  createBag?: CreateBag;
  /** Starts the formatter of an audit pack's log entries. By default it runs on the main thread. */
  createPackFormatter?: CreatePackFormatter;
}

export interface Services extends Parts {
  signer: Signer;
}

export const servicesFrom = (parts: Parts): Services => ({ ...parts, signer: createSigner(parts) });
