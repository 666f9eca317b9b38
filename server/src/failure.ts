/**
 * What may be logged of an error: its type, code and stack frames. Never its message, which can quote a
 * record, an address or a query's values.
 */
export function describeFailure(error: unknown): { type: string; code?: string; stack?: string[] } {
  const { name, code, stack, message } = Object(error) as Partial<Error> & { code?: unknown };
  const frames = stack?.replace(message ?? '', '').match(/(?<=^ {4}at ).*/gm) ?? undefined;
  return { type: name ?? typeof error, code: typeof code === 'string' ? code : undefined, stack: frames };
}
