import {
  type ComponentRef,
  memo,
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useRoute } from '../../navigation';
import {
  browserProps,
  inBrowser,
  sizes,
  useDesk,
  useGutter,
  useRoom,
  useScreenPadding,
  useStableCallback,
  useTheme,
} from '../../ui';
import { GroupHeading } from './groups';
import { type EstimatedHeights, getScrollState } from './scrollState';
import { useRowWindow } from './useRowWindow';

/** Whether a table this wide fits beside the sidebar. In a full-sized window, every table does. */
export function useRoomForTable(width: number): boolean {
  const [desk, room, gutter] = [useDesk(), useRoom(), useGutter()];
  return desk && room >= Math.min(sizes.sidebar + 2 * gutter + width, sizes.page);
}

/** A browser reports a height of 0 for an element that has left the page, which is ignored. */
const createHeightListener =
  (onHeight: (height: number) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) onHeight(layout.height);
  };

/** Returns an item's position among all of its table's rows, from 1. The head and each group heading are rows too. */
function getAriaRowIndex(itemIndex: number, headingsByIndex: ReadonlyMap<number, string>): number {
  const headingCount = [...headingsByIndex.keys()].filter((index) => index <= itemIndex).length;
  return 2 + itemIndex + headingCount;
}

interface ItemProps<T> {
  item: T;
  index: number;
  heading: string | undefined;
  ariaRowIndex: number | undefined;
  render: EndlessListProps<T>['render'];
  onHeight(index: number, height: number): void;
  onFocus(id: string): void;
}

function Item<T extends { id: string }>({
  item,
  index,
  heading,
  ariaRowIndex,
  render,
  onHeight,
  onFocus,
}: ItemProps<T>) {
  const reportFocus = () => onFocus(item.id);
  return (
    <View
      onLayout={createHeightListener((height) => onHeight(index, height))}
      // react-native-web has no `onFocusCapture`.
      {...(inBrowser ? { onFocus: reportFocus, dataSet: { rowIndex: index } } : { onFocusCapture: reportFocus })}
    >
      {heading !== undefined && <GroupHeading title={heading} ariaRowIndex={ariaRowIndex && ariaRowIndex - 1} />}
      {render(item, ariaRowIndex)}
    </View>
  );
}

const MemoisedItem = memo(Item) as typeof Item;

interface EndlessListProps<T> {
  /** Scrolls away with the rows. */
  header: ReactNode;
  footer?: ReactNode;
  /** Makes the rows a table's, under this head. */
  table?: { label: string; head: ReactNode };
  items: readonly T[];
  /** `ariaRowIndex` is given only in a table. */
  render(item: T, ariaRowIndex: number | undefined): ReactElement;
  /** The headings above the items that begin a group. */
  headingsByIndex: ReadonlyMap<number, string>;
  estimatedHeights?: EstimatedHeights;
  /** Whether more items may follow `items`. */
  isIncomplete: boolean;
  /** Called near the end of `items`, again after each page. */
  onEndReached?(): void;
}

/**
 * A whole screen that renders only the rows near the viewport, however many there are. FlatList unmounts a focused row
 * when a page arrives, and a list that recycled its rows would shuffle them for the Tab key and screen readers.
 */
export function EndlessList<T extends { id: string }>({
  header,
  footer,
  table,
  items,
  render,
  headingsByIndex,
  estimatedHeights,
  isIncomplete,
  onEndReached,
}: EndlessListProps<T>) {
  const [routeKey, isDesk, padding] = [useRoute().key, useDesk(), useScreenPadding()];
  const theme = useTheme();
  const [scrollState] = useState(() => getScrollState(routeKey, isDesk, estimatedHeights));
  const [initialOffset] = useState({ x: 0, y: scrollState.offset });
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowWindow = useRowWindow(items, scrollState);
  const { layouts } = scrollState;

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    if (initialOffset.y > 0) scrollView.current?.scrollTo({ ...initialOffset, animated: false });
  }, [initialOffset]);

  useEffect(() => {
    if (items.length > 0 && rowWindow.isNearEnd) onEndReached?.();
  }, [items.length, rowWindow.isNearEnd, onEndReached]);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { layoutMeasurement, contentOffset } }) => {
    // A browser reports a last scroll, to the top, once the list has left the page.
    if (layoutMeasurement.height > 0) rowWindow.recordScroll(contentOffset.y);
  };

  function recordHeaderHeight(height: number) {
    layouts.setHeaderHeight(padding.paddingTop + height + (table ? sizes.target : 0));
    rowWindow.fillWindow();
  }

  const recordRowHeight = useStableCallback((index: number, height: number) => {
    layouts.setRowHeight(items, index, height);
    rowWindow.fillWindow();
  });

  function renderSpacer(startIndex: number, endIndex: number) {
    const height = layouts.getOffset(items, endIndex) - layouts.getOffset(items, startIndex);
    // Keyed by the next row, so that React never moves a row past a spacer, which would blur it.
    return height > 0 && <View key={`before ${items[endIndex]?.id}`} style={{ height }} />;
  }

  const children: ReactNode[] = [];
  let nextIndex = 0;
  for (const index of rowWindow.indexes) {
    const item = items[index] as T;
    children.push(
      renderSpacer(nextIndex, index),
      <MemoisedItem
        key={item.id}
        item={item}
        index={index}
        heading={headingsByIndex.get(index)}
        ariaRowIndex={table && getAriaRowIndex(index, headingsByIndex)}
        render={render}
        onHeight={recordRowHeight}
        onFocus={rowWindow.recordFocus}
      />,
    );
    nextIndex = index + 1;
  }
  children.push(renderSpacer(nextIndex, items.length));

  // A write discards a hidden list's pages. After Back, this height holds the position until they have loaded again.
  const heldOffset = isIncomplete ? Math.min(initialOffset.y, rowWindow.offset) : 0;

  return (
    <ScrollView
      ref={scrollView}
      style={styles.scroller}
      contentContainerStyle={[
        padding,
        styles.end,
        // On a transparent background, Chromium gives each row a compositor layer of its own.
        browserProps({ backgroundColor: theme.page }),
        heldOffset > 0 && { minHeight: heldOffset + rowWindow.viewportHeight },
      ]}
      contentOffset={initialOffset}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
    >
      <View style={styles.page}>
        <View onLayout={createHeightListener(recordHeaderHeight)}>{header}</View>
        <View
          {...(table && { role: 'table', 'aria-label': table.label, ...browserProps({ 'aria-rowcount': -1 }) })}
          style={heldOffset > 0 && styles.grow}
        >
          {table && <View style={styles.head}>{table.head}</View>}
          {children}
        </View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Keeps a row that takes the focus from hiding under the table's head.
  scroller: browserProps({ scrollPaddingTop: 56 }),
  end: { paddingBottom: 48 },
  page: { flexGrow: 1, width: '100%', maxWidth: sizes.page },
  grow: { flexGrow: 1 },
  head: { zIndex: 1, ...browserProps({ position: 'sticky', top: 0 }) },
  // Otherwise a browser could scroll past each new page to keep the footer in view.
  footer: browserProps({ overflowAnchor: 'none' }),
});
