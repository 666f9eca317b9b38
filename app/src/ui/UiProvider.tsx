import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { Announcer } from './Announcer';
import { type Host, HostContext } from './host';
import { DeskContext, darkTheme, lightTheme, sizes, ThemeContext } from './theme';

export function UiProvider({ host, children }: { host: Host; children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const desk = useWindowDimensions().width >= sizes.desk;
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
