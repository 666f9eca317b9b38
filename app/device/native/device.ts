import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../../src/device';
import { oneAtATime } from '../oneAtATime';
import { DatePicker } from './DatePicker';
import { nativeFiles } from './files';
import { StackNavigator, TabNavigator } from './navigators';
import { Sheet } from './Sheet';
import { nativeSharing } from './sharing';
import { removeLeftovers } from './temporary';
import { nativeStorage } from './vault';

export function createNativeDevice(started: Pick<Device, 'serverUrl' | 'crashReports' | 'reminders'>): Device {
  // By default the library tests the connection by calling Google. Our own requests tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  removeLeftovers().catch(started.crashReports.record);

  return {
    ...started,
    refreshTokenHome: 'storage',
    storage: nativeStorage,
    files: nativeFiles,
    sharing: nativeSharing,
    connectivity: { watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) },
    exclusively: oneAtATime(),
    Sheet,
    DatePicker,
    TabNavigator,
    StackNavigator,
  };
}
