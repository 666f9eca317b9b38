import { configureStore } from '@reduxjs/toolkit';
import type { Device } from '../device';
import { api, refreshShown } from './api';
import type { Context } from './context';
import { createHttp, hasStatus, type Method } from './http';
import { createIdempotentSender } from './idempotency';
import { createOutbox } from './outbox/outbox';
import { outboxSlice } from './outbox/state';
import { createReader, type Reader } from './reader';
import { persistently } from './retrying';
import { saveAhead } from './saved/saveAhead';
import { createSavedData } from './saved/savedData';
import { savedSlice } from './saved/state';
import { createSession } from './session';
import { createShelf } from './shelf';
import { connectionChanged, connectionSlice, isOnline, sessionSlice } from './state';
import { realSurroundings, type Surroundings, waitAtMost } from './surroundings';

const createStore = (read: Reader) =>
  configureStore({
    reducer: {
      session: sessionSlice.reducer,
      connection: connectionSlice.reducer,
      saved: savedSlice.reducer,
      outbox: outboxSlice.reducer,
      api: api.reducer,
    },
    // The two checks walk all saved data on every action, and the developer tools would show it to an extension.
    middleware: (usual) =>
      usual({ thunk: { extraArgument: read }, immutableCheck: false, serializableCheck: false }).concat(api.middleware),
    // By default, subscribers would hear of a response only in the next animation frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

export type State = ReturnType<ReturnType<typeof createStore>['getState']>;

/** How long a finished write waits for the screen to catch up with it. */
const longestRefreshMs = 2000;

/** Losing the server again within this time counts as the same trouble. */
const relapseMs = 120_000;

/** Writes that can change the signed-in user or their organisation. */
const changesIdentity = /^\/(me|organisation|users|auth|deletion-requests|standards)\b/;

/** The session, saved data and the queue for one run of the app. */
export function createSync(device: Device, surroundings: Surroundings = realSurroundings) {
  const store = createStore((question) => read(question));
  const { dispatch, getState } = store;
  const shelf = createShelf(device.storage);
  const context: Context = { device, surroundings, shelf, dispatch, getState };
  const saved = createSavedData(context);
  const session = createSession(context, createHttp(context), saved);
  const read: Reader = createReader(context, session, saved);
  const contact = persistently(context, session.check);
  const outbox = createOutbox(context, session);
  const sendWithKey = createIdempotentSender(surroundings);

  /** Catches up with the server: on reconnecting, and on coming to the foreground. */
  function wake() {
    if (getState().session.status === 'starting') return;
    dispatch(refreshShown());
    void contact.run();
    void outbox.sendNow();
  }

  // A link that answers some requests and swallows others is looked at less and less often.
  let relapses = { count: 0, lastMs: 0 };
  function lookForServer() {
    const lastMs = Date.parse(surroundings.now());
    relapses = { count: lastMs - relapses.lastMs < relapseMs ? relapses.count + 1 : 0, lastMs };
    contact.soon(relapses.count);
  }

  let before = getState();
  function react() {
    const was = before;
    before = getState();
    const { connection } = before;
    if (before.session !== was.session) void outbox.open();
    if (connection.connected && !was.connection.connected) wake();
    else if (isOnline(connection) && !isOnline(was.connection)) wake();
    else if (!connection.reachable && was.connection.reachable) lookForServer();
  }

  /** Resolves once the screen shows the write, so that a second step starts from the new `updatedAt`. */
  function showWrite(path: string) {
    const reads = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(refreshShown());
    // A read that was already pending starts again only once it has finished.
    const shown = Promise.all([reads().then(reads), changesIdentity.test(path) && contact.run()]);
    return waitAtMost(surroundings, longestRefreshMs, shown);
  }

  return {
    device,
    surroundings,
    store,
    shelf,
    session,
    outbox,
    wake,
    saveAhead: () => saveAhead(context, read),

    /** An online-only request. Throws a `Problem`. */
    async send<T = unknown>(method: Method, path: string, body?: unknown): Promise<T> {
      const userId = getState().session.user?.id ?? null;
      const request = (idempotencyKey?: string) => session.request<T>(userId, method, path, body, idempotencyKey);
      try {
        const isAuthenticatedPost = userId && method === 'POST';
        const reply = await (isAuthenticatedPost ? sendWithKey(JSON.stringify([path, body]), request) : request());
        if (userId && method === 'DELETE') saved.forget(userId, path);
        if (userId && method !== 'GET') await showWrite(path);
        return reply;
      } catch (error) {
        if (hasStatus(error, 409)) dispatch(refreshShown());
        throw error;
      }
    },

    /** Answers a function that stops it. */
    start() {
      const stops = [
        contact.start(),
        outbox.start(),
        store.subscribe(react),
        device.connectivity.watch((connected) => dispatch(connectionChanged({ connected }))),
        device.inactivity?.watch(() => void session.signOut().catch(device.crashReports.record)),
      ];
      void session.restore().then(contact.run);
      return () => {
        for (const stop of stops) stop?.();
        dispatch(api.util.resetApiState());
      };
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
