import fc from 'fast-check';
import { getSchemaType } from '../routes/requests';
import {
  awkwardTexts,
  boundaryDates,
  boundaryInstants,
  extremeNumbers,
  impossibleDates,
  invalidUrlParts,
  invalidValues,
  serialiseJson,
  unstorableTexts,
} from './values';

const pickFrom = (values) => fc.constantFrom(...values);

const pickWeighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** An object with one to `maxKeyCount` of the keys of `arbitraries`, if it has any. */
function pickSubset(arbitraries, maxKeyCount) {
  const keys = Object.keys(arbitraries);
  return fc
    .subarray(keys, { minLength: Math.min(1, keys.length), maxLength: Math.min(maxKeyCount, keys.length) })
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, arbitraries[name]]))));
}

/** `length` distinct three-byte characters, which PostgreSQL cannot compress into an index entry. */
const buildWideText = (length) =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + ((index * 7919) % 20_000))).join('');

function generateString({ format, maxLength = 200 }, ids) {
  if (format === 'uuid') return pickFrom(ids);
  if (format === 'date') return pickFrom(boundaryDates);
  if (format === 'date-time') return pickFrom(boundaryInstants);
  if (format === 'email') return fc.emailAddress().map((address) => address.replace(/@.*/, '@example.org'));
  const longTexts = [buildWideText(maxLength), 'W'.repeat(maxLength), 'W'.repeat(maxLength + 1)];
  return pickWeighted([6, pickFrom(awkwardTexts)], [1, pickFrom(longTexts)], [1, fc.string({ unit: 'binary' })]);
}

/** A value that fits `schema`, at or near its limits, so that it reaches the rules and the database. */
function generateFittingValue(schema, ids) {
  if (schema.enum) return pickFrom(schema.enum);
  switch (getSchemaType(schema)) {
    case 'string':
      return generateString(schema, ids);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return pickFrom([schema.minimum ?? 0, schema.maximum ?? 2 ** 31]);
    case 'array':
      return fc
        .tuple(fc.array(generateValue(schema.items, ids), { maxLength: 2 }), fc.boolean())
        .map(([items, hasDuplicates]) => (hasDuplicates ? [...items, ...items] : items));
    case 'object':
      return fc.record(generateProperties(schema, ids), { requiredKeys: schema.required ?? [] });
    default:
      return fc.jsonValue({ maxDepth: 3 });
  }
}

const generateValue = (schema, ids) =>
  pickWeighted([12, generateFittingValue(schema, ids)], [1, fc.constant(null)], [3, pickFrom(invalidValues)]);

const generateProperties = ({ properties = {} }, ids) =>
  Object.fromEntries(Object.entries(properties).map(([name, schema]) => [name, generateValue(schema, ids)]));

/** Percent-encoded text for a path or query parameter. Its description, or the field that it filters, gives its values. */
function generateUrlPart({ name, description = '' }, itemSchema, ids) {
  const fieldSchema = itemSchema?.properties[name.replace(/(From|To)$/, '')];
  const keywords = ['true', ...(description.match(/[\w-]+/g) ?? [])];
  const plausibleTexts = [...boundaryDates, ...boundaryInstants, ...ids, 'true', 'none', '1', '1900', '2999'];
  const cursors = fc
    .tuple(pickFrom([...invalidValues, ...plausibleTexts, ...awkwardTexts]), pickFrom([...ids, ...unstorableTexts]))
    .map((position) => Buffer.from(serialiseJson(position)).toString('base64url'));
  const fittingTexts = fieldSchema
    ? generateFittingValue(fieldSchema.items ?? fieldSchema, ids).map(String)
    : pickFrom(['asAt', 'from', 'to'].includes(name) ? [...boundaryDates, ...boundaryInstants] : keywords);
  const texts = pickWeighted(
    [12, name === 'cursor' ? cursors : fittingTexts],
    [4, pickFrom(plausibleTexts)],
    [3, pickFrom([...awkwardTexts, ...impossibleDates, ...extremeNumbers])],
  );
  return pickWeighted([10, texts.map(encodeURIComponent)], [1, pickFrom(invalidUrlParts)]);
}

const commonListParameters = ['q', 'sort', 'cursor', 'view', 'asAt', 'fields'];

const headerValues = {
  'content-type': ['text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';', ''],
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic %'],
  cookie: ['sign-in=%', 'sign-in=%00; =;;'],
  range: ['bytes=9-1', 'bytes=-0'],
  'user-agent': ['\xff'.repeat(4000)],
  'x-app-version': ['', '9'.repeat(400), '\xff'],
  'x-request-id': ['"\\\xff'],
};

/**
 * Changes to a valid request for one OpenAPI operation: `fields` are merged into its body, unless `wholeBody` replaces
 * it, and `insertion` goes into a body of bytes.
 * Most change only a few things, since the first fault in a request hides the rest. `ids` are those of real records.
 */
export function generateMutation({ parameters, bodySchema, itemSchema }, ids) {
  const generateParameters = (matches) =>
    Object.fromEntries(
      parameters.filter(matches).map((parameter) => [parameter.name, generateUrlPart(parameter, itemSchema, ids)]),
    );
  const pickRarely = (arbitrary, defaultValue) => pickWeighted([15, fc.constant(defaultValue)], [1, arbitrary]);
  const queryParameters = generateParameters((parameter) => parameter.in === 'query');
  const commonParameters = generateParameters(({ name }) => commonListParameters.includes(name));
  const headers = Object.fromEntries(Object.entries(headerValues).map(([name, values]) => [name, pickFrom(values)]));
  const pathMutation = fc.record(generateParameters((parameter) => parameter.in === 'path'));
  const hasOtherInput = bodySchema || Object.keys(queryParameters).length > 0;
  return fc.record({
    params: hasOtherInput ? pickRarely(pathMutation, {}) : pickWeighted([4, pathMutation], [1, fc.constant({})]),
    // A name that is picked twice is sent twice.
    queryEntries: fc
      .array(fc.oneof(pickSubset(queryParameters, 1), pickSubset(commonParameters, 1)), { minLength: 1, maxLength: 2 })
      .map((subsets) => subsets.flatMap(Object.entries)),
    fields: pickSubset(generateProperties(bodySchema ?? {}, ids), 3),
    wholeBody: pickRarely(pickFrom(invalidValues), undefined),
    insertion: fc.record({
      offset: fc.nat(),
      content: fc.oneof(
        fc.uint8Array(),
        pickFrom([...awkwardTexts, ...unstorableTexts, ...invalidUrlParts, ...extremeNumbers]),
      ),
    }),
    headers: pickRarely(pickSubset(headers, 1), {}),
    roleIndex: fc.nat(),
  });
}
