import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { inBrowser } from './access';

export type Tone = 'danger' | 'warning' | 'success' | 'info' | 'neutral';

export const lightTheme = {
  dark: false,
  page: '#ffffff',
  panel: '#f6f5f8',
  rule: '#e1dfe7',
  edge: '#6f6b7b',
  ink: '#17151d',
  quiet: '#5a5666',
  accent: '#5636b8',
  onAccent: '#ffffff',
  accentWash: '#efeafc',
  tones: {
    danger: { text: '#a81f2b', wash: '#fdecec' },
    warning: { text: '#7d4a00', wash: '#fff2d6' },
    success: { text: '#17643a', wash: '#e3f4e9' },
    info: { text: '#17558f', wash: '#e5f0fb' },
    neutral: { text: '#4a4655', wash: '#eeedf2' },
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  dark: true,
  page: '#141318',
  panel: '#1c1b22',
  rule: '#302e39',
  edge: '#8d899a',
  ink: '#f1f0f5',
  quiet: '#aeaaba',
  accent: '#b8a4ff',
  onAccent: '#1a1040',
  accentWash: '#2a2345',
  tones: {
    danger: { text: '#ffa3a3', wash: '#3d1b1f' },
    warning: { text: '#f7c66b', wash: '#382a10' },
    success: { text: '#86d9a6', wash: '#14301f' },
    info: { text: '#93c5f7', wash: '#152a40' },
    neutral: { text: '#c4c1cf', wash: '#2a2832' },
  },
};

/** The colours that text and icons can take. */
export type Colour = 'ink' | 'quiet' | 'accent' | 'onAccent' | Tone;

const isTone = (colour: Colour): colour is Tone => colour in lightTheme.tones;

export const colourOf = (theme: Theme, colour: Colour) => (isTone(colour) ? theme.tones[colour].text : theme[colour]);

const family = (name: string) => (inBrowser ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('AtkinsonHyperlegibleNext-Regular'),
  bold: family('AtkinsonHyperlegibleNext-Bold'),
};

/** A length that grows with a browser's text size setting. A phone scales its text by itself. */
export const scaled = (points: number) => (inBrowser ? (`${points / 16}rem` as unknown as number) : points);

const type = (size: number, line: number) => ({ fontSize: scaled(size), lineHeight: scaled(line) });

export const typeScale = {
  count: type(32, 36),
  title: type(28, 34),
  section: type(20, 26),
  body: type(16, 24),
  small: type(14, 20),
  caption: type(13, 18),
};

export const spaces = [0, 4, 8, 12, 16, 24, 32, 48] as const;

export type Space = (typeof spaces)[number];

export const sizes = {
  target: 44,
  corner: 6,
  sidebar: 248,
  footer: 53,
  narrow: 260,
  form: scaled(640),
  desk: 900,
  page: 1280,
} as const;

export const ThemeContext = createContext(lightTheme);
export const useTheme = () => useContext(ThemeContext);

export const DeskContext = createContext(false);

/** Whether the window is wide enough for the desk layout. */
export const useDesk = () => useContext(DeskContext);

/** The space between a page's content and its sides. */
export const useGutter = () => (useDesk() ? 32 : 16);

/** Makes a hook that gives these styles in the current theme. */
export function makeStyles<S extends Record<string, ViewStyle | TextStyle | ImageStyle>>(build: (theme: Theme) => S) {
  // Compiled on first use, so that start-up pays for neither the other theme nor screens that are not shown.
  const stylesByTheme = new Map<Theme, Readonly<S>>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(build(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
