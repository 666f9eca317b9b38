import { array, boolean, type Message, number, type ObjectShape, object, type Schema, string } from 'yup';
import { isDay, parseInstant } from '../time/dates';

// The yup schemas behind each kind of field. Messages name the field and never repeat the value.
// Outside `withMutation` each call clones the schema, which for hundreds of fields slows the app's start.

const idShape = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isId = (value: unknown): value is string => typeof value === 'string' && idShape.test(value);

const missing = (label: string) => `${label} is required.`;

export const unknownId = (label: string) => `${label} was not found in your organisation.`;

export const textSchema = (label: string, max: number) =>
  string().withMutation((schema) =>
    schema
      .typeError(`${label} must be text.`)
      .transform((value: unknown) => (typeof value === 'string' ? value.trim() : value))
      .max(max, `${label} must be ${max} characters or fewer.`)
      .required(missing(label)),
  );

const shaped = (label: string, message: Message, fits: (value: string) => boolean) =>
  string().withMutation((schema) =>
    schema
      .typeError(message)
      .transform((value: unknown) => (value === '' ? null : value))
      .test({ name: 'shape', message, skipAbsent: true, test: (value) => fits(value ?? '') })
      .defined(missing(label))
      .nonNullable(missing(label)),
  );

export const idSchema = (label: string) =>
  shaped(label, unknownId(label), isId).withMutation((schema) => schema.meta({ jsonSchema: { format: 'uuid' } }));

export const daySchema = (label: string) =>
  shaped(label, `${label} must be a real date.`, isDay).withMutation((schema) =>
    schema.meta({ jsonSchema: { format: 'date' } }),
  );

/** A form passes on a date without a time, or a time without a date, as it was typed. */
function describeInvalidInstant(label: string, value: unknown): string {
  if (typeof value === 'string' && isDay(value)) return `${label} needs a time as well as a date.`;
  if (typeof value === 'string' && !value.includes('T')) return `${label} must be a real date and time.`;
  return `${label} must be a real date and time, with its time zone.`;
}

export const instantSchema = (label: string) =>
  shaped(
    label,
    ({ value }) => describeInvalidInstant(label, value),
    (value) => parseInstant(value) !== null,
  ).withMutation((schema) =>
    schema
      .transform((value: unknown) => (typeof value === 'string' ? (parseInstant(value) ?? value) : value))
      .meta({ jsonSchema: { format: 'date-time' } }),
  );

export function choiceSchema<V extends string>(label: string, values: V[]) {
  const message = `${label} must be one of: ${values.join(', ')}.`;
  return shaped(label, message, () => true).withMutation((schema) => schema.oneOf(values, message));
}

export const booleanSchema = (label: string) =>
  boolean().withMutation((schema) => schema.strict().typeError(`${label} must be yes or no.`).required(missing(label)));

export function integerSchema(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return number().withMutation((schema) =>
    schema.strict().typeError(message).integer(message).min(min, message).max(max, message).required(missing(label)),
  );
}

export const listSchema = <T>(label: string, item: Schema<T>, max: number) =>
  array(item).withMutation((schema) =>
    schema
      .typeError(`${label} must be a list.`)
      // yup checks every item of a list that is too long. One past `max` is enough to refuse it.
      .transform((value: unknown) => (Array.isArray(value) && value.length > max ? value.slice(0, max + 1) : value))
      .max(max, `${label} can hold at most ${max} items.`)
      .required(missing(label)),
  ) as Schema<T[]>;

/** An object that refuses, by name, any field that it does not declare. */
export const objectSchema = <S extends ObjectShape>(shape: S, label = 'The request') =>
  object(shape).withMutation((baseSchema) =>
    baseSchema
      .typeError(`${label} must be a set of fields.`)
      .nonNullable(`${label} must be a set of fields.`)
      .test('known fields', (value, { schema, path, createError }) => {
        const stray = Object.keys(value ?? {}).find((name) => !Object.hasOwn(schema.fields, name));
        if (stray === undefined) return true;
        const name = stray.slice(0, 60);
        return createError({ path: path ? `${path}.${name}` : name, message: () => `"${name}" cannot be set here.` });
      }),
  );
