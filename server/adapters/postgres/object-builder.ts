export type ObjectBuilder = <T>(values: readonly unknown[]) => T;

/**
 * Returns a function from values to an object with `keys`, in the same order. It is compiled from an object literal,
 * because V8 builds an object of computed keys about ten times as slowly. `keys` must be declared field or column names.
 */
export function compileObjectBuilder(keys: readonly string[]): ObjectBuilder {
  const properties = keys.map((key, index) => `${JSON.stringify(key)}: values[${index}]`);
  return new Function('values', `return { ${properties.join(', ')} };`) as ObjectBuilder;
}
