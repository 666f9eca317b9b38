import { View } from 'react-native';
import { Heading, makeStyles } from '../../ui';

export interface Groups<R> {
  names: Readonly<Record<string, string>>;
  of(row: R): string;
}

/** The rows group by group, and the heading that goes above the first of each. */
export function inGroups<R>(items: readonly R[], groups: Groups<R> | undefined) {
  const headings = new Map<R | undefined, string>();
  if (!groups) return { rows: items, headings };
  const homes = items.map((item) => groups.of(item));
  const rows = Object.entries(groups.names).flatMap(([group, name]) => {
    const members = items.filter((_, index) => homes[index] === group);
    headings.set(members[0], name);
    return members;
  });
  return { rows, headings };
}

export function GroupHeading({ title, inTable }: { title: string; inTable: boolean }) {
  const styles = useStyles();
  return (
    <View role={inTable ? 'row' : undefined} style={styles.group}>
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
