import { useState } from 'react';
import { Dimensions } from 'react-native';
import { useRoute } from '../../navigation';
import { useIsOpening } from '../../ui';
import { createRowLayouts, type RowLayouts } from './rowLayouts';

interface ScrollState {
  offset: number;
  layouts: RowLayouts;
}

const maxVisitCount = 30;

/** Outlives the list's component, so that Back returns to the same row. */
const statesByRouteKey = new Map<string, ScrollState>();

function getScrollState(routeKey: string, estimatedRowHeight: number): ScrollState {
  const state = statesByRouteKey.get(routeKey) ?? { offset: 0, layouts: createRowLayouts(estimatedRowHeight) };
  statesByRouteKey.set(routeKey, state);
  for (const oldKey of [...statesByRouteKey.keys()].slice(0, -maxVisitCount)) statesByRouteKey.delete(oldKey);
  return state;
}

/** Whether the list should render its title alone for now. One with a position to restore needs its rows at once. */
export function useIsListOpening(): boolean {
  const { key } = useRoute();
  return useIsOpening() && !statesByRouteKey.get(key)?.offset;
}

/** Returns the mutable scroll state of this visit to a list, and the position to restore when the list mounts. */
export function useScrollState(rows: readonly { id: string }[], estimatedRowHeight: number) {
  const { key } = useRoute();
  const [initialValues] = useState(() => {
    const state = getScrollState(key, estimatedRowHeight);
    const topIndex = state.layouts.findIndexAt(rows, state.offset);
    if (topIndex < 0) return { state, initialOffset: 0, initialIndex: 0 };
    // Rows above the offset are skipped only if the list is certain to scroll that far.
    const skipsRows = state.offset > Dimensions.get('window').height;
    return { state, initialOffset: state.offset, initialIndex: skipsRows ? topIndex : 0 };
  });
  return initialValues;
}
