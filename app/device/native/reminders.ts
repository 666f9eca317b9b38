import { Platform } from 'react-native';
import type { Reminders } from '../../src/device';

/** Each platform links only its own library, and importing the other would throw. */
export const startReminders = (): Reminders =>
  Platform.OS === 'ios' ? require('./iosReminders').iosReminders() : require('./androidReminders').androidReminders();
