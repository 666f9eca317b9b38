import type { Field } from './fields';
import { memoiseOnce } from './memoise';
import type { Register } from './register';

/** Common names that are neither a register's `name` nor its singular noun. */
const extraAliases: Readonly<Record<string, readonly string[]>> = {
  workers: ['WorkerRecord', 'workforce'],
  acknowledgements: ['PolicyAck'],
};

const normaliseAlias = (alias: string) => alias.toLowerCase().replace(/[\s_-]/g, '');

const listAliases = ({ name, noun }: Register) => [name, noun.one, ...(extraAliases[name] ?? [])].map(normaliseAlias);

/** Makes a field that holds a register's `name` also accept an alias, so that `Incident` is read as `incidents`. */
export function acceptRegisterAliases(registers: readonly Register[], field: Field<string>): Field<string> {
  const resolveAlias = (alias: string) =>
    registers.find((register) => listAliases(register).includes(normaliseAlias(alias)))?.name ?? alias;
  const getSchema = memoiseOnce(() =>
    field.getSchema().transform((value: unknown) => (typeof value === 'string' ? resolveAlias(value) : value)),
  );
  return { ...field, getSchema };
}
