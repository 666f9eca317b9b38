const maxPreparedCount = 500;
const maxTrackedCount = 2000;
const minUseCount = 10;

const preparedNames = new Map<string, string>();
const useCounts = new Map<string, number>();

/**
 * Returns the prepared statement name for `text`, or undefined until it has run `minUseCount` times. List filters
 * produce an unbounded number of distinct statements, so only the frequent ones are prepared.
 */
export function getPreparedName(text: string): string | undefined {
  const name = preparedNames.get(text);
  if (name || preparedNames.size === maxPreparedCount) return name;
  if (useCounts.size === maxTrackedCount) useCounts.clear();
  const useCount = (useCounts.get(text) ?? 0) + 1;
  useCounts.set(text, useCount);
  if (useCount === minUseCount) preparedNames.set(text, `s${preparedNames.size}`);
  return undefined;
}
