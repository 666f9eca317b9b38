import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

const OpeningContext = createContext(false);

/** Splits a screen's first render in two, so that its title is painted before its content has been rendered. */
export function OpeningProvider({ children }: { children: ReactNode }) {
  const [isOpening, setIsOpening] = useState(true);
  // Not a transition: each of the screen's responses would restart it.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setTimeout(() => setIsOpening(false)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <OpeningContext value={isOpening}>{children}</OpeningContext>;
}

/** Whether this is the screen's first render, which should leave out everything below the title. */
export const useIsOpening = () => useContext(OpeningContext);

/** Stands for the content while a screen is opening. A spinner would only flash. */
export const PendingContent = () => <View aria-busy />;
