import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { Announcer } from './Announcer';
import { type Host, HostContext, useHost } from './host';
import { useRoom } from './room';
import { DeskContext, darkTheme, lightTheme, sizes, ThemeContext } from './theme';

export function UiProvider({ host, children }: { host: Host; children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const desk = useRoom() >= sizes.desk;
  return (
    <HostContext value={host}>
      <ThemeContext value={theme}>
        <DeskContext value={desk}>
          <Announcer>{children}</Announcer>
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
