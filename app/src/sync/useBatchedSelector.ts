import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import { startTransition, useEffect, useEffectEvent, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import type { State } from './createSync';
import { createBatchedSubscribe } from './responseBatching';
import { useSync } from './SyncProvider';

const getBatchedSubscribe = memoiseByIdentity(createBatchedSubscribe);

/**
 * Like `useSelector` with `shallowEqual`, but a change schedules a normal render where `useSelector` forces a
 * synchronous one. Responses that arrive together are therefore rendered together. While `isInterruptible` is true of
 * the rendered selection, the next one is rendered as a transition, which yields to input.
 */
export function useBatchedSelector<T extends object>(
  select: (state: State) => T,
  isInterruptible: (renderedSelection: T) => boolean,
): T {
  const { store } = useSync();
  const [, scheduleRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const selection = select(store.getState());

  const renderIfChanged = useEffectEvent(() => {
    if (shallowEqual(selection, select(store.getState()))) return;
    if (isInterruptible(selection)) startTransition(scheduleRender);
    else scheduleRender();
  });

  const subscribe = getBatchedSubscribe(store);
  useEffect(() => subscribe(renderIfChanged), [subscribe]);
  // The store can change between a render and its commit.
  useEffect(() => renderIfChanged());

  return selection;
}
