import type { Store } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { State } from './createSync';

/** How long a response waits for the next one while other reads are pending. */
export const batchWindowMs = 50;

const listPendingReads = ({ api }: State) =>
  Object.values(api.queries).filter((query) => query?.status === QueryStatus.pending);

/** Whether a pending read has no earlier response, as opposed to refreshing one. */
const isLoading = (state: State) => listPendingReads(state).some((query) => query?.data === undefined);

/**
 * Returns a `subscribe` function for changes to reads and saved data. A screen starts several reads at once, and each
 * separate notification would cost a render, a layout and a paint.
 */
export function createBatchedSubscribe(store: Pick<Store<State>, 'getState' | 'subscribe'>) {
  const listeners = new Set<() => void>();
  let state = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners() {
    clearTimeout(timer);
    timer = undefined;
    for (const listener of listeners) listener();
  }

  store.subscribe(() => {
    const previousState = state;
    state = store.getState();
    if (state.api.queries === previousState.api.queries && state.saved === previousState.saved) return;
    const pendingCount = listPendingReads(state).length;
    const hasReadStarted = pendingCount > listPendingReads(previousState).length;
    // A new screen does not wait for a background refresh, such as that of `/people`.
    const hasLoaded = isLoading(previousState) && !isLoading(state);
    if (pendingCount === 0 || hasReadStarted || hasLoaded) notifyListeners();
    else timer ??= setTimeout(notifyListeners, batchWindowMs);
  });

  return function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
