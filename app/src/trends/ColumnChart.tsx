import type { DateRange } from '@compliance/domain/trends/date-range';
import { formatAxisLabel, formatMonthRange } from '@compliance/domain/trends/format';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { browserProps, type Colour, makeStyles, scaled, sizes, Text, Touch, useTheme } from '../ui';
import { colourOf } from '../ui/theme';

export interface Fill {
  colour: Colour;
  isHollow?: boolean;
}

export interface ChartColumn {
  month: DateRange;
  /** Stacked from the bottom up. Each colour appears at most once. */
  segments: readonly { value: number; fill: Fill }[];
  /** Printed above the column. */
  valueLabel: string;
  /** For the link's accessible name. It must start with `valueLabel` (WCAG 2.5.3). */
  description: string;
  href: string;
}

const plotHeight = 128;

/** A hollow fill tells segments apart without relying on colour. */
export function Swatch({ fill, height, width }: { fill: Fill; height: number; width?: number }) {
  const colour = colourOf(useTheme(), fill.colour);
  const fillStyle = fill.isHollow ? { borderWidth: 2, borderColor: colour } : { backgroundColor: colour };
  return <View style={[fillStyle, { height, width }]} />;
}

const getTotal = ({ segments }: ChartColumn) => segments.reduce((sum, { value }) => sum + value, 0);

/** Laid out in reverse, so that the reading order is the month and then its value. */
function ColumnLink({ column, index, maxTotal }: { column: ChartColumn; index: number; maxTotal: number }) {
  const styles = useStyles();
  const { month, valueLabel, description, href } = column;
  const segments = column.segments.filter(({ value }) => value > 0);
  const axisLabel = formatAxisLabel(month, index);
  const axisText = `${axisLabel.month} ${axisLabel.year}`.trim();
  return (
    <Touch label={`${axisText}: ${description}, ${formatMonthRange(month)}`} to={href} style={styles.link}>
      <View style={styles.axis}>
        <Text size="caption" colour="quiet" style={styles.label}>
          {/* The no-break space keeps every label two lines high. */}
          {`${axisLabel.month}\n${axisLabel.year || '\u00a0'}`}
        </Text>
      </View>
      <View style={styles.column}>
        {segments.map(({ value, fill }) => (
          <Swatch key={fill.colour} fill={fill} height={Math.max(2, (value / maxTotal) * plotHeight)} />
        ))}
      </View>
      <Text size="caption" bold colour={segments.length > 0 ? 'ink' : 'quiet'} style={styles.label}>
        {valueLabel}
      </Text>
    </Touch>
  );
}

/** One link per month. If the columns do not fit at the minimum target size, the chart scrolls, newest month in view. */
export function ColumnChart({ label, columns }: { label: string; columns: readonly ChartColumn[] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = viewportWidth > 0 ? Math.floor(contentWidth - viewportWidth) : 0;
  useEffect(() => {
    if (overflowWidth > 0) scrollView.current?.scrollToEnd({ animated: false });
  }, [overflowWidth]);

  const maxTotal = Math.max(...columns.map(getTotal));
  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View role="list" aria-label={label} style={styles.list}>
          {columns.map((column, index) => (
            <View
              key={column.month.from}
              {...browserProps({ role: 'listitem' })}
              style={[styles.item, { width: scaled(sizes.target * fontScale) }]}
            >
              <ColumnLink column={column} index={index} maxTotal={maxTotal} />
            </View>
          ))}
        </View>
      </ScrollView>
      {overflowWidth > 0 && (
        <Text size="caption" colour="quiet">
          Scroll sideways for earlier months.
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  scrollView: { flexGrow: 0 },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row' },
  item: { flexGrow: 1 },
  link: { flexGrow: 1, flexDirection: 'column-reverse', justifyContent: 'flex-start', paddingVertical: 4 },
  label: { textAlign: 'center', flexShrink: 0 },
  column: { alignSelf: 'center', width: '60%', maxWidth: 48, marginTop: 2, flexDirection: 'column-reverse' },
  axis: { paddingTop: 4, borderTopWidth: 1, borderColor: theme.edge },
}));
