import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { type Colour, colourOf, makeStyles, useTheme } from './theme';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  colour?: Colour;
  /** Leaves the label to screen readers, as in a table's cell. */
  compact?: boolean;
}

export function Progress({ label, fraction, colour = 'accent', compact }: ProgressProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Stack
      gap={0}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      {!compact && <Text size="small">{label}</Text>}
      <Row>
        <View style={styles.track}>
          <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colourOf(useTheme(), colour) }} />
        </View>
        <Text size="small" colour="quiet" style={styles.percent}>{`${percent}%`}</Text>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { flex: 1, minWidth: 48, height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: theme.rule },
  percent: { minWidth: 38, textAlign: 'right' },
}));
