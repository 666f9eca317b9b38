import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RuledList, Stack } from './layout';
import { asText, Text } from './Text';
import { useDesk } from './theme';

export interface Fact {
  label: string;
  value: ReactNode;
}

/** Labels with their values. A blank value reads "Not recorded"; an item that is false is left out. */
export function Facts({ items }: { items: readonly (Fact | false | null | undefined)[] }) {
  const desk = useDesk();
  return (
    <RuledList>
      {items.map(
        (fact) =>
          fact && (
            <Stack key={fact.label} gap={desk ? 16 : 0} style={[styles.fact, desk && styles.beside]}>
              <Text size={desk ? 'body' : 'small'} colour="quiet" style={desk && styles.label}>
                {fact.label}
              </Text>
              <Stack gap={4} grow={desk}>
                {asText(fact.value, { selectable: true }) ?? <Text colour="quiet">Not recorded</Text>}
              </Stack>
            </Stack>
          ),
      )}
    </RuledList>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 12 },
  beside: { flexDirection: 'row' },
  label: { width: '32%', maxWidth: 220 },
});
