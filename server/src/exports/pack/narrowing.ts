import type { Scope } from '@compliance/domain/exports/export';
import { obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { everything, type Filter, oneOf, or } from '@compliance/domain/records/filter';
import { referencesIn } from '@compliance/domain/records/references';
import type { Register } from '@compliance/domain/records/register';
import { standardWithId } from '@compliance/domain/standards/standards';
import type { Reader } from '../../ports/store';

/**
 * The registers that, whole, are usual evidence for a standard. Nearly every standard has policies among its
 * evidence, so only those that its obligation links to count.
 */
export const registersServing = (standardId: string | null): string[] =>
  (standardWithId(standardId)?.registers ?? [])
    .map((name) => (name === 'workforce' ? 'workers' : name))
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
  return ({ name, own }) => {
    if (whole.includes(name)) return everything;
    if (name === policies.name) return oneOf('seriesId', linked);
    const pointing = Object.entries(own).filter(([, { kind }]) => kind === 'link' || kind === 'id');
    return or(oneOf('id', [...ids, ...linked]), ...pointing.map(([field]) => oneOf(field, ids)));
  };
}
