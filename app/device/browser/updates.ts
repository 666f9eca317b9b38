const checkEveryMs = 3_600_000;
const patienceMs = 3000;

/** The service worker, where the browser allows one and it has been installed. */
export const findWorker = async () => navigator.serviceWorker?.getRegistration().catch(() => undefined);

/**
 * A new release downloads in the background and waits. Call this before anything is shown: it is the one moment
 * at which a reload loses nothing. Answers whether a new release has taken over, so that the page must reload.
 */
export async function takeWaitingRelease(): Promise<boolean> {
  // Browsers look for a new release only when a page loads, and a desk keeps one page open for days.
  setInterval(async () => (await findWorker())?.update().catch(() => undefined), checkEveryMs);

  const waiting = (await findWorker())?.waiting;
  if (!waiting || !navigator.serviceWorker.controller) return false;
  return new Promise((resolve) => {
    const refusal = new MessageChannel();
    refusal.port1.onmessage = () => resolve(false);
    navigator.serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), patienceMs);
    waiting.postMessage('take over', [refusal.port2]);
  });
}
