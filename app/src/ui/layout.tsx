import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { browserProps } from './access';
import { Deferred } from './painting';
import { useIsNarrow, useRoom, useTextScale } from './room';
import { Heading, Text } from './Text';
import { makeStyles, type Space, spaces } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

const gaps = StyleSheet.create(Object.fromEntries(spaces.map((gap) => [gap, { rowGap: gap, columnGap: gap }])));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifications = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const flexStyles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});

/** One thing under another. */
export function Stack({ gap = 16, align, grow, style, ...props }: StackProps) {
  return <View {...props} style={[gaps[gap], align && alignments[align], grow && flexStyles.grow, style]} />;
}

/** Things side by side. */
export function Row({
  gap = 8,
  align = 'center',
  wrap,
  justify,
  grow,
  style,
  ...props
}: StackProps & { wrap?: boolean; justify?: keyof typeof justifications }) {
  return (
    <View
      {...props}
      style={[
        flexStyles.row,
        gaps[gap],
        alignments[align],
        grow && flexStyles.grow,
        wrap && flexStyles.wrap,
        justify && justifications[justify],
        style,
      ]}
    />
  );
}

export const Rule = () => <View style={useStyles().rule} />;

interface SectionProps {
  title: string;
  hint?: string;
  /** A button or link beside the title. */
  action?: ReactNode;
  level?: 2 | 3;
  children?: ReactNode;
}

export function Section({ title, hint, action, level, children }: SectionProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Stack gap={12}>
      <Stack gap={4}>
        <Row wrap={isNarrow} justify="space-between">
          <Heading level={level}>{title}</Heading>
          {action ? <View style={!isNarrow && styles.action}>{action}</View> : null}
        </Row>
        {hint ? (
          <Text size="small" colour="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const keyOf = (child: ReactNode) => (isValidElement(child) ? child.key : String(child));

/** A list whose items are parted by hairlines. */
export function RuledList({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  const items = Children.toArray(children);
  if (items.length === 0) return null;
  return (
    <View role="list" aria-label={label} style={styles.list}>
      {items.map((child) => (
        <View key={keyOf(child)} {...browserProps({ role: 'listitem' })} style={styles.rule}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** As many equal columns as fit, each at least `min` wide at the usual text size. */
export function Grid({ min, gap = 16, children }: { min: number; gap?: Space; children: ReactNode }) {
  const flexBasis = min * useTextScale();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child) => (
        <View key={keyOf(child)} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const roomForTwoColumns = 1120;

/** Whether `Columns` puts its `side` beside the main content. */
export const useHasSideColumn = () => useRoom() >= roomForTwoColumns;

/** Main content with a narrower column beside it, or under it where there is no room. */
export function Columns({ side, children }: { side: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const beside = useHasSideColumn();
  return (
    <Stack gap={32} style={beside && flexStyles.row}>
      <Stack gap={32} grow={beside}>
        {children}
      </Stack>
      {side ? (
        <Stack gap={32} style={beside && styles.side}>
          <Deferred isUrgent={beside}>{side}</Deferred>
        </Stack>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  rule: { borderBottomWidth: 1, borderColor: theme.rule },
  list: { borderTopWidth: 1, borderColor: theme.rule },
  // A button is taller than a heading, and must not push its section out of line with the next column's.
  action: { marginVertical: -9, maxWidth: '60%' },
  side: { width: 360, paddingLeft: 32, borderLeftWidth: 1, borderColor: theme.rule },
}));
