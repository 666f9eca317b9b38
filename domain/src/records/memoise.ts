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

/** Caches a pure function's results by the identity of its argument, such as a declaration, which must not change. */
export function memoiseByIdentity<K extends object, T extends object>(compute: (key: K) => T): (key: K) => T {
  const cache = new WeakMap<K, T>();
  return (key) => {
    let result = cache.get(key);
    if (!result) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Calls `compute` on first use, and returns the same result from then on. */
export function memoiseOnce<T extends object>(compute: () => T): () => T {
  let result: T | undefined;
  return () => {
    result ??= compute();
    return result;
  };
}
