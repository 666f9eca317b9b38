import type { Field, Fields } from '@compliance/domain/records/fields';
import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import { capitalised, type Wording, wordValue } from '@compliance/domain/records/wording';
import { isDay, parseInstant } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import { type Option, optionsOf } from '../../ui';
import type { Person } from '../people';

/** A query parameter that takes one of some options, or several of them. */
export interface OptionFilter {
  param: string;
  label: string;
  options: readonly Option[];
  /** For a choice, a number or an id. Text and `view` take one value. */
  multiple?: boolean;
  /** What the list shows when none is chosen. "Any" if left out. */
  anyLabel?: string;
}

/** A date field, filtered by its `From` and `To` parameters. */
export interface RangeFilter {
  param: string;
  label: string;
  options?: undefined;
}

export type ListFilter = OptionFilter | RangeFilter;

const itemOf = (field: Field) => (field.kind === 'list' ? field.item : field);

const getPersonOptions = memoiseByIdentity((people: readonly Person[]) =>
  people.map(({ id, name }) => ({ value: id, label: name })),
);

/** The filter that a declared field offers. */
export function filterOn(param: string, fields: Fields, people: readonly Person[]): ListFilter {
  const field = fields[param];
  if (!field) throw new Error(`There is no field "${param}" to filter by.`);
  const [named, item] = [{ param, label: field.label }, itemOf(field)];
  if (item.kind === 'date' || item.kind === 'instant') return named;
  if (item.kind === 'boolean') return { ...named, options: optionsOf({ true: 'Yes', false: 'No' }) };
  if (item.kind === 'choice') return { ...named, multiple: true, options: optionsOf(item.choices) };
  if (item.kind === 'integer' && item.names)
    return { ...named, multiple: true, options: optionsOf<string>(item.names) };
  if (item.kind === 'user') return { ...named, multiple: true, options: getPersonOptions(people) };
  throw new Error(`A filter on "${param}" needs its options given.`);
}

/** A filter on a free-text field, offering the organisation's own list. */
export const textFilter = (param: string, label: string, names: readonly string[]): OptionFilter => ({
  param,
  label,
  options: names.map((name) => ({ value: name, label: name })),
});

const spelledOut = (name: string) => capitalised(name.replace(/[-_]|(?=[A-Z])/g, ' ').toLowerCase());

function wordGiven(field: Field, text: string, wording: Wording): string {
  if (field.kind === 'text') return text;
  const wordPart = (part: string) => {
    if (part === 'none' && field.blank === null) return 'None';
    if (isDay(part)) return formatDay(part);
    if (field.kind === 'date' || field.kind === 'instant')
      return parseInstant(part) ? formatInstant(part, wording.timeZone) : part;
    return wordValue(field, field.kind === 'boolean' ? part === 'true' : part, wording) || 'Chosen';
  };
  return [...new Set(text.split(',').map(wordPart))].join(', ');
}

/** Any parameter of a list's address in words, also one that a dashboard or chart put there. */
export function wordFilter(
  param: string,
  text: string,
  filters: readonly ListFilter[],
  fields: Fields,
  wording: Wording,
): string {
  const filter = filters.find((candidate) => candidate.param === param);
  const given = filter?.options && filter.multiple ? text.split(',') : [text];
  const names = given.map((value) => filter?.options?.find((option) => option.value === value)?.label);
  if (filter && names.every(Boolean)) return `${filter.label}: ${names.join(', ')}`;
  const [, name = param, end] = (!Object.hasOwn(fields, param) && /^(.+)(From|To)$/.exec(param)) || [];
  const field = Object.hasOwn(fields, name) ? fields[name] : undefined;
  if (!field) return param === 'view' ? spelledOut(text) : `${spelledOut(param)}: ${text}`;
  const { label } = filters.find((candidate) => candidate.param === name) ?? field;
  return `${label}${end ? ` ${end.toLowerCase()}` : ':'} ${wordGiven(itemOf(field), text, wording)}`;
}
