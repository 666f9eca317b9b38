import { View } from 'react-native';
import { useArrowKeys } from './access';
import type { Option } from './options';
import { Text } from './Text';
import { Touch } from './Touch';
import { makeStyles } from './theme';

interface TabsProps<V> {
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange(value: V): void;
}

export function Tabs<V extends string>({ label, options, value, onChange }: TabsProps<V>) {
  const styles = useStyles();
  const keys = useArrowKeys(options.length, (index) => options[index] && onChange(options[index].value));
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            label={null}
            role="tab"
            aria-selected={selected}
            tabIndex={keys.tabIndex(selected)}
            {...keys.item(index)}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text bold colour={selected ? 'accent' : 'quiet'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: theme.rule },
  tab: { paddingHorizontal: 12, marginBottom: -1, borderBottomWidth: 3, borderColor: 'transparent' },
  selected: { borderColor: theme.accent },
}));
