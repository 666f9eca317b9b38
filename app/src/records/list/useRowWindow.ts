import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Rows } from './rowLayouts';
import type { ScrollState } from './scrollState';

/** All in viewport heights. Overscan is the distance that is rendered beyond the viewport. */
const distances = {
  /** On both sides of a list at rest, and behind one that is scrolling. */
  restOverscan: 1,
  /** Ahead of a list that is scrolling. It grows a step at a time, so that no single render is long. */
  maxOverscan: 2.5,
  overscanStep: 0.25,
  /** Once the overscan is at its maximum, scrolling this far moves the window. */
  scrollStep: 0.4,
  /** Once the user has scrolled, the next page is loaded this far from the end. */
  loadAhead: 6,
};

/** New rows get no overscan for this long, because the next key of a search may replace them. */
const overscanDelayMs = 250;

/** Becomes true when `rows` have not changed for `overscanDelayMs`, and false when their first row changes. */
function useIsSettled(rows: Rows): boolean {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledId(rows[0]?.id)), overscanDelayMs);
    return () => clearTimeout(timer);
  }, [rows]);
  return settledId === rows[0]?.id;
}

/** Decides which of `rows` to render: those near the viewport, and the one that last had the focus. */
export function useRowWindow(rows: Rows, scrollState: ScrollState) {
  const { layouts } = scrollState;
  const viewportHeight = useWindowDimensions().height;
  const [position, setPosition] = useState({ offset: scrollState.offset, overscan: 0, isUpward: false, focusedId: '' });
  const focusedId = useRef('');
  const overscan = Math.max(position.overscan, useIsSettled(rows) ? distances.restOverscan : 0);
  const overscanBehind = Math.min(overscan, distances.restOverscan);
  const [above, below] = position.isUpward ? [overscan, overscanBehind] : [overscanBehind, overscan];

  const findRange = () =>
    layouts.findRange(rows, position.offset - above * viewportHeight, position.offset + (1 + below) * viewportHeight);
  const { start, end } = findRange();
  const indexes = Array.from({ length: end - start }, (_, index) => start + index);
  const focusedIndex = position.focusedId ? rows.findIndex(({ id }) => id === position.focusedId) : -1;
  if (focusedIndex >= end) indexes.push(focusedIndex);
  else if (focusedIndex >= 0 && focusedIndex < start) indexes.unshift(focusedIndex);

  const distanceFromEnd = (layouts.getOffset(rows, rows.length) - position.offset) / viewportHeight - 1;

  return {
    /** In ascending order. */
    indexes,
    offset: position.offset,
    viewportHeight,
    isNearEnd: distanceFromEnd < (position.offset > 0 ? distances.loadAhead : distances.restOverscan),

    recordFocus: useCallback((id: string) => {
      focusedId.current = id;
    }, []),

    recordScroll(offset: number): void {
      scrollState.offset = offset;
      const distance = Math.abs(offset - position.offset) / viewportHeight;
      if (overscan === distances.maxOverscan && distance < distances.scrollStep) return;
      // After a jump no rendered row is of use, so the window starts small again.
      const keptOverscan = distance > 1 + overscan ? 0 : overscan;
      const nextOverscan = Math.min(keptOverscan + distances.overscanStep, distances.maxOverscan);
      setPosition({ offset, overscan: nextOverscan, isUpward: offset < position.offset, focusedId: focusedId.current });
    },

    /** Renders more rows if those that have been measured are shorter than their estimate. */
    fillWindow(): void {
      const range = findRange();
      if (range.start < start || range.end > end) setPosition((current) => ({ ...current }));
    },
  };
}
