import { conflicts } from '@compliance/domain/conflicts/conflict';
import type { OverdueList } from '@compliance/domain/dashboard/dashboard';
import { documents } from '@compliance/domain/documents/document';
import { documentHolders } from '@compliance/domain/documents/holders';
import { improvements } from '@compliance/domain/improvements/improvement';
import { obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { visible } from '@compliance/domain/records/access';
import { and, below, is, isNot, notDeleted, related } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import { counted } from '@compliance/domain/records/wording';
import { risks } from '@compliance/domain/risks/risk';
import { seesRestricted } from '@compliance/domain/users/roles';
import type { Reading } from '../context';
import { countView } from './counts';

const overdueViews: readonly { register: Register; view: string; label: string }[] = [
  { register: policies, view: 'reviewOverdue', label: 'policy review' },
  { register: risks, view: 'reviewOverdue', label: 'risk review' },
  { register: obligations, view: 'reviewOverdue', label: 'obligation review' },
  { register: improvements, view: 'overdue', label: 'improvement action' },
  { register: improvements, view: 'checkOverdue', label: 'improvement check' },
  { register: conflicts, view: 'reviewOverdue', label: 'conflict of interest review' },
];

async function countExpiredEvidence({ tx, viewer, today }: Reading) {
  const expired = related('documentId', documents, 'id', and(isNot('uploadedAt', null), below('expiresAt', today)));
  const holdsExpired = related('id', documentHolders, 'recordId', and(is('current', true), expired));
  return {
    count: await tx.count(obligations, { where: and(visible(obligations, viewer), notDeleted, holdsExpired) }),
    noun: { one: 'obligation with expired evidence', many: 'obligations with expired evidence' },
    path: '/readiness?gap=evidence_expired',
  };
}

/** Lists the passed key dates that no dashboard count covers. Tasks, complaints and credentials have counts. */
export async function listOverdue(reading: Reading): Promise<OverdueList[]> {
  if (!seesRestricted(reading.viewer)) return [];
  const lists = await Promise.all([
    ...overdueViews.map(async ({ register, view, label }) => ({
      count: await countView(reading, register, view),
      noun: { one: label, many: `${label}s` },
      path: `/${register.name}?view=${view}`,
    })),
    countExpiredEvidence(reading),
  ]);
  return lists.filter(({ count }) => count > 0).map(({ count, noun, path }) => ({ title: counted(count, noun), path }));
}
