import { hash, randomUUID } from 'node:crypto';
import { canonicalJson } from '@compliance/domain/audit-log/canonical';
import { indexedFields, type SealedEntry } from '@compliance/domain/audit-log/chain';
import { type EventAction, type LogEntry, logFormat, type Particulars } from '@compliance/domain/audit-log/entry';
import { pick } from '@compliance/domain/records/input';
import type { Work } from '../context';
import { newId } from '../records/ids';

export const digestOf = ({ salt, body }: Pick<SealedEntry, 'salt' | 'body'>) => hash('sha256', salt + body);

export const linkAfter = (previousLink: string, digest: string) => hash('sha256', previousLink + digest);

export type Happening = Pick<LogEntry, 'at' | 'entity' | 'entityId' | 'action' | 'diff' | 'particulars'>;

export function appendToLog({ tx, viewer, source }: Work, happenings: readonly Happening[]): Promise<void> {
  return tx.appendLog(
    happenings.map((happening) => {
      const userId = viewer?.id ?? null;
      const entry: LogEntry = { format: logFormat, id: newId(), orgId: tx.orgId, userId, source, ...happening };
      const sealed = { body: canonicalJson(entry), salt: randomUUID().replaceAll('-', '') };
      return Object.assign(pick(entry, indexedFields), sealed, { digest: digestOf(sealed) });
    }),
  );
}

/** Records something that changed no record: a sign-in, a download or an export. */
export const logEvent = (
  work: Work,
  action: EventAction,
  entity: string,
  entityId: string,
  particulars: Particulars = {},
) => appendToLog(work, [{ at: work.now, action, entity, entityId, diff: {}, particulars }]);
