import notifee, { AuthorizationStatus, type Event, EventType, TriggerType } from 'react-native-notify-kit';
import type { Reminder, Reminders } from '../../src/device';
import { createTaps } from '../taps';

const channelId = 'task-reminders';

const schedule = ({ taskId, at, title, body }: Reminder) =>
  notifee.createTriggerNotification(
    { id: taskId, title, body, android: { channelId, smallIcon: 'ic_reminder', pressAction: { id: 'default' } } },
    // The library refuses a time that passed while earlier reminders were being scheduled.
    { type: TriggerType.TIMESTAMP, timestamp: Math.max(Date.parse(at), Date.now() + 1000) },
  );

export function androidReminders(): Reminders {
  const taps = createTaps();
  let hasReadInitialNotification = false;
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) taps.report(detail.notification?.id);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    whileClosed: true,
    async permitted(ask) {
      const { authorizationStatus } = await (ask ? notifee.requestPermission() : notifee.getNotificationSettings());
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
    async replaceAll(reminders) {
      await notifee.createChannel({ id: channelId, name: 'Task reminders' });
      await notifee.cancelTriggerNotifications();
      for (const reminder of reminders) await schedule(reminder);
    },
    onOpen(listener) {
      // Asked only now, because Android also starts this code with no activity, to deliver a reminder.
      // Called once, because `getInitialNotification` would return the same tap to the next user who signs in.
      if (!hasReadInitialNotification)
        void notifee.getInitialNotification().then((tap) => taps.report(tap?.notification.id));
      hasReadInitialNotification = true;
      return taps.onOpen(listener);
    },
  };
}
