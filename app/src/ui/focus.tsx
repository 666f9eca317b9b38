import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { type HostInstance, View } from 'react-native';
import { browserProps, inBrowser, moveFocus } from './access';

const ScrollIntoViewContext = createContext<((target: HostInstance) => void) | undefined>(undefined);

/** Keeps a control's label, which is above the control, in the viewport. */
const scrollMarginTop = 64;

interface FocusScrollAreaProps {
  scrollViewRef: RefObject<{ scrollTo(offset: { y: number }): void } | null>;
  children: ReactNode;
}

/**
 * Wraps the content of `scrollViewRef` so that `useMoveFocus` can scroll it. A browser scrolls to a focused element by
 * itself; iOS and Android do so only for a text input.
 */
export function FocusScrollArea({ scrollViewRef, children }: FocusScrollAreaProps) {
  const contentRef = useRef<HostInstance>(null);
  const scrollIntoView = useCallback(
    (target: HostInstance) => {
      if (!contentRef.current) return;
      target.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - scrollMarginTop) }),
      );
    },
    [scrollViewRef],
  );
  if (inBrowser) return children;
  return (
    <View ref={contentRef}>
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </View>
  );
}

/** Returns a `moveFocus` that also scrolls `target` into view on iOS and Android. */
export function useMoveFocus() {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  return useCallback(
    (target: HostInstance | null | undefined) => {
      if (!target) return;
      scrollIntoView?.(target);
      moveFocus(target);
    },
    [scrollIntoView],
  );
}

/** Gives a form control the `focus()` that the error summary calls. Attach the returned ref to the focus target. */
export function useFocusHandle(handleRef: Ref<{ focus(): void }> | undefined) {
  const targetRef = useRef<HostInstance>(null);
  const focusTarget = useMoveFocus();
  useImperativeHandle(handleRef, () => ({ focus: () => focusTarget(targetRef.current) }), [focusTarget]);
  return targetRef;
}

/**
 * Moves a browser's focus to `fallbackRef` when a render removes the focused element, as a button is removed once its
 * step is done. Spread the result on the container of those elements.
 */
export function useFocusRecovery(fallbackRef: RefObject<HostInstance | null>): object {
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!lastFocused.current || lastFocused.current.isConnected) return;
    lastFocused.current = null;
    if (document.activeElement === document.body) moveFocus(fallbackRef.current, { preventScroll: true });
  });
  return browserProps({
    onFocus(event: { target: HTMLElement }) {
      lastFocused.current = event.target;
    },
  });
}
