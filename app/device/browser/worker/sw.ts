import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are cached, every screen among them. Records are kept encrypted, elsewhere.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
// A later release waits until every tab has closed, since taking over deletes the files of their lazy screens.
clientsClaim();

interface InstallEvent extends ExtendableEvent {
  /** The static routing API, which not every browser has. */
  addRoutes?(rule: { condition: object; source: 'network' }): Promise<void>;
}

// Without this rule, each API request would first wait for this worker to start and to decline it.
self.addEventListener('install', (event: InstallEvent) => {
  const condition = { not: { urlPattern: `${self.registration.scope}*` } };
  event.waitUntil(Promise.allSettled([event.addRoutes?.({ condition, source: 'network' })]));
});

async function openTabs() {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return tabs.filter(({ url }) => url.startsWith(self.registration.scope));
}

async function openTask(taskId: string) {
  const [tab] = await openTabs();
  if (!tab) return self.clients.openWindow(`tasks/${taskId}`);
  tab.postMessage({ openTask: taskId });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTask(event.notification.tag));
});
