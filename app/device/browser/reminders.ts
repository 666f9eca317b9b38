import type { Reminder, Reminders } from '../../src/device';

const checkEveryMs = 30_000;

/** A browser cannot schedule a notification for later, so reminders show only while the app is open in a tab. */
export function browserReminders(): Reminders {
  const listeners = new Set<(taskId: string) => void>();
  let waiting: readonly Reminder[] = [];

  function show({ taskId, title, body }: Reminder) {
    // The tag makes one notification of those that several tabs show.
    const notification = new Notification(title, { body, tag: taskId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(taskId);
    };
  }

  // One long timer would fall behind while the computer sleeps.
  setInterval(() => {
    const now = new Date().toISOString();
    const due = waiting.filter(({ at }) => at <= now);
    waiting = waiting.filter(({ at }) => at > now);
    due.forEach(show);
  }, checkEveryMs);

  return {
    async permitted(ask) {
      if (!('Notification' in window)) return false;
      return (ask ? await Notification.requestPermission() : Notification.permission) === 'granted';
    },
    async replaceAll(reminders) {
      waiting = reminders;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
