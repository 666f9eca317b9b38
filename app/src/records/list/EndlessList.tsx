import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useRoute } from '../../navigation';
import { browserProps, sizes, useDesk, useGutter, useRoom } from '../../ui';
import { GroupHeading } from './groups';

interface Surroundings {
  /** Scrolls away with the rows. */
  header: ReactNode;
  footer?: ReactNode;
  /** Makes the rows a table's, under this head. */
  table?: { label: string; head: ReactNode };
}

const SurroundingsContext = createContext<Surroundings>({ header: null });

/** The list's own header slot would put the page's title and filters inside the table, for screen readers. */
function Page({ children, ...scrolling }: ScrollViewProps) {
  const { header, footer, table } = useContext(SurroundingsContext);
  const padding = { paddingHorizontal: useGutter(), paddingTop: useDesk() ? 24 : 16, paddingBottom: 48 };
  return (
    <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
      <View style={styles.page}>
        {header}
        <View {...(table && { role: 'table', 'aria-label': table.label, ...browserProps({ 'aria-rowcount': -1 }) })}>
          {table && <View style={styles.head}>{table.head}</View>}
          {children}
        </View>
        {footer}
      </View>
    </ScrollView>
  );
}

/** Whether a table this wide fits beside the sidebar. In a full-sized window, every table does. */
export function useRoomForTable(width: number): boolean {
  const [desk, room, gutter] = [useDesk(), useRoom(), useGutter()];
  return desk && room >= Math.min(sizes.sidebar + 2 * gutter + width, sizes.page);
}

/** How far each visit to a list was scrolled, for coming Back to it. */
const offsets = new Map<string, number>();

interface EndlessListProps<T> extends Surroundings {
  items: readonly T[];
  keyOf(item: T): string;
  render(item: T, index: number): ReactElement;
  /** The heading above an item that begins a group. */
  headingOf?(item: T): string | undefined;
  onEndReached?(): void;
}

function Item<T>({
  item,
  index,
  heading,
  render,
}: Pick<EndlessListProps<T>, 'render'> & { item: T; index: number; heading?: string }) {
  const { table } = useContext(SurroundingsContext);
  const drawn = useMemo(() => render(item, index), [render, item, index]);
  return (
    <>
      {heading !== undefined && <GroupHeading title={heading} inTable={table !== undefined} />}
      {drawn}
    </>
  );
}

const firstRows = { desk: 14, phone: 7 };
const mostRowsToReturnThrough = 300;

/**
 * A whole screen that draws only the rows near the view, however many there are. A list that recycled its
 * rows would shuffle them in the page, and so for the Tab key and screen readers.
 */
export function EndlessList<T>({
  items,
  keyOf,
  render,
  headingOf,
  onEndReached,
  ...surroundings
}: EndlessListProps<T>) {
  const { key } = useRoute();
  const desk = useDesk();
  const list = useRef<FlatList<T>>(null);
  const [offset] = useState(offsets.get(key) ?? 0);
  useLayoutEffect(() => {
    if (offset > 0) list.current?.scrollToOffset({ offset, animated: false });
  }, [offset]);
  return (
    <SurroundingsContext value={surroundings}>
      <FlatList
        ref={list}
        style={styles.scroller}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <Item item={item} index={index} heading={headingOf?.(item)} render={render} />}
        renderScrollComponent={(scrolling) => <Page {...scrolling} />}
        initialNumToRender={
          (desk ? firstRows.desk : firstRows.phone) +
          Math.min(Math.ceil(offset / sizes.target), mostRowsToReturnThrough)
        }
        scrollEventThrottle={16}
        windowSize={9}
        removeClippedSubviews={false}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        // A browser reports a last scroll, to the top, once the list has left the page.
        onScroll={({ nativeEvent }) =>
          nativeEvent.layoutMeasurement.height > 0 && offsets.set(key, nativeEvent.contentOffset.y)
        }
      />
    </SurroundingsContext>
  );
}

const styles = StyleSheet.create({
  // Keeps a row that takes the focus from hiding under the table's head.
  scroller: browserProps({ scrollPaddingTop: 56 }),
  page: { width: '100%', maxWidth: sizes.page },
  head: { zIndex: 1, ...browserProps({ position: 'sticky', top: 0 }) },
});
