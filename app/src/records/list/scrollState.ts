import { createRowLayouts, type RowLayouts } from './rowLayouts';

export interface ScrollState {
  offset: number;
  layouts: RowLayouts;
}

const maxVisitCount = 30;

/** Decides how many rows a list renders before it has measured any. Too low a height costs time, too high a second render. */
export type EstimatedHeights = Record<'desk' | 'phone', { header: number; row: number }>;

const defaultHeights: EstimatedHeights = { desk: { header: 200, row: 45 }, phone: { header: 200, row: 97 } };

/** Outlives the list's component, so that Back returns to the same row. */
const statesByRouteKey = new Map<string, ScrollState>();

/** Returns the mutable scroll state of the visit to a list that `routeKey` identifies. */
export function getScrollState(routeKey: string, isDesk: boolean, estimatedHeights = defaultHeights): ScrollState {
  const { header, row } = estimatedHeights[isDesk ? 'desk' : 'phone'];
  const state = statesByRouteKey.get(routeKey) ?? {
    offset: 0,
    layouts: createRowLayouts(row, header),
  };
  statesByRouteKey.set(routeKey, state);
  for (const oldKey of [...statesByRouteKey.keys()].slice(0, -maxVisitCount)) statesByRouteKey.delete(oldKey);
  return state;
}
