import { type Notification, Notifications } from 'react-native-notifications';
import type { Reminders } from '../../src/device';
import { createTaps } from '../taps';

/** The library asks for permission only on the way to registering for push. Each outcome is an event. */
function askPermission() {
  const events = Notifications.events();
  return new Promise<void>((resolve) => {
    const subscriptions = [
      events.registerRemoteNotificationsRegistered(answered),
      events.registerRemoteNotificationsRegistrationFailed(answered),
      events.registerRemoteNotificationsRegistrationDenied(answered),
    ];
    function answered() {
      for (const subscription of subscriptions) subscription.remove();
      resolve();
    }
    Notifications.ios.registerRemoteNotifications();
  });
}

export function iosReminders(): Reminders {
  const taps = createTaps();
  const events = Notifications.events();
  events.registerNotificationReceivedForeground((_, show) => show({ alert: true, sound: true, badge: false }));
  events.registerNotificationOpened((notification, done) => {
    taps.report(notification.payload.taskId);
    done();
  });
  void Notifications.getInitialNotification().then((notification) => taps.report(notification?.payload.taskId));

  return {
    whileClosed: true,
    async permitted(ask) {
      if (ask) await askPermission();
      const { alert, lockScreen, notificationCenter } = await Notifications.ios.checkPermissions();
      return Boolean(alert || lockScreen || notificationCenter);
    },
    async replaceAll(reminders) {
      Notifications.ios.cancelAllLocalNotifications();
      for (const [index, { taskId, at, title, body }] of reminders.entries()) {
        // The native side reads a plain object, with a `fireDate` that the library's type leaves out.
        const request: Partial<Notification> & Record<string, unknown> = {
          title,
          body,
          taskId,
          fireDate: Date.parse(at),
        };
        Notifications.postLocalNotification(request as Notification, index + 1);
      }
    },
    onOpen: taps.onOpen,
  };
}
