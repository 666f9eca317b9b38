import { View } from 'react-native';
import { browserProps, Heading, makeStyles } from '../../ui';

export interface Groups<R> {
  names: Readonly<Record<string, string>>;
  of(row: R): string;
}

/** Returns `items` in the order of their groups, and each group's heading by the index of its first row. */
export function groupRows<R>(items: readonly R[], groups: Groups<R> | undefined) {
  const headingsByIndex = new Map<number, string>();
  if (!groups) return { rows: items, headingsByIndex };
  const groupKeys = items.map((item) => groups.of(item));
  let rows: R[] = [];
  for (const [groupKey, heading] of Object.entries(groups.names)) {
    const members = items.filter((_, index) => groupKeys[index] === groupKey);
    if (members.length > 0) headingsByIndex.set(rows.length, heading);
    rows = rows.concat(members);
  }
  return { rows, headingsByIndex };
}

/** `ariaRowIndex` is given only in a table. */
export function GroupHeading({ title, ariaRowIndex }: { title: string; ariaRowIndex: number | undefined }) {
  const inTable = ariaRowIndex !== undefined;
  const styles = useStyles();
  return (
    <View role={inTable ? 'row' : undefined} {...browserProps({ 'aria-rowindex': ariaRowIndex })} style={styles.group}>
      <View role={inTable ? 'rowheader' : undefined} style={inTable && styles.inset}>
        <Heading size="small" colour="quiet">
          {title}
        </Heading>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  group: { paddingTop: 16, paddingBottom: 4, borderBottomWidth: 1, borderColor: theme.rule },
  inset: { paddingHorizontal: 12 },
}));
