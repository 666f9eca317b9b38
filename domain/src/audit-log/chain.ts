import * as field from '../records/fields';
import { pick } from '../records/input';
import type { Collection, Row } from '../records/register';
import { auditLog, type LogEntry } from './entry';

// The log as it is stored. All hashes are SHA-256 over UTF-8, written in lower-case hex:
//   digest = hash(salt + body)
//   link   = hash(the link before + digest), where the link before the first is `chainStart`

export const chainStart = '0'.repeat(64);

/** Copied out of the body so that the log can be filtered. */
export const indexedFields = ['id', 'orgId', 'at', 'userId', 'source', 'entity', 'entityId', 'action'] as const;

export interface SealedEntry extends Pick<LogEntry, (typeof indexedFields)[number]> {
  /** The whole entry as canonical JSON. Readers are shown this text, so what they see is what was hashed. */
  body: string;
  /** Random, so that a digest says nothing about an entry that is not disclosed. */
  salt: string;
}

export const sealedLog: Collection<SealedEntry> = {
  name: auditLog.name,
  fields: { ...pick(auditLog.fields, indexedFields), body: field.longText('Entry'), salt: field.text('Salt') },
};

export const unseal = ({ body }: Pick<SealedEntry, 'body'>) => JSON.parse(body) as LogEntry;

export interface ChainHead {
  /** Counts an organisation's entries from 1, with no gaps. */
  seq: number;
  link: string;
}

/** An entry's place in the chain. Its `id` is the entry's. */
export interface ChainLink extends Row, ChainHead {
  digest: string;
}

export const logChain: Collection<ChainLink> = {
  name: 'log-chain',
  fields: {
    ...pick(auditLog.fields, ['id', 'orgId']),
    seq: field.integer('Number', { min: 1, max: Number.MAX_SAFE_INTEGER }),
    digest: field.text('Digest'),
    link: field.text('Link'),
  },
};
