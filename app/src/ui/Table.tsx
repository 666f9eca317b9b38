import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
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

const cellPadding = 12;

type ColumnSize = Pick<Column<never>, 'width' | 'flex'>;

const sizeStylesByKey = new Map<string, Pick<ViewStyle, 'width' | 'flexGrow' | 'flexBasis'>>();

/** Registered styles, because a browser would otherwise process an inline style for every cell. */
function getSizeStyle({ width, flex = 1 }: ColumnSize) {
  const key = `${width} ${flex}`;
  if (!sizeStylesByKey.has(key)) {
    // A basis below a cell's padding would be raised to it, and so misalign the cells that have no padding.
    const size = width ? { width: scaled(width) } : { flexGrow: flex, flexBasis: flex * 4 * cellPadding };
    sizeStylesByKey.set(key, StyleSheet.create({ size }).size);
  }
  return sizeStylesByKey.get(key);
}

export function TableHead<R>({
  columns,
  sortOf,
}: {
  columns: readonly Column<R>[];
  sortOf?(key: string): ColumnSort | undefined;
}) {
  const styles = useStyles();
  return (
    <View role="row" {...browserProps({ 'aria-rowindex': 1 })} style={[styles.row, styles.head]}>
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
            style={getSizeStyle(column)}
          >
            {sort ? (
              <Touch
                label={null}
                accessibilityHint="Sorts by this column"
                onPress={sort.toggle}
                style={[styles.cell, styles.fill, styles.sorter, column.alignEnd && styles.sorterAtEnd]}
                activeStyle={styles.sorterActive}
              >
                {title}
                <Icon icon={sortIcons[sort.direction]} colour={colour} size={14} />
              </Touch>
            ) : (
              <View style={[styles.cell, styles.fill, column.alignEnd && styles.atEnd]}>{title}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface CellProps extends ColumnSize, Pick<Column<never>, 'alignEnd' | 'holdsButton'> {
  content: ReactNode;
  to: string | undefined;
}

const Cell = memo(function Cell({ content, to, alignEnd, holdsButton, ...size }: CellProps) {
  const styles = useStyles();
  const sizeStyle = getSizeStyle(size);
  if (to) {
    return (
      <View role="cell" style={sizeStyle}>
        <Touch label={null} to={to} style={[styles.cell, styles.fill]}>
          {asText(content, { bold: true, colour: 'accent' })}
        </Touch>
      </View>
    );
  }
  if (typeof content === 'string') {
    return (
      <Text role="cell" style={[styles.textCell, alignEnd && styles.textAtEnd, sizeStyle]}>
        {content}
      </Text>
    );
  }
  return (
    <View role="cell" style={[styles.cell, alignEnd && styles.atEnd, holdsButton && styles.flush, sizeStyle]}>
      {asText(content)}
    </View>
  );
});

interface TableRowProps<R> {
  columns: readonly Column<R>[];
  row: R;
  to?: string;
  /** For a table that renders only some of its rows. The head is row 1. */
  ariaRowIndex?: number;
}

/** With `to`, the first cell is a link, and a press anywhere else on the row follows it too. */
export function TableRow<R>({ columns, row, to, ariaRowIndex }: TableRowProps<R>) {
  const styles = useStyles();
  const router = useRouter();
  const indexProps = browserProps({ 'aria-rowindex': ariaRowIndex });
  const cells = (
    <SmallText>
      {columns.map(({ key, title: _title, cell, ...layout }, index) => (
        <Cell key={key} {...layout} content={cell(row)} to={index === 0 ? to : undefined} />
      ))}
    </SmallText>
  );
  if (!to)
    return (
      <View role="row" {...indexProps} style={styles.row}>
        {cells}
      </View>
    );
  return (
    <Touch
      label={null}
      role="row"
      {...indexProps}
      accessible={false}
      tabIndex={-1}
      onPress={() => router.go(to)}
      style={styles.row}
    >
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
  row: {
    minHeight: sizes.target + 1,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    borderBottomWidth: 1,
    borderColor: theme.rule,
  },
  head: { backgroundColor: theme.panel, borderTopWidth: 1 },
  cell: { minHeight: sizes.target, paddingHorizontal: cellPadding, paddingVertical: 8, justifyContent: 'center' },
  fill: { flexGrow: 1 },
  textCell: { alignSelf: 'center', flexShrink: 0, paddingHorizontal: cellPadding, paddingVertical: 8 },
  textAtEnd: { textAlign: 'right' },
  atEnd: { alignItems: 'flex-end' },
  flush: { paddingVertical: 0, paddingHorizontal: 3 },
  sorterAtEnd: { justifyContent: 'flex-end' },
  sorter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
  sorterActive: { backgroundColor: theme.accentWash },
}));
