import { invalid } from '@compliance/domain/records/problem';

export const maxBodyBytes = 1024 * 1024;
const maxDepth = 8;
const maxValues = 20_000;

/** Refuses, by field, what no record could hold: broken text, deep nesting and floods of values. */
export function requireStorable(sent: unknown): void {
  let values = 0;
  const visit = (value: unknown, path: string, depth: number): void => {
    const refusal = (message: string) => invalid(path.slice(0, 100).toWellFormed(), message);
    if (++values > maxValues) throw refusal(`A request can hold at most ${maxValues} values.`);
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw refusal('This text holds a character that cannot be stored: a NUL, or half of a surrogate pair.');
    }
    if (value === null || typeof value !== 'object') return;
    if (depth >= maxDepth) throw refusal(`A request can be nested at most ${maxDepth} deep.`);
    for (const [name, member] of Object.entries(value)) {
      // yup takes an object that has its own `toString` or `constructor` for something else.
      if (name in Object.prototype) throw refusal(`"${name}" cannot be set here.`);
      visit(member, Array.isArray(value) ? `${path}[${name}]` : path ? `${path}.${name}` : name, depth + 1);
    }
  };
  visit(sent, '', 0);
}
