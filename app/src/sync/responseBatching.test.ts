import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { batchWindowMs, createBatchedSubscribe } from './responseBatching';

const saved = {};

const buildQuery = (status) => (status === 'refreshing' ? { status: 'pending', data: {} } : { status });

const buildState = (statuses) => ({ saved, api: { queries: { ...statuses.map(buildQuery) } } });

function subscribeToReads(initialStatuses) {
  const store = createStore(
    (state, { statuses }) => (statuses ? buildState(statuses) : state),
    buildState(initialStatuses),
  );
  const listener = jest.fn();
  createBatchedSubscribe(store)(listener);
  return { listener, setStatuses: (statuses) => store.dispatch({ type: 'set', statuses }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the only pending read is reported at once', () => {
  const { listener, setStatuses } = subscribeToReads(['pending']);
  setStatuses(['fulfilled']);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('responses within the batch window cause one notification', () => {
  const { listener, setStatuses } = subscribeToReads(['pending', 'pending']);
  setStatuses(['fulfilled', 'pending']);
  jest.advanceTimersByTime(batchWindowMs - 1);
  setStatuses(['fulfilled', 'rejected']);
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a slow read delays another response by no more than the batch window', () => {
  const { listener, setStatuses } = subscribeToReads(['pending', 'pending']);
  setStatuses(['fulfilled', 'pending']);
  jest.advanceTimersByTime(batchWindowMs);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a later response does not extend the batch window', () => {
  const { listener, setStatuses } = subscribeToReads(['pending', 'pending', 'pending']);
  setStatuses(['fulfilled', 'pending', 'pending']);
  jest.advanceTimersByTime(batchWindowMs - 1);
  setStatuses(['fulfilled', 'fulfilled', 'pending']);
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a first response does not wait for a refresh', () => {
  const { listener, setStatuses } = subscribeToReads(['pending', 'refreshing']);
  setStatuses(['fulfilled', 'refreshing']);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a refreshed response waits for another refresh', () => {
  const { listener, setStatuses } = subscribeToReads(['refreshing', 'refreshing']);
  setStatuses(['fulfilled', 'refreshing']);
  expect(listener).not.toHaveBeenCalled();
});

test('the start of a read is reported at once while another is pending', () => {
  const { listener, setStatuses } = subscribeToReads(['pending', 'fulfilled']);
  setStatuses(['pending', 'pending']);
  expect(listener).toHaveBeenCalledTimes(1);
});
