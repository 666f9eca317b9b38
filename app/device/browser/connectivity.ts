import type { Connectivity } from '../../src/device';

export const browserConnectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    for (const change of ['online', 'offline']) window.addEventListener(change, report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
