import { type ObjectSchema, type Schema, ValidationError } from 'yup';
import { type Fields, instant, type NewValuesOf, type ValuesOf } from './fields';
import { Problem } from './problem';
import { objectSchema } from './schemas';

/** The rules for a request body, shared by the form that fills it and the route that takes it. */
export type Input<T> = Schema<T> & Pick<ObjectSchema<object>, 'fields'>;

export type InputOf<S> = S extends Schema<infer T> ? T : never;

export function pick<T extends object, K extends keyof T>(from: T, names: readonly K[]): Pick<T, K> {
  return Object.fromEntries(names.map((name) => [name, from[name]])) as Pick<T, K>;
}

const shapeOf = (fields: Fields, mayOmit: (field: Fields[string]) => boolean) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      mayOmit(field) ? field.getSchema().optional() : field.getSchema(),
    ]),
  );

/** A body that gives these fields. Those with a blank value may be left out. */
export function input<F extends Fields>(fields: F): Input<NewValuesOf<F>> {
  return objectSchema(shapeOf(fields, (field) => 'blank' in field)) as unknown as Input<NewValuesOf<F>>;
}

/** A `PATCH` body: any of these fields, and the `updatedAt` that its sender saw. */
export function changesInput<F extends Fields>(fields: F) {
  const shape = { ...shapeOf(fields, () => true), updatedAt: instant('updatedAt').getSchema() };
  return objectSchema(shape) as unknown as Input<Partial<ValuesOf<F>> & { updatedAt: string }>;
}

const mostProblemsReported = 20;

/** Returns the value in its stored form, or throws a 400 that names each field at fault. */
export function check<T>(schema: Schema<T>, value: unknown): T {
  try {
    return schema.validateSync(value, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const firstByField = new Map<string, string>();
    for (const { path = '', message } of error.inner.length > 0 ? error.inner : [error]) {
      if (!firstByField.has(path)) firstByField.set(path, message);
    }
    const errors = [...firstByField].slice(0, mostProblemsReported).map(([field, message]) => ({ field, message }));
    throw new Problem(400, errors.map(({ message }) => message).join(' '), { errors });
  }
}
