import type { Connectivity } from '../../src/device';

const isServerReachable = (signal: AbortSignal) =>
  fetch('/health', { signal }).then(
    (response) => response.ok,
    () => false,
  );

export const browserConnectivity: Connectivity = {
  watch(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    const reportStatus = () => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) window.addEventListener(eventName, reportStatus, { signal });
    // `navigator.onLine` is also false on a machine with only a loopback interface, where a local server is reachable.
    if (navigator.onLine) reportStatus();
    else {
      void isServerReachable(signal).then((isReachable) => {
        if (!signal.aborted) listener(isReachable || navigator.onLine);
      });
    }
    return () => controller.abort();
  },
};
