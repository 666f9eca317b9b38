import { messageOf, Problem } from '@compliance/domain/records/problem';
import { createContext, useContext } from 'react';
import type { Device } from '../device';

/** What the design system needs from the app around it. */
export interface Host extends Pick<Device, 'Sheet' | 'DatePicker' | 'crashReports'> {
  /** The organisation's. */
  timeZone: string;
  /** Whether a signed-in user is cut off from the server. */
  offline: boolean;
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = useContext(HostContext);
  if (!host) throw new Error('The design system needs a UiProvider around it.');
  return host;
}

export const offlineReason = 'You are offline. This needs a connection.';

/** Gives a failure's message, and reports those that are faults rather than refusals. */
export function useExplain() {
  const { crashReports } = useHost();
  return (error: unknown) => {
    if (!(error instanceof Problem)) crashReports.record(error);
    return messageOf(error);
  };
}
