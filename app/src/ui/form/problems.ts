import type { FieldProblem } from '@compliance/domain/records/problem';

/** The messages in react-hook-form's tree of errors, each with the path of its field. */
export function problemsIn(errors: unknown, path: string[] = []): FieldProblem[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string')
    return [{ field: path.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([name, inner]) => (name === 'ref' ? [] : problemsIn(inner, [...path, name])));
}
