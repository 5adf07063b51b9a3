/* global self */

// Only answers taps on the notifications of phones' browsers. It has no Web Push subscription.

async function openPush(message) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(new URL(message.url).pathname);
  tab.postMessage({ tappedPush: message });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPush(event.notification.data));
});
