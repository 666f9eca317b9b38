import type { Device } from '../../src/device';
import { browserConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { browserFiles } from './files';
import { browserInactivity } from './inactivity';
import { StackNavigator, TabNavigator } from './navigators';
import { browserReminders } from './reminders';
import { Sheet } from './Sheet';
import { browserSharing } from './sharing';
import { browserShortcuts } from './shortcuts';
import { browserStorage } from './storage';
import { openVault } from './vault';

export function createBrowserDevice(): Device {
  const vault = openVault();
  return {
    serverUrl: location.origin,
    refreshTokenHome: 'cookie',
    storage: browserStorage(vault),
    files: browserFiles(vault),
    sharing: browserSharing,
    reminders: browserReminders(),
    connectivity: browserConnectivity,
    shortcuts: browserShortcuts,
    inactivity: browserInactivity,
    // Crashlytics has no browser SDK, so an error goes to the browser's console and nowhere else.
    crashReports: { setScreen() {}, record: (error) => console.error(error) },
    exclusively: (name, work) => navigator.locks.request(name, work),
    Sheet,
    DatePicker,
    TabNavigator,
    StackNavigator,
  };
}
