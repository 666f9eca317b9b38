import { type Fields, type NewValuesOf, type ValuesOf, withBlanks } from '../records/fields';
import { notFound } from '../records/problem';
import type { Moment } from '../time/dates';

/** What a rule needs in order to add child rows. */
export interface Occasion extends Moment {
  newId(): string;
}

type Sent<F extends Fields> = NewValuesOf<F> & { id?: string | null };
type Stored<F extends Fields> = ValuesOf<F> & { id: string };

/**
 * Turns the rows that a client sent into stored ones. A row is a held one if it has that id or, failing
 * that, the same signature, trying each in turn. It then keeps its id and whatever the client left out.
 */
export function withStableIds<F extends Fields>(
  fields: F,
  held: readonly Stored<F>[],
  sent: readonly Sent<F>[],
  signatures: readonly ((row: Sent<F>) => string)[],
  { newId }: Occasion,
): Stored<F>[] {
  if ((sent as unknown) === held) return [...held];
  const unclaimed = new Set(held);
  const claimed: (Stored<F> | undefined)[] = [];
  for (const signatureOf of [(row: Sent<F>) => row.id, ...signatures]) {
    if (unclaimed.size === 0) break;
    const alike = new Map<unknown, Stored<F>[]>();
    for (const row of unclaimed) {
      const signature = signatureOf(row);
      if (!alike.get(signature)?.push(row)) alike.set(signature, [row]);
    }
    sent.forEach((row, index) => {
      const match = claimed[index] ?? alike.get(signatureOf(row))?.shift();
      claimed[index] = match;
      if (match) unclaimed.delete(match);
    });
  }
  return sent.map((row, index) => ({
    id: claimed[index]?.id ?? newId(),
    ...withBlanks(fields, claimed[index] ? { ...claimed[index], ...row } : row),
  }));
}

export function rowWithId<R extends { id: string }>(rows: readonly R[], id: string): R {
  const row = rows.find((each) => each.id === id);
  if (!row) throw notFound();
  return row;
}
