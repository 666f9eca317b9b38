import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useRouter } from '../navigation/router';
import { browserProps } from './access';
import { Icon } from './Icon';
import { asText, SmallText, Text } from './Text';
import { Touch } from './Touch';
import { makeStyles, scaled, sizes } from './theme';

export interface Column<R> {
  key: string;
  title: string;
  cell(row: R): ReactNode;
  /** A fixed width. Without one, columns share the room by `flex`, which starts at 1. */
  width?: number;
  flex?: number;
  /** For numbers. */
  alignEnd?: boolean;
  /** A button brings its own padding. */
  holdsButton?: boolean;
}

export interface ColumnSort {
  direction: 'ascending' | 'descending' | 'none';
  toggle(): void;
}

const sortIcons = { ascending: ArrowUp, descending: ArrowDown, none: ChevronsUpDown };

// A column's own box has no padding, which would count towards its share and put the rows out of line.
const sizeOf = <R,>({ width, flex = 1 }: Column<R>) => (width ? { width: scaled(width) } : { flex, minWidth: 0 });

export function TableHead<R>({
  columns,
  sortOf,
}: {
  columns: readonly Column<R>[];
  sortOf?(key: string): ColumnSort | undefined;
}) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map((column) => {
        const sort = sortOf?.(column.key);
        const colour = sort && sort.direction !== 'none' ? 'ink' : 'quiet';
        const title = (
          <Text size="small" bold colour={colour}>
            {column.title}
          </Text>
        );
        return (
          <View
            key={column.key}
            role="columnheader"
            {...browserProps({ 'aria-sort': sort?.direction })}
            style={sizeOf(column)}
          >
            {sort ? (
              <Touch
                label={null}
                accessibilityHint="Sorts by this column"
                onPress={sort.toggle}
                style={[styles.cell, styles.sorter, column.alignEnd && styles.sorterAtEnd]}
                activeStyle={styles.sorterActive}
              >
                {title}
                <Icon icon={sortIcons[sort.direction]} colour={colour} size={14} />
              </Touch>
            ) : (
              <View style={[styles.cell, column.alignEnd && styles.atEnd]}>{title}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** With `to`, the first cell is a link, and a press anywhere else on the row follows it too. */
export function TableRow<R>({ columns, row, to }: { columns: readonly Column<R>[]; row: R; to?: string }) {
  const styles = useStyles();
  const router = useRouter();
  const cells = (
    <SmallText>
      {columns.map((column, index) =>
        to && index === 0 ? (
          <View key={column.key} role="cell" style={sizeOf(column)}>
            <Touch label={null} to={to} style={styles.cell}>
              {asText(column.cell(row), { bold: true, colour: 'accent' })}
            </Touch>
          </View>
        ) : (
          <View key={column.key} role="cell" style={sizeOf(column)}>
            <View style={[styles.cell, column.alignEnd && styles.atEnd, column.holdsButton && styles.flush]}>
              {asText(column.cell(row))}
            </View>
          </View>
        ),
      )}
    </SmallText>
  );
  if (!to)
    return (
      <View role="row" style={styles.row}>
        {cells}
      </View>
    );
  return (
    <Touch label={null} role="row" accessible={false} tabIndex={-1} onPress={() => router.go(to)} style={styles.row}>
      {cells}
    </Touch>
  );
}

interface TableProps<R> {
  label: string;
  columns: readonly Column<R>[];
  rows: readonly R[];
  keyOf(row: R): string;
  linkOf?(row: R): string | undefined;
}

const narrowestColumn = 96;

export const leastWidthOf = <R,>(columns: readonly Column<R>[]) =>
  columns.reduce((sum, { width, flex = 1 }) => sum + (width ?? flex * narrowestColumn), 0);

/** A short table, shown whole. Where it is too wide for the screen it scrolls sideways. */
export function Table<R>({ label, columns, rows, keyOf, linkOf }: TableProps<R>) {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      {...browserProps({ tabIndex: 0 })}
      style={useStyles().scroller}
      contentContainerStyle={{ width: '100%', minWidth: scaled(leastWidthOf(columns) * fontScale) }}
    >
      <View role="table" aria-label={label} style={{ flex: 1 }}>
        <TableHead columns={columns} />
        {rows.map((row) => (
          <TableRow key={keyOf(row)} columns={columns} row={row} to={linkOf?.(row)} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', justifyContent: 'flex-start', borderBottomWidth: 1, borderColor: theme.rule },
  head: { backgroundColor: theme.panel, borderTopWidth: 1 },
  cell: { flexGrow: 1, minHeight: sizes.target, paddingHorizontal: 12, paddingVertical: 8, justifyContent: 'center' },
  atEnd: { alignItems: 'flex-end' },
  flush: { paddingVertical: 0, paddingHorizontal: 3 },
  sorterAtEnd: { justifyContent: 'flex-end' },
  sorter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
  sorterActive: { backgroundColor: theme.accentWash },
}));
