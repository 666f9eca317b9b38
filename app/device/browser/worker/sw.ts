import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are cached, every screen among them. Records are kept encrypted, elsewhere.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();

async function openTabs() {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return tabs.filter(({ url }) => url.startsWith(self.registration.scope));
}

/** Taking over deletes the last release's files, which any other open tab still needs for its screens. */
async function takeOverIfAlone(reply: MessagePort | undefined) {
  if ((await openTabs()).length <= 1) await self.skipWaiting();
  else reply?.postMessage('other tabs are open');
}

self.addEventListener('message', (event) => {
  if (event.data === 'take over') event.waitUntil(takeOverIfAlone(event.ports[0]));
});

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
