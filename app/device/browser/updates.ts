const checkEveryMs = 3_600_000;

/** The service worker, where the browser allows one and it has been installed. */
export const findWorker = async () => navigator.serviceWorker?.getRegistration().catch(() => undefined);

/** Browsers update a service worker only on a page load, and a desktop tab can stay open for days. */
export function downloadNewReleases() {
  setInterval(async () => (await findWorker())?.update().catch(() => undefined), checkEveryMs);
}
