import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { browserProps, inBrowser, sizes, useDesk, useGutter, useRoom } from '../../ui';
import { GroupHeading } from './groups';
import type { RowLayouts } from './rowLayouts';
import { useScrollState } from './useScrollState';

interface Surroundings {
  /** Scrolls away with the rows. */
  header: ReactNode;
  footer?: ReactNode;
  /** Makes the rows a table's, under this head. */
  table?: { label: string; head: ReactNode };
}

const SurroundingsContext = createContext<Surroundings>({ header: null });
const LayoutsContext = createContext<RowLayouts | null>(null);

/** A browser reports a height of 0 for an element that has left the page, which is ignored. */
const createHeightListener =
  (onHeight: (height: number) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) onHeight(layout.height);
  };

/** The list's own header slot would put the page's title and filters inside the table, for screen readers. */
function Page({ children, ...scrolling }: ScrollViewProps) {
  const { header, footer, table } = useContext(SurroundingsContext);
  const layouts = useContext(LayoutsContext);
  const padding = { paddingHorizontal: useGutter(), paddingTop: useDesk() ? 24 : 16, paddingBottom: 48 };
  const heightAroundHeader = padding.paddingTop + sizes.target;
  return (
    <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
      <View style={styles.page}>
        <View onLayout={createHeightListener((height) => layouts?.setHeaderHeight(height + heightAroundHeader))}>
          {header}
        </View>
        <View {...(table && { role: 'table', 'aria-label': table.label, ...browserProps({ 'aria-rowcount': -1 }) })}>
          {table && <View style={styles.head}>{table.head}</View>}
          {children}
        </View>
        {footer}
      </View>
    </ScrollView>
  );
}

const renderPage = (scrolling: ScrollViewProps) => <Page {...scrolling} />;

/** Whether a table this wide fits beside the sidebar. In a full-sized window, every table does. */
export function useRoomForTable(width: number): boolean {
  const [desk, room, gutter] = [useDesk(), useRoom(), useGutter()];
  return desk && room >= Math.min(sizes.sidebar + 2 * gutter + width, sizes.page);
}

type CellProps = Pick<ViewProps, 'children' | 'onFocusCapture'> & { item: { id: string }; index: number };

/** Measures a row. The list keeps the focused row mounted, and react-native-web reports focus only by `onFocus`. */
function Cell({ item, index, onFocusCapture, children }: CellProps) {
  const layouts = useContext(LayoutsContext);
  return (
    <View
      onLayout={createHeightListener((height) => layouts?.setRowHeight(item.id, height))}
      {...(inBrowser ? { onFocus: onFocusCapture, dataSet: { rowIndex: index } } : { onFocusCapture })}
    >
      {children}
    </View>
  );
}

interface ItemProps<T> {
  item: T;
  heading: string | undefined;
  inTable: boolean;
  render(item: T): ReactElement;
}

function Item<T>({ item, heading, inTable, render }: ItemProps<T>) {
  // A screen passes a new `render` on each change of its query. Deferring it keeps typing responsive meanwhile.
  const deferredRender = useDeferredValue(render);
  const content = useMemo(() => deferredRender(item), [deferredRender, item]);
  return (
    <>
      {heading !== undefined && <GroupHeading title={heading} inTable={inTable} />}
      {content}
    </>
  );
}

const MemoisedItem = memo(Item) as typeof Item;

interface EndlessListProps<T> extends Surroundings {
  items: readonly T[];
  render(item: T): ReactElement;
  /** The heading above an item that begins a group. */
  headingOf?(item: T): string | undefined;
  onEndReached?(): void;
}

const rowEstimates = { desk: { height: 45, firstScreenCount: 12 }, phone: { height: 97, firstScreenCount: 6 } };

const placeholderRows = Array.from({ length: rowEstimates.desk.firstScreenCount }, (_, index) => ({ id: `${index}` }));

/** The distance from the end of the list, in viewport heights, at which scrolling loads the next page. */
const loadAheadDistance = 4;

/** Until the user scrolls, few rows are rendered beyond the viewport, so that a new search has few to replace. */
const windowing = {
  beforeScrolling: { windowSize: 2, updateCellsBatchingPeriod: 150, onEndReachedThreshold: 0.5 },
  whileScrolling: {
    windowSize: 7,
    updateCellsBatchingPeriod: 16,
    // Enough rows to fill the viewport after a jump to the end.
    maxToRenderPerBatch: 20,
    // Within half of these distances from an unrendered row, FlatList renders at once instead of when idle.
    onStartReachedThreshold: loadAheadDistance,
    onEndReachedThreshold: loadAheadDistance,
  },
};

/**
 * A whole screen that renders only the rows near the viewport, however many there are. A list that recycled its
 * rows would shuffle them in the page, and so for the Tab key and screen readers.
 */
export function EndlessList<T extends { id: string }>({
  items,
  render,
  headingOf,
  onEndReached,
  ...surroundings
}: EndlessListProps<T>) {
  const estimates = rowEstimates[useDesk() ? 'desk' : 'phone'];
  const { state, initialOffset, initialIndex } = useScrollState(items, estimates.height);
  const [hasScrolled, setHasScrolled] = useState(false);
  const list = useRef<FlatList<{ id: string }>>(null);
  // FlatList leaves a frame empty when its first rows arrive, unless it already has cells for them to replace.
  const rows = items.length > 0 ? items : placeholderRows.slice(0, estimates.firstScreenCount);
  const inTable = surroundings.table !== undefined;
  const contentOffset = useMemo(() => ({ x: 0, y: initialOffset }), [initialOffset]);

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    if (initialOffset > 0) list.current?.scrollToOffset({ offset: initialOffset, animated: false });
  }, [initialOffset]);

  const recordScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { layoutMeasurement: viewport, contentSize } = nativeEvent;
    // A browser reports a last scroll, to the top, once the list has left the page.
    if (viewport.height === 0) return;
    state.offset = nativeEvent.contentOffset.y;
    setHasScrolled(true);
    // FlatList does not report the end after a jump that arrives before the last row is rendered.
    const distanceFromEnd = contentSize.height - viewport.height - state.offset;
    if (distanceFromEnd < loadAheadDistance * viewport.height) onEndReached?.();
  };

  function renderItem({ index }: { index: number }) {
    const item = items[index];
    if (!item) return null;
    // The key stops a deferred table row from outliving its table.
    return (
      <MemoisedItem key={String(inTable)} item={item} heading={headingOf?.(item)} inTable={inTable} render={render} />
    );
  }

  return (
    <LayoutsContext value={state.layouts}>
      <SurroundingsContext value={surroundings}>
        <FlatList
          ref={list}
          style={styles.scroller}
          data={rows}
          renderItem={renderItem}
          renderScrollComponent={renderPage}
          CellRendererComponent={Cell}
          getItemLayout={(_, index) => state.layouts.getLayout(rows, index)}
          contentOffset={contentOffset}
          // While this is set, react-native-web renders no rows after a jump to offset 0.
          initialScrollIndex={hasScrolled ? 0 : initialIndex}
          initialNumToRender={estimates.firstScreenCount * (initialOffset > 0 && !hasScrolled ? 2 : 1)}
          {...(hasScrolled ? windowing.whileScrolling : windowing.beforeScrolling)}
          scrollEventThrottle={16}
          removeClippedSubviews={false}
          onEndReached={items.length > 0 ? onEndReached : undefined}
          onScroll={recordScroll}
        />
      </SurroundingsContext>
    </LayoutsContext>
  );
}

const styles = StyleSheet.create({
  // Keeps a row that takes the focus from hiding under the table's head.
  scroller: browserProps({ scrollPaddingTop: 56 }),
  page: { width: '100%', maxWidth: sizes.page },
  head: { zIndex: 1, ...browserProps({ position: 'sticky', top: 0 }) },
});
