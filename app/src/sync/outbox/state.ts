import type { Organisation } from '@compliance/domain/organisation/organisation';
import type { Instant } from '@compliance/domain/time/dates';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { savedOpened } from '../saved/state';
import { signedOut } from '../state';
import type { QueuedReport } from './report';

/** What the device remembers of someone who has signed in on it: enough to write a report while signed out. */
export interface Author {
  id: string;
  name: string;
  organisation: Pick<Organisation, 'name' | 'timeZone' | 'onCallPhone' | 'incidentTypes'>;
  seenAt: Instant;
}

export interface OutboxState {
  /** The device has been read since the user last changed. */
  ready: boolean;
  /** The signed-in user's unsent and lately sent reports, oldest first. */
  reports: QueuedReport[];
  /** Everyone who can write on this device, the latest first, each with the length of their queue. */
  authors: (Author & { waiting: number })[];
  /** By a report's client id: why its last try failed. */
  delays: Record<string, string>;
  /** By a file's client id, while it is being sent: how much has gone. */
  progress: Record<string, number>;
}

const empty: OutboxState = { ready: false, reports: [], authors: [], delays: {}, progress: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: empty,
  reducers: {
    outboxRead: (state, { payload }: PayloadAction<Pick<OutboxState, 'reports' | 'authors'>>) => ({
      ...state,
      ...payload,
      ready: true,
    }),
    reportDelayed(state, { payload }: PayloadAction<{ clientId: string; reason: string }>) {
      state.delays[payload.clientId] = payload.reason;
    },
    fileProgressed(state, { payload }: PayloadAction<{ clientId: string; fraction: number | null }>) {
      if (payload.fraction === null) delete state.progress[payload.clientId];
      else state.progress[payload.clientId] = payload.fraction;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => empty).addCase(savedOpened, () => empty),
});

export const { outboxRead, reportDelayed, fileProgressed } = outboxSlice.actions;
