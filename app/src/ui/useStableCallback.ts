import { useCallback, useInsertionEffect, useRef } from 'react';

/** Returns a function that never changes and calls the latest `callback`. Unlike `useEffectEvent`'s, it may be a prop. */
export function useStableCallback<A extends unknown[], R>(callback: (...parameters: A) => R) {
  const latestCallback = useRef(callback);
  useInsertionEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters: A) => latestCallback.current(...parameters), []);
}
