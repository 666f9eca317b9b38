/** Groups `rows` by `getKey`. Returns a function from a key to its rows, in their original order. */
export function groupRows<T>(rows: readonly T[], getKey: (row: T) => unknown): (key: unknown) => T[] {
  const groups = new Map<unknown, T[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return (key) => groups.get(key) ?? [];
}
