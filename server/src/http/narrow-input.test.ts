import { check } from '@compliance/domain/records/input';
import fc from 'fast-check';
import { features } from '../features';
import { narrowInput } from './narrow-input';

const sampleValues = [null, '', 'Text', true, false, 3, [], {}, '2027-01-31', '2027-01-31T04:15:00.000Z'];

const routesWithBody = features.flatMap(({ routes = [] }) => routes).filter(({ body }) => body);

function getOutcome(schema, body) {
  try {
    return { value: check(schema, body) };
  } catch (error) {
    return { errors: new Set(error.extras.errors) };
  }
}

test.each(routesWithBody)('$method $path validates a body the same after narrowing', ({ body: schema }) => {
  const fieldName = fc.constantFrom(...Object.keys(schema.fields), 'unknownField');
  const anyBody = fc.dictionary(fieldName, fc.constantFrom(...sampleValues), { maxKeys: 4, noNullPrototype: true });
  for (const body of fc.sample(anyBody, { seed: 1, numRuns: 30 })) {
    expect(getOutcome(narrowInput(schema, body), body)).toEqual(getOutcome(schema, body));
  }
});
