import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDesk } from './theme';

/** Returns `value` as it was in the last painted frame, or `initialValue` before the first. */
export function usePaintedValue<T>(value: T, initialValue = value): T {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    if (value === paintedValue) return;
    // React renders this update in a later task, and so after the frame has been painted.
    const frameId = requestAnimationFrame(() => setPaintedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value, paintedValue]);
  return paintedValue;
}

/** Like `usePaintedValue`, but a new value is rendered as a transition, which yields to input. */
export const useDeferredPaintedValue = <T,>(value: T, initialValue: T): T =>
  useDeferredValue(usePaintedValue(value, initialValue));

/** Renders `children` only after `placeholder` has been painted. */
export function AfterPaint({ placeholder, children }: { placeholder: ReactNode; children: ReactNode }) {
  return usePaintedValue(true, false) ? children : placeholder;
}

/** As tall as the window, so that what follows it does not show for a frame and then move. */
function DeferredPlaceholder() {
  return <View aria-busy style={{ height: useWindowDimensions().height }} />;
}

/**
 * For content that starts outside the viewport. Unless `isUrgent`, it is rendered as a transition, after whatever mounts
 * with it has been painted.
 */
export function Deferred({ isUrgent = false, children }: { isUrgent?: boolean; children: ReactNode }) {
  return useDeferredPaintedValue(true, isUrgent) ? children : <DeferredPlaceholder />;
}

/** For content that is in a desk's viewport, but starts below a phone's. */
export function DeferredOnPhone({ children }: { children: ReactNode }) {
  return <Deferred isUrgent={useDesk()}>{children}</Deferred>;
}
