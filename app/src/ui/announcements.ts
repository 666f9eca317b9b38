import { createContext, useContext } from 'react';
import type { Tone } from './theme';

export interface Announcements {
  /** Shows a short message, and says it to screen readers. A failure stays until it is dismissed. */
  toast(message: string, tone?: Tone): void;
  /** Says something to screen readers alone. */
  announce(message: string): void;
}

export const AnnouncementsContext = createContext<Announcements>({ toast() {}, announce() {} });

export const useAnnouncer = () => useContext(AnnouncementsContext);
