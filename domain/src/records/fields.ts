import { mixed, type Schema, type StringSchema } from 'yup';
import type { Day, Instant } from '../time/dates';
import type { Role } from '../users/roles';
import { memoiseByIdentity, memoiseOnce } from './memoise';
import {
  booleanSchema,
  choiceSchema,
  daySchema,
  idSchema,
  instantSchema,
  integerSchema,
  listSchema,
  objectSchema,
  textSchema,
} from './schemas';

export interface FieldTraits {
  /** Its words are found by `q`. */
  search?: boolean;
  /** It has an index for sorting, and screens offer that order. */
  sort?: boolean;
  /** The field that gives this one's order, as a risk's `score` does for its `level`. */
  sortedBy?: string;
  /** Hidden from staff: never sent to them, and never part of their search, filter or sort. */
  restricted?: boolean;
  /** Identifies a user: the log says only that it changed, and past versions do not hold it. */
  personal?: boolean;
  /** Bookkeeping that means nothing to a reader: left out of history, the conflict view and reports. */
  internal?: boolean;
}

export type FieldKind =
  | { kind: 'text'; long: boolean; max: number }
  | { kind: 'date' | 'instant' | 'boolean' | 'document' | 'json' }
  | { kind: 'id' /** The field that names the register that it points into. */; registerIn?: string }
  | { kind: 'integer' /** A name for each step of a scale. */; names?: Readonly<Record<number, string>> }
  | { kind: 'choice' /** Each stored value with its name for people. */; choices: Readonly<Record<string, string>> }
  | {
      kind: 'user' /** When newly set, it must name an active user with one of these roles. */;
      roles?: readonly Role[];
    }
  | { kind: 'link' /** The name of the register that it points into. */; register: string }
  | { kind: 'list'; item: Field }
  | { kind: 'rows'; fields: Fields; max: number };

/** One field of a record: what it is called, what it holds, and how input for it is checked. */
export type Field<T = unknown> = FieldKind &
  FieldTraits & {
    label: string;
    blank?: T;
    /** Built on first use, because building every field's schema would slow the app's start. */
    getSchema(): Schema<T>;
  };

export type Fields = Readonly<Record<string, Field>>;

/** A field that a new record may leave out. */
export type Blankable<T> = Field<T> & { blank: T };

export type ValueOf<F> = F extends { getSchema(): Schema<infer T> } ? T : never;
export type ValuesOf<F extends Fields> = { -readonly [K in keyof F]: ValueOf<F[K]> };

type BlankableKeys<F extends Fields> = { [K in keyof F]: F[K] extends { blank: unknown } ? K : never }[keyof F];

/** What it takes to make a new record: every field, bar those that have a blank value. */
export type NewValuesOf<F extends Fields> = Omit<ValuesOf<F>, BlankableKeys<F>> & Partial<ValuesOf<F>>;

export const limits = {
  text: 200,
  longText: 20_000,
  listItems: 200,
  childRows: 500,
  childRowsJsonLength: 500_000,
} as const;

type Sized = FieldTraits & { max?: number };

const textOf =
  (long: boolean, usualMax: number) =>
  (label: string, { max = usualMax, ...traits }: Sized = {}): Field<string> => ({
    kind: 'text',
    long,
    max,
    label,
    getSchema: memoiseOnce(() => textSchema(label, max)),
    ...traits,
  });

const simple =
  <T>(kind: 'date' | 'instant' | 'boolean' | 'id' | 'document', schemaFor: (label: string) => Schema<T>) =>
  (label: string, traits: FieldTraits = {}): Field<T> => ({
    kind,
    label,
    getSchema: memoiseOnce(() => schemaFor(label)),
    ...traits,
  });

export const text = textOf(false, limits.text);
export const longText = textOf(true, limits.longText);
export const date = simple<Day>('date', daySchema);
export const instant = simple<Instant>('instant', instantSchema);
export const yesNo = simple<boolean>('boolean', booleanSchema);

/** An id that the save path does not follow. */
export const id = simple<string>('id', idSchema);

/** The id of a document. Whoever sets it must be able to see that document. */
export const document = simple<string>('document', idSchema);

export function integer(
  label: string,
  { min, max, ...traits }: FieldTraits & { min: number; max: number; names?: Readonly<Record<number, string>> },
): Field<number> {
  return { kind: 'integer', label, getSchema: memoiseOnce(() => integerSchema(label, min, max)), ...traits };
}

export function choice<V extends string>(
  label: string,
  choices: Readonly<Record<V, string>>,
  traits: FieldTraits = {},
): Field<V> {
  const getSchema = memoiseOnce(() => choiceSchema(label, Object.keys(choices) as V[]) as unknown as Schema<V>);
  return { kind: 'choice', label, choices, getSchema, ...traits };
}

export function user(label: string, traits: FieldTraits & { roles?: readonly Role[] } = {}): Field<string> {
  return { kind: 'user', label, getSchema: memoiseOnce(() => idSchema(label)), ...traits };
}

/** The id of a record in another register. Whoever sets it must be able to see that record. */
export function link(label: string, register: string, traits: FieldTraits = {}): Field<string> {
  return { kind: 'link', label, register, getSchema: memoiseOnce(() => idSchema(label)), ...traits };
}

/** A link into whichever register another field names. The two are set together or not at all. */
export function linkInto(label: string, registerIn: string, traits: FieldTraits = {}): Field<string> {
  return { kind: 'id', label, registerIn, getSchema: memoiseOnce(() => idSchema(label)), ...traits };
}

export function list<T>(
  label: string,
  item: Field<T>,
  { max = limits.listItems, ...traits }: Sized = {},
): Blankable<T[]> {
  const getSchema = memoiseOnce(() => listSchema(label, item.getSchema(), max));
  return { kind: 'list', label, item, getSchema, blank: [], ...traits };
}

/** Child rows, such as notes or credentials. Each has an `id` that it keeps for life. */
export function rows<F extends Fields>(
  label: string,
  ownFields: F,
  { max = limits.childRows, ...traits }: Sized = {},
): Blankable<(ValuesOf<F> & { id: string })[]> {
  const fields: Fields = { id: id('Id', { internal: true }), ...ownFields };
  const getSchema = memoiseOnce(() => {
    const shape = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.getSchema()]));
    const row = objectSchema(shape, label) as unknown as Schema<ValuesOf<F> & { id: string }>;
    return listSchema(label, row, max);
  });
  return { kind: 'rows', label, fields, max, getSchema, blank: [], ...traits };
}

/** A value that the server builds itself and stores whole. */
export function json<T>(label: string, traits: FieldTraits = {}): Field<T> {
  return { kind: 'json', label, getSchema: memoiseOnce(() => mixed() as unknown as Schema<T>), ...traits };
}

/** The field may be null, and starts so. */
export const optional = <T>(field: Field<T>): Blankable<T | null> => ({
  ...field,
  getSchema: memoiseOnce(() => field.getSchema().nullable()),
  blank: null,
});

/** The text may be empty, and starts so. */
export const orEmpty = (field: Field<string>): Blankable<string> => ({
  ...field,
  getSchema: memoiseOnce(() =>
    (field.getSchema() as StringSchema)
      .notRequired()
      .transform((value: unknown) => value ?? '')
      .defined()
      .nonNullable(),
  ),
  blank: '',
});

export const startingAs = <T>(blank: NoInfer<T>, field: Field<T>): Blankable<T> => ({ ...field, blank });

export type FieldEntries = readonly [name: string, field: Field][];

/** `Object.entries`, computed once for each declaration, because a bulk save iterates the fields for every record. */
export const listFieldEntries = memoiseByIdentity((fields: Fields): FieldEntries => Object.entries(fields));

/** The entries of the fields that are not `internal`. */
export const listReadableFields = memoiseByIdentity(
  (fields: Fields): FieldEntries => listFieldEntries(fields).filter(([, field]) => !field.internal),
);

/** Fills in the blank value of each field that was left out, and drops whatever is not a field. */
export function withBlanks<F extends Fields>(fields: F, values: NewValuesOf<F>): ValuesOf<F> {
  const given: Record<string, unknown> = values;
  const whole: Record<string, unknown> = {};
  for (const name in fields) whole[name] = given[name] === undefined ? fields[name]?.blank : given[name];
  return whole as ValuesOf<F>;
}
