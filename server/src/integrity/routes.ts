import { examiners, shownRunFields } from '@compliance/domain/exports/run';
import {
  type Finding,
  type IntegrityCheck,
  integrityChecks,
  type ShownCheck,
  type ShownFinding,
} from '@compliance/domain/integrity/check';
import { may } from '@compliance/domain/records/access';
import { everything, is } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { capitalised } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import type { Reading } from '../context';
import { fullTitleOf } from '../exports/names';
import type { Feature } from '../feature';
import { route } from '../http/route';
import { describeListParams, listPage } from '../records/list';
import { findVisible } from '../records/load';
import { defineRuns, loadRun } from '../runs';
import { examine } from './examine';

const runs = defineRuns(integrityChecks, async (services, { run, report, finish }) => {
  const outcome = await examine(services, run.orgId, report);
  await finish(async () => outcome);
});

/** Of a record that is hidden from the viewer, a finding keeps only its place in the chain, or is left out. */
async function presentFinding(
  ctx: Reading,
  { seq, problem, register: name = '', recordId }: Finding,
): Promise<ShownFinding[]> {
  const register = registerNamed(name);
  if (register && recordId) {
    const kind = capitalised(register.noun.one);
    const record = await findVisible(ctx, register, recordId);
    if (record) return [{ seq, problem, register: name, recordId, title: `${kind}: ${fullTitleOf(register, record)}` }];
    const isMissing = (await ctx.tx.count(register, { where: is('id', recordId) })) === 0;
    if (isMissing && may(ctx.viewer, 'read', register))
      return [{ seq, problem, title: `${kind} that no longer exists` }];
  }
  return seq === undefined ? [] : [{ seq, problem }];
}

const summaryOf = (check: IntegrityCheck) => pick(check, [...shownRunFields, 'head', 'findingCount']);

async function present(ctx: Reading, check: IntegrityCheck): Promise<ShownCheck> {
  const findings = await Promise.all(check.findings.map((finding) => presentFinding(ctx, finding)));
  return { ...summaryOf(check), findings: findings.flat() };
}

const listing = {
  name: integrityChecks.name,
  fields: pick(integrityChecks.fields, [...shownRunFields, 'head', 'findingCount']),
  defaultSort: '-requestedAt',
};

export const integrityFeature: Feature = {
  jobs: runs.jobs,
  routes: [
    route({
      method: 'POST',
      path: '/integrity-checks',
      summary: 'Start a check of the log, the records and the files',
      roles: examiners,
      status: 201,
      answers: { one: listing },
      handle: async (ctx) => present(ctx, await runs.start(ctx)),
    }),
    route({
      method: 'GET',
      path: '/integrity-checks',
      summary: 'List integrity checks, newest first',
      roles: examiners,
      query: describeListParams(listing),
      answers: { page: listing },
      async handle(ctx, { query: { fields: _, ...params } }) {
        const page = await listPage(ctx, integrityChecks, params, everything, listing);
        return { ...page, items: page.items.map(summaryOf) };
      },
    }),
    route({
      method: 'GET',
      path: '/integrity-checks/:id',
      summary: 'Read one integrity check, with the findings that the caller may see',
      roles: examiners,
      answers: { one: listing },
      handle: async (ctx, { params }) => present(ctx, await loadRun(ctx, integrityChecks, params.id)),
    }),
  ],
};
