import { documents } from '@compliance/domain/documents/document';
import { readFileName } from '@compliance/domain/policies/file-names';
import type { NewPolicyBody, PolicyFilesInput, PolicyInput, VersionInput } from '@compliance/domain/policies/inputs';
import { type Policy, policies } from '@compliance/domain/policies/policy';
import { isUnapproved, nextVersion, settleAudience, usualReviewDate } from '@compliance/domain/policies/rules';
import { requirePermission, visible } from '@compliance/domain/records/access';
import { and, is, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import type { Context } from '../context';
import { newId } from '../records/ids';
import { load } from '../records/load';
import { create, newRecord, save, saveAll } from '../records/save';

function firstEntry(ctx: Context, values: PolicyInput & { version: number }): Policy {
  const id = newId();
  return newRecord(ctx, policies, { ...settleAudience(values), seriesId: id }, id);
}

export async function createPolicy(ctx: Context, input: NewPolicyBody): Promise<Policy> {
  requirePermission(ctx.viewer, 'create', policies);
  const nextReviewDate = input.nextReviewDate ?? usualReviewDate(ctx.today);
  return save(ctx, policies, null, firstEntry(ctx, { ...input, nextReviewDate, version: 1 }));
}

/** A draft for each file, titled from its name. A file that is already a policy's is passed over, so a retry is safe. */
export async function draftPoliciesFromFiles(
  ctx: Context,
  { documentIds = [], ...audience }: PolicyFilesInput,
): Promise<Policy[]> {
  requirePermission(ctx.viewer, 'create', policies);
  if (documentIds.length === 0) throw invalid('documentIds', 'Choose at least one file.');
  const where = and(oneOf('id', documentIds), visible(documents, ctx.viewer));
  const files = await ctx.tx.find(documents, { where, sort: { field: 'fileName' } });
  if (files.length < new Set(documentIds).size) throw invalid('documentIds', unknownId('Policy file'));
  const shared = { ...audience, nextReviewDate: usualReviewDate(ctx.today) };
  await ctx.tx.lock('policies/from-files');
  const taken = await ctx.tx.find(policies, {
    where: and(oneOf('documentId', documentIds), notDeleted),
    fields: ['documentId'],
  });
  const fresh = files.filter(({ id }) => !taken.some(({ documentId }) => documentId === id));
  const drafts = fresh.map(({ id, fileName }) => ({
    before: null,
    after: firstEntry(ctx, { ...shared, ...readFileName(fileName), documentId: id }),
  }));
  return saveAll(ctx, policies, drafts);
}

/** The policy's highest version. No other transaction can add or restore one until this one ends. */
async function holdLatest({ tx }: Context, seriesId: string): Promise<Policy | undefined> {
  await tx.lock(`policies/${seriesId}`);
  const where = and(is('seriesId', seriesId), notDeleted);
  const [latest] = await tx.find(policies, { where, sort: { field: 'version', descending: true }, limit: 1 });
  return latest;
}

export async function startVersion(ctx: Context, id: string, input: VersionInput): Promise<Policy> {
  requirePermission(ctx.viewer, 'create', policies);
  const latest = await holdLatest(ctx, (await load(ctx, policies, id)).seriesId);
  if (!latest) throw invalid('id', 'This policy is deleted. Restore it before changing it.');
  return create(ctx, policies, nextVersion(latest, input, ctx.today));
}

export function allowDelete(policy: Policy): void {
  if (isUnapproved(policy)) return;
  throw invalid('id', 'A version that has been in force is kept for audit. A director can archive it instead.');
}

export async function allowRestore(policy: Policy, ctx: Context): Promise<void> {
  const latest = await holdLatest(ctx, policy.seriesId);
  if (latest && latest.version >= policy.version) {
    throw invalid('id', `This draft cannot be restored, because version ${latest.version} has taken its place.`);
  }
}
