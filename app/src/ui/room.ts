import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { inBrowser } from './access';

const browserTextScale = inBrowser ? Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** The user's text size setting: 2 for text at 200%. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return inBrowser ? browserTextScale : fontScale;
}

/** The window's width as text finds it: with text at 200%, there is half the room. */
export const useRoom = () => useWindowDimensions().width / useTextScale();

export const NarrowContext = createContext(false);

/** Whether large text leaves a phone too little width for two things side by side. */
export const useIsNarrow = () => useContext(NarrowContext);
