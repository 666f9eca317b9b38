import type { Reminder, Reminders } from '../../src/device';
import { createTaps } from '../taps';
import { findWorker } from './updates';

const checkEveryMs = 30_000;

async function permitted(ask: boolean) {
  if (!('Notification' in window)) return false;
  return (ask ? await Notification.requestPermission() : Notification.permission) === 'granted';
}

/** A browser cannot schedule a notification for later, so reminders show only while the app is open in a tab. */
export function browserReminders(): Reminders {
  const taps = createTaps();
  let waiting: readonly Reminder[] = [];

  async function show({ taskId, title, body }: Reminder) {
    if (!(await permitted(false))) return;
    // The tag makes one notification of those that several tabs show.
    const options = { body, tag: taskId };
    // Browsers on phones show notifications only through a service worker.
    const worker = await findWorker();
    if (worker?.active) return worker.showNotification(title, options);
    new Notification(title, options).onclick = () => {
      window.focus();
      taps.report(taskId);
    };
  }

  function showDue() {
    const now = new Date().toISOString();
    for (const reminder of waiting) if (reminder.at <= now) void show(reminder);
    waiting = waiting.filter(({ at }) => at > now);
  }

  // One long timer would fall behind while the computer sleeps.
  setInterval(showDue, checkEveryMs);
  navigator.serviceWorker?.addEventListener('message', ({ data }) => taps.report(data.openTask));

  return {
    whileClosed: false,
    permitted,
    async replaceAll(reminders) {
      // A new plan leaves out what fell due since the last check.
      showDue();
      waiting = reminders;
    },
    onOpen: taps.onOpen,
  };
}
