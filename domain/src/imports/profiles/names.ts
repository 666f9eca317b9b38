import * as field from '../../records/fields';
import type { Draft, FieldHints } from '../profile';
import { splitList, truncate } from '../text';

export const namePartFields = {
  firstName: field.optional(field.text('First name')),
  middleName: field.optional(field.text('Middle name')),
  lastName: field.optional(field.text('Last name')),
};

export const otherPeopleWords =
  'emergency, kin, nok, manager, supervisor, referee, preferred, previous, participant, client';

export const namePartHints: Readonly<Record<string, FieldHints>> = {
  firstName: {
    headings: 'first name, given name, forename, christian name, =first, =given, =fname, ~preferred first name',
    excludedWords: `${otherPeopleWords}, aid`,
  },
  lastName: { headings: 'last name, surname, family name, =last, =family, =lname', excludedWords: otherPeopleWords },
};

/** Hints for the name parts of one kind of person, among several that a sheet names: "Client first name". */
export function createNamePartHints(people: string): Record<string, FieldHints> {
  const combine = (parts: string, marker = '') =>
    splitList(people)
      .flatMap((person) => splitList(parts).map((part) => `${marker}${person} ${part}`))
      .join();
  return {
    firstName: { headings: `${combine('first name, given name')}, ${combine('first', '=')}, =first name, =first` },
    lastName: {
      headings: `${combine('last name, surname, family name')}, ${combine('last', '=')}, =last name, =surname, =last`,
    },
  };
}

/** Joins name parts into `key`. Beside a surname column, a column headed "Name" can hold the first name alone. */
export function deriveFullName({ values }: Draft, key: string): void {
  if (!values.firstName && !values.lastName) return;
  const getPart = (name: string) => (/\p{L}/u.test(String(values[name] ?? '')) ? String(values[name]) : '');
  const [full, first, middle, last] = [getPart(key), getPart('firstName'), getPart('middleName'), getPart('lastName')];
  if (full && ((first && last) || full.includes(first || last))) return;
  const parts = [first || full, middle, last || full].filter(Boolean);
  if (parts.length > 0) values[key] = truncate(parts.join(' '), field.limits.text);
}
