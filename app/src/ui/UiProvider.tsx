import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { Announcer } from './Announcer';
import { type Host, HostContext, useHost } from './host';
import { NarrowContext, useRoom } from './room';
import { DeskContext, darkTheme, lightTheme, sizes, ThemeContext } from './theme';

export function UiProvider({ host, children }: { host: Host; children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const room = useRoom();
  return (
    <HostContext value={host}>
      <ThemeContext value={theme}>
        <DeskContext value={room >= sizes.desk}>
          <NarrowContext value={room < sizes.narrow}>
            <Announcer>{children}</Announcer>
          </NarrowContext>
        </DeskContext>
      </ThemeContext>
    </HostContext>
  );
}

/** For a form that is filled in for an organisation while nobody is signed in. */
export function InTimeZone({ timeZone, children }: { timeZone: string; children: ReactNode }) {
  const host = useHost();
  return <HostContext value={useMemo(() => ({ ...host, timeZone }), [host, timeZone])}>{children}</HostContext>;
}
