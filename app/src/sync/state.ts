import type { Organisation } from '@compliance/domain/organisation/organisation';
import type { Instant } from '@compliance/domain/time/dates';
import type { User } from '@compliance/domain/users/user';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Identity {
  user: User;
  organisation: Organisation;
}

export type SessionState =
  | ({ status: 'signedIn'; ended: false } & Identity)
  | {
      status: 'starting' | 'signedOut';
      /** The server ended the sign-in; the user did not ask to sign out. */
      ended: boolean;
      user: null;
      organisation: null;
    };

const anonymous = { user: null, organisation: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'starting', ended: false, ...anonymous }),
  reducers: {
    signedIn: (_, { payload: { user, organisation } }: PayloadAction<Identity>): SessionState => ({
      status: 'signedIn',
      ended: false,
      user,
      organisation,
    }),
    signedOut: (_, { payload }: PayloadAction<{ ended: boolean }>): SessionState => ({
      status: 'signedOut',
      ...payload,
      ...anonymous,
    }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;

export interface Connection {
  /** The device says that it has a network. */
  connected: boolean;
  /** The last request was answered by our server, and not by silence, a proxy or a Wi-Fi sign-in page. */
  reachable: boolean;
  /** The server no longer serves this release of the app. */
  tooOld: boolean;
  lastSyncAt: Instant | null;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: (): Connection => ({ connected: true, reachable: true, tooOld: false, lastSyncAt: null }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<Connection>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export const isOnline = ({ connected, reachable }: Connection) => connected && reachable;
