import { documents } from '../documents/document';
import { modules } from '../modules';
import { visibleFields } from '../records/access';
import { type BaseRecord, formatReference, type Register, valueAt } from '../records/register';
import { wordsIn } from '../records/words';
import type { Viewer } from '../users/roles';
import { users } from '../users/user';
import { buildExcerpt } from './excerpt';

export const searchableRegisters: readonly Register[] = [...modules, documents, users];

export const maxHitsPerRegister = 5;

export interface Hit {
  register: string;
  id: string;
  title: string;
  /** The label of the record's status, or '' if its register has no status. */
  status: string;
  /** The match, if it is not in the title: `What happened: …on the wet floor`. Otherwise any description or due date. */
  excerpt: string;
  /** True if the query is the record's reference. */
  exact: boolean;
}

export interface SearchResults {
  /** Exact references first, then the newest matches of each register. */
  items: Hit[];
  /** The names of the registers that have more than `maxHitsPerRegister` matches. */
  more: string[];
}

/** Parses `INC-0042` or `inc 42` as one reference, and a bare `42` as that number in every register. */
export function parseReferences(query: string): { register: Register; reference: string }[] {
  const [, prefix, number] = /^(?:([a-z]+) )?(\d{1,12})$/.exec(wordsIn(query).join(' ')) ?? [];
  if (!number) return [];
  return searchableRegisters.flatMap((register) => {
    const { referencePrefix } = register;
    if (!referencePrefix || (prefix && prefix !== referencePrefix.toLowerCase())) return [];
    return { register, reference: formatReference(referencePrefix, Number(number)) };
  });
}

/** The fields that `buildHit` reads: searchable text, status, due date, and integers such as a version in the title. */
export const getHitFieldNames = (register: Register): string[] =>
  Object.entries(register.own)
    .filter(([, field]) => !field.internal)
    .filter(
      ([name, field]) =>
        field.search || ['status', 'dueDate'].includes(name) || field.kind === 'rows' || field.kind === 'integer',
    )
    .map(([name]) => name);

export function buildHit(
  register: Register,
  record: BaseRecord,
  { patterns, viewer, exact }: { patterns: readonly RegExp[]; viewer: Viewer; exact: boolean },
): Hit {
  const title = register.fullTitleOf?.(record) ?? register.titleOf(record);
  const { status } = register.own;
  return {
    register: register.name,
    id: record.id,
    title,
    status: (status?.kind === 'choice' && status.choices[String(valueAt(record, 'status'))]) || '',
    excerpt: buildExcerpt(visibleFields(register.own, viewer), record, patterns, title),
    exact,
  };
}
