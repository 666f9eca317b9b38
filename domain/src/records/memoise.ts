/** Caches a pure function's results. The cache is cleared when it reaches `maxSize` entries. */
export function memoise<T>(compute: (key: string) => T, maxSize = Number.POSITIVE_INFINITY): (key: string) => T {
  const cache = new Map<string, T>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined || cache.has(key)) return cached as T;
    if (cache.size >= maxSize) cache.clear();
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
