import { useRef } from 'react';
import { AccessibilityInfo, type HostInstance, Platform, type ViewProps } from 'react-native';

export const inBrowser = Platform.OS === 'web';

/** Attributes that a browser understands and React Native does not. */
export const browserProps = (props: Record<string, unknown>): object => (inBrowser ? props : {});

/** Moves the keyboard's focus in a browser, and the screen reader's on a phone. */
export function moveFocus(target: HostInstance | null | undefined, options?: FocusOptions): void {
  if (inBrowser && target instanceof HTMLElement) (target as HTMLElement).focus(options);
  else if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

const steps: Readonly<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** Lets the arrow keys move round a group. Spread `item(index)` on each member. */
export function useArrowKeys(count: number, onArrive?: (index: number) => void) {
  const members = useRef<(HostInstance | null)[]>([]);
  const getMember = (index: number) => members.current[index];
  const focus = (index: number) => moveFocus(getMember(index));
  const item = (index: number) => {
    const onKeyDown: ViewProps['onKeyDown'] = (event) => {
      const step = steps[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      const next = (index + step + count) % count;
      focus(next);
      onArrive?.(next);
    };
    const ref = (member: HostInstance | null) => {
      members.current[index] = member;
    };
    return { ref, onKeyDown };
  };
  // Tab stops once in the group. On Android a negative index would hide the others from a keyboard.
  const tabIndex = (isStop: boolean): 0 | -1 => (isStop || !inBrowser ? 0 : -1);
  return { item, focus, getMember, tabIndex };
}

/** Marks the link of a menu that leads to the place in view. */
export const currentPlaceProps = (here: boolean): object =>
  inBrowser ? { 'aria-current': here ? 'page' : undefined } : { 'aria-selected': here };
