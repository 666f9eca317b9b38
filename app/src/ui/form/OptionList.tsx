import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { browserProps, useArrowKeys } from '../access';
import { Icon } from '../Icon';
import { Stack } from '../layout';
import type { Option } from '../options';
import { Loading } from '../states';
import { asText, Text } from '../Text';
import { Touch } from '../Touch';
import { makeStyles, sizes } from '../theme';
import { startsLike } from './matching';
import { SearchControl } from './text';

export interface OptionSource<V> {
  options: readonly Option<V>[];
  /** For options that the server searches: it is told what was typed, and `options` are shown as they are. */
  onSearch?(typed: string): void;
  loading?: boolean;
}

const fewEnoughToScan = 8;
const mostShown = 50;

interface OptionListProps<V> extends OptionSource<V> {
  chosen: readonly V[];
  multiple?: boolean;
  onPick(value: V): void;
}

export function OptionList<V>({ options, onSearch, loading, chosen, multiple, onPick }: OptionListProps<V>) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    onSearch?.(typed);
  }, [onSearch, typed]);
  const fits = startsLike(typed);
  const found = onSearch ? options : options.filter(({ label, hint = '' }) => fits(`${label} ${hint}`));
  const shown = found.slice(0, mostShown);
  const keys = useArrowKeys(shown.length);
  const stop = Math.max(
    0,
    shown.findIndex(({ value }) => chosen.includes(value)),
  );
  return (
    <Stack gap={8}>
      {(onSearch || options.length > fewEnoughToScan) && (
        <SearchControl
          label="Search"
          value={typed}
          onChange={setTyped}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'ArrowDown' && keys.focus(0)}
          onSubmitEditing={() => keys.focus(0)}
        />
      )}
      {shown.length > 0 && (
        <View aria-label="Options" {...browserProps({ role: 'listbox', 'aria-multiselectable': multiple })}>
          {shown.map(({ value, label, hint }, index) => {
            const selected = chosen.includes(value);
            return (
              <Touch
                key={String(value)}
                label={null}
                {...browserProps({ role: 'option' })}
                aria-selected={selected}
                tabIndex={keys.tabIndex(index === stop)}
                {...keys.item(index)}
                onKeyUp={({ nativeEvent }) => nativeEvent.key === ' ' && onPick(value)}
                onPress={() => onPick(value)}
                style={[styles.option, selected && styles.selected]}
              >
                <Stack gap={0} grow>
                  <Text size="body" bold={selected}>
                    {label}
                  </Text>
                  {asText(hint, { size: 'small', colour: 'quiet' })}
                </Stack>
                {selected && <Icon icon={Check} colour="accent" />}
              </Touch>
            );
          })}
        </View>
      )}
      {shown.length === 0 &&
        (loading ? (
          <Loading />
        ) : (
          <Text role="alert" colour="quiet">
            {typed ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose from yet.'}
          </Text>
        ))}
      {found.length >= mostShown && (
        <Text size="small" colour="quiet">{`Showing the first ${mostShown}. Search to find others.`}</Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: sizes.corner,
  },
  selected: { backgroundColor: theme.accentWash },
}));
