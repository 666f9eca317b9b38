import type { Scope } from '@compliance/domain/exports/export';
import { obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { positions } from '@compliance/domain/positions/position';
import { everything, type Filter, is, nothing, oneOf, or } from '@compliance/domain/records/filter';
import { referencesIn } from '@compliance/domain/records/references';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { standardWithId } from '@compliance/domain/standards/standards';
import { tasks } from '@compliance/domain/tasks/task';
import { workers } from '@compliance/domain/workers/worker';
import type { Reader } from '../../ports/store';
import { fullTitleOf } from '../names';

/**
 * The registers that, whole, are usual evidence for a standard. Nearly every standard has policies among its
 * evidence, so only those that its obligation links to count.
 */
export const registersServing = (standardId: string | null): string[] =>
  (standardWithId(standardId)?.registers ?? [])
    .flatMap((name) => (name === 'workforce' ? [workers.name, positions.name] : name))
    .filter((name) => name !== policies.name);

/** For each register, the records that the chosen standards or records leave in. */
export async function narrowingOf(
  tx: Reader,
  { standardIds, recordIds }: Scope,
): Promise<(register: Register) => Filter> {
  if (recordIds.length > 0) return () => oneOf('id', recordIds);
  if (standardIds.length === 0) return () => everything;
  const chosen = await tx.find(obligations, { where: oneOf('standardId', standardIds) });
  const ids = chosen.map(({ id }) => id);
  const linked = chosen.flatMap((obligation) => referencesIn(obligations.own, obligation).map(({ id }) => id));
  const whole = standardIds.flatMap(registersServing);
  const needsMonthlyReports = standardIds.some((id) => standardWithId(id)?.registers.includes('restrictive-practices'));
  return ({ name, own }) => {
    if (whole.includes(name)) return everything;
    if (name === policies.name) return oneOf('seriesId', linked);
    const pointing = Object.entries(own).filter(([, { kind }]) => kind === 'link' || kind === 'id');
    const monthlyReports = needsMonthlyReports && name === tasks.name ? is('duty', 'monthly_report') : nothing;
    return or(oneOf('id', [...ids, ...linked]), monthlyReports, ...pointing.map(([field]) => oneOf(field, ids)));
  };
}

/**
 * The name for a linked record that the pack does not hold. A title can quote a complaint or name a worker, so it is
 * given only if the dates alone excluded the record. A sample of chosen records names no other record at all.
 */
export function getExcludedTitle(scope: Scope, register: Register, record: BaseRecord): string | undefined {
  if (scope.recordIds.length > 0) return undefined;
  const isRegisterInScope = scope.standardIds.length === 0 && scope.modules.includes(register.name);
  return isRegisterInScope ? fullTitleOf(register, record) : (valueAt(record, 'reference') as string | undefined);
}
