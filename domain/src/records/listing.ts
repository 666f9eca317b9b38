import { endOfDay, isDay, type Moment, startOfDay } from '../time/dates';
import { seesRestricted, type Viewer } from '../users/roles';
import { visibleFields } from './access';
import type { Field, Fields } from './fields';
import { and, atLeast, atMost, contains, type Filter, is, oneOf, or, type Scalar, type Sort } from './filter';
import { check } from './input';
import { memoiseByIdentity } from './memoise';
import { invalid, Problem } from './problem';
import type { Collection, RegisterRules } from './register';
import { searchFor } from './words';

/** What `GET` on a register answers. */
export interface Page<T> {
  items: T[];
  nextCursor: string | null;
  /** The length of the whole list, when asked for with `count=true`, or with `count=capped` up to `countCap`. */
  total?: number;
}

export const countCap = 1000;

export type ListParams = Readonly<Record<string, string | string[] | undefined>>;

export type Listable = Collection & Pick<RegisterRules<never, never>, 'views' | 'defaultSort'>;

const fieldNamed = (fields: Fields, name: string) => (Object.hasOwn(fields, name) ? fields[name] : undefined);

const isOrdinal = ({ kind }: Field) => kind === 'date' || kind === 'instant' || kind === 'integer';

const isSortable = (field: Field) => Boolean(field.sort || field.sortedBy) || isOrdinal(field);

const getValueSchema = memoiseByIdentity(({ getSchema, label }: Field) =>
  getSchema().nonNullable(`${label} needs a value.`),
);

function readValue(param: string, field: Field, text: string): Scalar {
  const typed: Partial<Record<Field['kind'], Scalar>> = {
    integer: Number(text),
    boolean: text === 'true' || (text !== 'false' && text),
  };
  try {
    return check(getValueSchema(field), typed[field.kind] ?? text) as Scalar;
  } catch (error) {
    throw error instanceof Problem ? invalid(param, error.message) : error;
  }
}

/** `status=open,done` or a repeated parameter gives a choice of values, and `none` means not set. */
function valueFilter(name: string, field: Field, given: string[]): Filter {
  const item = field.kind === 'list' ? field.item : field;
  const texts = item.kind === 'text' ? given : given.flatMap((text) => text.split(','));
  if (field.kind === 'list') return or(...texts.map((text) => contains(name, readValue(name, item, text))));
  const meansUnset = (text: string) => text === 'none' && field.blank === null;
  const values = texts.filter((text) => !meansUnset(text)).map((text) => readValue(name, field, text));
  return or(oneOf(name, values), ...texts.filter(meansUnset).map(() => is(name, null)));
}

/** `dueDateFrom` and `dueDateTo` include both ends. For a time, a date means that whole day. */
function rangeFilter(fields: Fields, param: string, text: string, { timeZone }: Moment): Filter | undefined {
  const [, name = '', end] = /^(.+)(From|To)$/.exec(param) ?? [];
  const field = fieldNamed(fields, name);
  if (!field || !isOrdinal(field)) return undefined;
  const [bound, edgeOfDay] = end === 'From' ? [atLeast, startOfDay] : [atMost, endOfDay];
  return bound(
    name,
    field.kind === 'instant' && isDay(text) ? edgeOfDay(text, timeZone) : readValue(param, field, text),
  );
}

function filterFor(list: Listable, param: string, given: string[], viewer: Viewer, moment: Moment): Filter {
  if (param === 'q') return searchFor(given.join(' '), seesRestricted(viewer));
  const fields = visibleFields(list.fields, viewer);
  const field = fieldNamed(fields, param);
  if (field && field.kind !== 'rows' && field.kind !== 'json') return valueFilter(param, field, given);
  const views = new Map(Object.entries(list.views ?? {}));
  return and(
    ...given.map((text) => {
      const filter = param === 'view' ? views.get(text)?.(moment, viewer) : rangeFilter(fields, param, text, moment);
      if (filter) return filter;
      if (param === 'view') throw invalid(param, `view must be one of: ${[...views.keys()].join(', ')}.`);
      throw invalid(param, `This list cannot be filtered by "${param.slice(0, 60)}".`);
    }),
  );
}

/** Turns a list's `q`, `view`, `sort` and field filters into what a store applies. Empty ones are passed over. */
export function readListParams(
  list: Listable,
  { sort, ...filters }: ListParams,
  viewer: Viewer,
  moment: Moment,
): { where: Filter; sort: Sort } {
  const parts = Object.entries(filters).flatMap(([param, value]) => {
    const given = [value ?? []].flat().filter((text) => text.trim() !== '');
    return given.length === 0 ? [] : filterFor(list, param, given, viewer, moment);
  });
  return { where: and(...parts), sort: readSort(visibleFields(list.fields, viewer), String(sort || list.defaultSort)) };
}

/** The fields that have an index for sorting, and any other date, instant or integer. */
export const listSortableFields = (fields: Fields) =>
  Object.entries(fields).flatMap(([name, field]) => (isSortable(field) ? name : []));

function readSort(fields: Fields, text: string): Sort {
  const name = text.replace(/^-/, '');
  const field = fieldNamed(fields, name);
  if (field && isSortable(field)) return { field: field.sortedBy ?? name, descending: text !== name };
  const names = listSortableFields(fields).join(', ');
  throw invalid('sort', `sort must be one of: ${names}. Put "-" in front for descending order.`);
}
