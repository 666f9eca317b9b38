import { type ReactNode, useMemo } from 'react';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device';
import { Navigation } from './navigation/Navigation';
import { Reminders } from './reminders/Reminders';
import { SyncProvider, useDevice, useOnline, useSession } from './sync';
import { UiProvider } from './ui/UiProvider';

export function App({ device, metrics = initialWindowMetrics }: { device: Device; metrics?: Metrics | null }) {
  return (
    <SafeAreaProvider initialMetrics={metrics}>
      <SyncProvider device={device}>
        <DesignSystem>
          <Navigation>
            <Reminders />
          </Navigation>
        </DesignSystem>
      </SyncProvider>
    </SafeAreaProvider>
  );
}

function DesignSystem({ children }: { children: ReactNode }) {
  const { Sheet, DatePicker, crashReports } = useDevice();
  const { organisation } = useSession();
  const offline = !useOnline().online && organisation !== null;
  const timeZone = organisation?.timeZone ?? 'Australia/Sydney';
  const host = useMemo(
    () => ({ Sheet, DatePicker, crashReports, timeZone, offline }),
    [Sheet, DatePicker, crashReports, timeZone, offline],
  );
  return <UiProvider host={host}>{children}</UiProvider>;
}
