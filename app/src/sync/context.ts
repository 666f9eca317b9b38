import type { Dispatch } from '@reduxjs/toolkit';
import type { Device } from '../device';
import type { OutboxState } from './outbox/state';
import type { SavedState } from './saved/state';
import type { Shelf } from './shelf';
import type { Connection, SessionState } from './state';
import type { Surroundings } from './surroundings';

/** What each part of the sync logic is built from. None of it is React's. */
export interface Context {
  device: Device;
  surroundings: Surroundings;
  shelf: Shelf;
  dispatch: Dispatch;
  getState(): { session: SessionState; connection: Connection; saved: SavedState; outbox: OutboxState };
}
