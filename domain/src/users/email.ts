import { type Field, text } from '../records/fields';
import { memoiseOnce } from '../records/memoise';
import { textSchema } from '../records/schemas';

const label = 'E-mail address';
const max = 254;

/** Stored and compared trimmed and in lower case. */
export const emailAddress: Field<string> = {
  ...text(label, { max }),
  getSchema: memoiseOnce(() =>
    textSchema(label, max)
      .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
      .email('Enter an e-mail address like name@example.org.'),
  ),
};
