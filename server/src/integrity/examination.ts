import type { SealedEntry } from '@compliance/domain/audit-log/chain';
import { unseal } from '@compliance/domain/audit-log/chain';
import type { LogEntry } from '@compliance/domain/audit-log/entry';
import type { Finding } from '@compliance/domain/integrity/check';
import type { FileStore } from '../ports/file-store';
import type { Reader } from '../ports/store';

/** One check of one organisation, from one snapshot. It reads everything, whoever asked for it. */
export interface Examination {
  tx: Reader;
  files: FileStore;
  timeZone: string;
  found(finding: Finding): void;
  /** Counts entries, records and files towards the progress shown. */
  advance(count: number): void;
}

const mostFindingsKept = 100;

/** Counts every finding, and keeps the first. */
export function startFindings() {
  const outcome = { findingCount: 0, findings: [] as Finding[] };
  const found = (finding: Finding) => {
    outcome.findingCount += 1;
    if (outcome.findings.length < mostFindingsKept) outcome.findings.push(finding);
  };
  return { outcome, found };
}

/** Undefined if the text is no longer an entry at all. */
export function readEntry(sealed: Pick<SealedEntry, 'body'>): LogEntry | undefined {
  try {
    return unseal(sealed) ?? undefined;
  } catch {
    return undefined;
  }
}

export const subjectOf = ({ entity, entityId }: Pick<LogEntry, 'entity' | 'entityId'>) => ({
  register: entity,
  recordId: entityId,
});
