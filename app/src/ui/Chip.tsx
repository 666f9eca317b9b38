import { Icon, type IconShape } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { makeStyles, sizes } from './theme';

interface ChipProps {
  label: string;
  /** What pressing it does, said before the label to screen readers: "Remove filter". */
  does: string;
  icon: IconShape;
  selected?: boolean;
  onPress(): void;
}

/** A small button for a bar of filters. Its target is larger than it looks. */
export function Chip({ label, does, icon, selected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touch label={`${does} ${label}`} onPress={onPress} style={styles.target} activeStyle={styles.active}>
      <Row gap={4} style={[styles.chip, selected && styles.selected]}>
        <Text size="small" bold={selected} colour={selected ? 'accent' : 'ink'}>
          {label}
        </Text>
        <Icon icon={icon} colour={selected ? 'accent' : 'quiet'} size={16} />
      </Row>
    </Touch>
  );
}

const useStyles = makeStyles((theme) => ({
  target: { maxWidth: '100%', borderRadius: sizes.corner },
  active: { opacity: 0.85 },
  chip: {
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
  },
  selected: { borderColor: theme.accentWash, backgroundColor: theme.accentWash },
}));
