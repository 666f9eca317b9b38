import { obligations } from '@compliance/domain/obligations/obligation';
import { organisations } from '@compliance/domain/organisation/organisation';
import { isNot } from '@compliance/domain/records/filter';
import { type AnswersInput, withAnswers } from '@compliance/domain/standards/inputs';
import {
  type LoadedStandards,
  type LoadOutcome,
  obligationFrom,
  outcomeOfLoading,
  scopeOf,
} from '@compliance/domain/standards/scope';
import type { Context, Reading } from '../context';
import { saveOrganisation } from '../organisation/commands';
import { loadToChange } from '../records/load';
import { newRecord, saveAll } from '../records/save';

export async function loadedStandards({ tx }: Reading): Promise<LoadedStandards> {
  const found = await tx.find(obligations, { where: isNot('standardId', null), fields: ['standardId', 'deletedAt'] });
  return Object.fromEntries(found.map(({ standardId, deletedAt }) => [standardId, deletedAt ? 'deleted' : 'present']));
}

/**
 * Keeps the answers, and adds an obligation for each standard that follows from them and has never had one. It
 * changes no obligation, so a deleted one stays deleted. The organisation's lock makes two loads take turns.
 */
export async function loadStandards(ctx: Context, input: AnswersInput): Promise<LoadOutcome> {
  const before = await loadToChange(ctx, organisations, ctx.tx.orgId);
  const answers = await saveOrganisation(ctx, before, withAnswers(before, input));
  const loaded = await loadedStandards(ctx);
  const additions = scopeOf(answers).flatMap((module) =>
    module.standards
      .filter(({ id }) => !loaded[id])
      .map((standard) => ({ before: null, after: newRecord(ctx, obligations, obligationFrom(module, standard)) })),
  );
  await saveAll(ctx, obligations, additions);
  return outcomeOfLoading(answers, loaded);
}
