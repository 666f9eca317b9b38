import type { Colour, Tone } from './blocks';

// The light values of LOOK.md.

export const colours: Readonly<Record<Colour | 'rule' | 'panel', string>> = {
  ink: '#17151d',
  quiet: '#5a5666',
  accent: '#5636b8',
  rule: '#e1dfe7',
  panel: '#f6f5f8',
  danger: '#a81f2b',
  warning: '#7d4a00',
  success: '#17643a',
  info: '#17558f',
  neutral: '#4a4655',
};

export const washes: Readonly<Record<Tone, string>> = {
  danger: '#fdecec',
  warning: '#fff2d6',
  success: '#e3f4e9',
  info: '#e5f0fb',
  neutral: '#eeedf2',
};
