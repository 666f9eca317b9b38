const checkEveryMs = 3_600_000;

/** The service worker, where the browser allows one and it has been installed. */
export const findWorker = async () => navigator.serviceWorker?.getRegistration().catch(() => undefined);

/** Browsers look for a new release only when a page loads, and a desk keeps one page open for days. */
export function downloadNewReleases() {
  setInterval(async () => (await findWorker())?.update().catch(() => undefined), checkEveryMs);
}
