import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { ScrubbedCrashes, startCrashReports } from './device/native/crashReports';
import { createNativeDevice } from './device/native/device';
import { startReminders } from './device/native/reminders';
import { App } from './src/App';

// Both listen from the start: a crash or a tap on a reminder can come before the first screen.
const crashReports = startCrashReports();
const reminders = startReminders();

/** MainActivity and SceneDelegate hand in the server's address, which is a build setting. */
function PhoneApp({ serverUrl }: { serverUrl: string }) {
  const [device] = useState(() => createNativeDevice({ serverUrl, crashReports, reminders }));
  return (
    <ScrubbedCrashes>
      <App device={device} />
    </ScrubbedCrashes>
  );
}

AppRegistry.registerComponent('ProviderCompliance', () => PhoneApp);
