import { documents } from '@compliance/domain/documents/document';
import { improvements, openFindings } from '@compliance/domain/improvements/improvement';
import { type Obligation, obligations } from '@compliance/domain/obligations/obligation';
import { organisations } from '@compliance/domain/organisation/organisation';
import { policies } from '@compliance/domain/policies/policy';
import { standingVersions } from '@compliance/domain/policies/series';
import type { Surroundings } from '@compliance/domain/readiness/gaps';
import {
  assessObligation,
  assessReadiness,
  type ObligationReadiness,
  type Readiness,
} from '@compliance/domain/readiness/readiness';
import { requirePermission, visible } from '@compliance/domain/records/access';
import { withBlanks } from '@compliance/domain/records/fields';
import { and, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { answerFields } from '@compliance/domain/standards/registration';
import { managers } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import type { Reading } from '../context';
import { readershipOf } from '../policies/readers';
import { load } from '../records/load';

/** A fixed number of reads, however many obligations there are. */
async function surroundingsOf(reading: Reading, assessed: readonly Obligation[]): Promise<Surroundings> {
  const { tx, asAt, today, viewer } = reading;
  const idsIn = (field: 'evidenceIds' | 'policyIds') => [...new Set(assessed.flatMap((one) => one[field]))];
  const [owners, evidence, versions, findings] = await Promise.all([
    tx.find(users, { where: and(oneOf('role', managers), withAccess(today)), fields: [], asAt }),
    tx.find(documents, {
      where: oneOf('id', idsIn('evidenceIds')),
      fields: ['fileName', 'uploadedAt', 'expiresAt'],
      asAt,
    }),
    tx.find(policies, { where: and(oneOf('seriesId', idsIn('policyIds')), notDeleted), asAt }),
    tx.find(improvements, {
      where: and(visible(improvements, viewer), notDeleted, openFindings),
      sort: { field: 'dueDate' },
      fields: ['reference', 'obligationId', 'rating', 'dueDate'],
      asAt,
    }),
  ]);
  const inForce = versions.filter(({ status }) => status === 'approved');
  return {
    today,
    managerIds: new Set(owners.map(({ id }) => id)),
    documents: new Map(evidence.map((document) => [document.id, document])),
    policies: standingVersions(versions),
    readership: await readershipOf(reading, inForce),
    findings,
  };
}

/** Every obligation with its gaps, today or on the reading's past day. For managers and auditors. */
export async function readinessOf(reading: Reading): Promise<Readiness> {
  const { tx, asAt, viewer } = reading;
  requirePermission(viewer, 'read', obligations);
  const [all, [answers = withBlanks(answerFields, {})]] = await Promise.all([
    tx.find(obligations, { where: notDeleted, sort: { field: 'number' }, asAt }),
    tx.find(organisations, { asAt }),
  ]);
  return assessReadiness(all, await surroundingsOf(reading, all), answers);
}

export async function readinessOfObligation(reading: Reading, id: string): Promise<ObligationReadiness> {
  const obligation = await load(reading, obligations, id);
  return assessObligation(obligation, await surroundingsOf(reading, [obligation]));
}
