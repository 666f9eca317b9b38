import type { DateRange } from '@compliance/domain/trends/date-range';
import { formatAxisLabel, formatMonthRange } from '@compliance/domain/trends/format';
import { type ComponentRef, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { browserProps, type Colour, makeStyles, scaled, sizes, Text, Touch, useTheme } from '../ui';
import { colourOf } from '../ui/theme';

export interface ChartColumn {
  month: DateRange;
  /** Stacked from the bottom up. Each colour appears at most once. */
  segments: readonly { value: number; colour: Colour }[];
  /** Printed above the column. */
  valueLabel: string;
  /** For the link's accessible name. It must start with `valueLabel` (WCAG 2.5.3). */
  description: string;
  href: string;
}

const plotHeight = 128;

/** One link per month. If the columns do not fit at the minimum target size, the chart scrolls, newest month in view. */
export function ColumnChart({ label, columns }: { label: string; columns: readonly ChartColumn[] }) {
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const totals = columns.map(({ segments }) => segments.reduce((sum, { value }) => sum + value, 0));
  const maxTotal = Math.max(...totals);
  const getHeight = (value: number) => (value > 0 ? Math.max(2, (value / maxTotal) * plotHeight) : 0);
  const scrollToNewest = () => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      persistentScrollbar
      onLayout={scrollToNewest}
      onContentSizeChange={scrollToNewest}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="list" aria-label={label} style={styles.list}>
        {columns.map(({ month, segments, valueLabel, description, href }, index) => {
          const axisLabel = formatAxisLabel(month, index);
          const axisText = `${axisLabel.month} ${axisLabel.year}`.trim();
          return (
            <View
              key={month.from}
              {...browserProps({ role: 'listitem' })}
              style={[styles.item, { width: scaled(sizes.target * fontScale) }]}
            >
              <Touch label={`${axisText}: ${description}, ${formatMonthRange(month)}`} to={href} style={styles.link}>
                <View style={styles.axis}>
                  <Text size="caption" colour="quiet" style={styles.label}>
                    {/* The no-break space keeps every label two lines high. */}
                    {`${axisLabel.month}\n${axisLabel.year || '\u00a0'}`}
                  </Text>
                </View>
                <View style={styles.column}>
                  {segments.map(({ value, colour }) => (
                    <View key={colour} style={{ height: getHeight(value), backgroundColor: colourOf(theme, colour) }} />
                  ))}
                </View>
                <Text size="caption" bold colour={totals[index] ? 'ink' : 'quiet'} style={styles.label}>
                  {valueLabel}
                </Text>
              </Touch>
            </View>
          );
        })}
      </View>
    </ScrollView>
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
