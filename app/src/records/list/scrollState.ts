import { createRowLayouts, type RowLayouts } from './rowLayouts';

export interface ScrollState {
  offset: number;
  layouts: RowLayouts;
}

const maxVisitCount = 30;

const estimatedHeights = { header: 200, deskRow: 45, phoneRow: 97 };

/** Outlives the list's component, so that Back returns to the same row. */
const statesByRouteKey = new Map<string, ScrollState>();

/** Returns the mutable scroll state of the visit to a list that `routeKey` identifies. */
export function getScrollState(routeKey: string, isDesk: boolean): ScrollState {
  const { header, deskRow, phoneRow } = estimatedHeights;
  const state = statesByRouteKey.get(routeKey) ?? {
    offset: 0,
    layouts: createRowLayouts(isDesk ? deskRow : phoneRow, header),
  };
  statesByRouteKey.set(routeKey, state);
  for (const oldKey of [...statesByRouteKey.keys()].slice(0, -maxVisitCount)) statesByRouteKey.delete(oldKey);
  return state;
}
