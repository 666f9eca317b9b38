import { modules } from '../modules';
import { invalid } from '../records/problem';
import type { Register } from '../records/register';
import { isImportable } from './fields';

export const importableRegisters = modules.filter(isImportable);

export function getImportableRegister(name: string): Register {
  const register = importableRegisters.find((candidate) => candidate.name === name);
  if (register) return register;
  throw invalid(
    'register',
    `register must be one of: ${importableRegisters.map((candidate) => candidate.name).join(', ')}.`,
  );
}
