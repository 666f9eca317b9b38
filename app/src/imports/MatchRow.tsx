import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Grid, Stack, Text } from '../ui';

/** A heading or value from the file, beside the control that maps it. On a phone the control is below it. */
export function MatchRow({ source, detail, children }: { source: string; detail: string; children: ReactNode }) {
  return (
    <Stack style={styles.row}>
      <Grid min={260} gap={8}>
        <Stack gap={0}>
          <Text bold>{source}</Text>
          <Text size="small" colour="quiet" numberOfLines={2}>
            {detail}
          </Text>
        </Stack>
        <Stack gap={0}>{children}</Stack>
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
