import type { Input } from '@compliance/domain/records/input';
import { memoise, memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { ObjectSchema, Schema } from 'yup';

/** Requests choose the fields, so the number of schemas for one route needs a bound. */
const maxSchemaCount = 50;

/** Whether leaving the field out is always valid, and adds no default. */
const isOmittable = (field: Schema) =>
  field.deps.length === 0 && field.isValidSync(undefined) && field.cast(undefined) === undefined;

const getNarrower = memoiseByIdentity((schema: ObjectSchema<Record<string, unknown>>) => {
  const omittableNames = Object.keys(schema.fields).filter((name) => isOmittable(schema.fields[name] as Schema));
  const omitFields = memoise((names) => schema.omit(names.split(',')), maxSchemaCount);
  return (body: object) => omitFields(omittableNames.filter((name) => !(name in body)).join());
});

/**
 * Returns a schema that treats `body` as `schema` does, without the optional fields that `body` lacks. yup runs every
 * field's tests, which for a `PATCH` of one field is an eighth of the request's time.
 */
export const narrowInput = <T>(schema: Input<T>, body: object) =>
  getNarrower(schema as never)(body) as unknown as Input<T>;
