import { type Fields, type NewValuesOf, type ValuesOf, withBlanks } from '../records/fields';
import { notFound } from '../records/problem';
import type { Moment } from '../time/dates';

/** What a rule needs in order to add child rows. */
export interface Occasion extends Moment {
  newId(): string;
  /** The change records past events, so `now` is not their time. */
  isImport?: boolean;
}

type Sent<F extends Fields> = NewValuesOf<F> & { id?: string | null };
type Stored<F extends Fields> = ValuesOf<F> & { id: string };

type GetSignature<F extends Fields> = (row: Sent<F>) => string;

/** Returns the element of `storedRows` that each of `inputRows` stands for, at the same index. */
function matchStoredRows<F extends Fields>(
  storedRows: readonly Stored<F>[],
  inputRows: readonly Sent<F>[],
  signatures: readonly GetSignature<F>[],
): (Stored<F> | undefined)[] {
  const unmatched = new Set(storedRows);
  const matches: (Stored<F> | undefined)[] = [];
  for (const getSignature of [(row: Sent<F>) => row.id, ...signatures]) {
    if (unmatched.size === 0) break;
    const rowsBySignature = new Map<unknown, Stored<F>[]>();
    for (const row of unmatched) {
      const signature = getSignature(row);
      if (!rowsBySignature.get(signature)?.push(row)) rowsBySignature.set(signature, [row]);
    }
    inputRows.forEach((row, index) => {
      const match = matches[index] ?? rowsBySignature.get(getSignature(row))?.shift();
      matches[index] = match;
      if (match) unmatched.delete(match);
    });
  }
  return matches;
}

/**
 * Turns the rows that a client sent into stored ones. A row is a held one if it has that id or, failing
 * that, the same signature, trying each in turn. It then keeps its id and whatever the client left out.
 */
export function withStableIds<F extends Fields>(
  fields: F,
  held: readonly Stored<F>[],
  sent: readonly Sent<F>[],
  signatures: readonly GetSignature<F>[],
  { newId }: Occasion,
): Stored<F>[] {
  if ((sent as unknown) === held) return [...held];
  const matches = held.length > 0 ? matchStoredRows(held, sent, signatures) : [];
  return sent.map((row, index) => {
    const match = matches[index];
    if (!match) return { id: newId(), ...withBlanks(fields, row) };
    return (row as unknown) === match ? match : { id: match.id, ...withBlanks(fields, { ...match, ...row }) };
  });
}

export function rowWithId<R extends { id: string }>(rows: readonly R[], id: string): R {
  const row = rows.find((each) => each.id === id);
  if (!row) throw notFound();
  return row;
}
