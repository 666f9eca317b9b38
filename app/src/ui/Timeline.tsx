import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { browserProps } from './access';
import { Icon } from './Icon';
import { Stack } from './layout';
import { asText, Text, Unseen } from './Text';
import { makeStyles } from './theme';

const stateNames = { done: 'Step done', current: 'Current step', ahead: 'Step not reached' } as const;

export interface TimelineItem {
  key: string;
  title: string;
  /** Who and when. */
  detail?: string;
  /** For the steps of a process. Leave it out for plain events, such as notes. */
  state?: keyof typeof stateNames;
  body?: ReactNode;
}

export function Timeline({ label, items }: { label: string; items: readonly TimelineItem[] }) {
  const styles = useStyles();
  return (
    <View role="list" aria-label={label}>
      {items.map(({ key, title, detail, state, body }, index) => {
        const last = index === items.length - 1;
        return (
          <View key={key} {...browserProps({ role: 'listitem' })} style={styles.item}>
            <View style={styles.margin}>
              <View style={state ? [styles.step, styles[state]] : styles.event}>
                {state === 'done' && <Icon icon={Check} colour="onAccent" size={14} />}
              </View>
              {!last && <View style={styles.line} />}
            </View>
            <Stack gap={4} grow style={!last && styles.spaced}>
              <View>
                <Text bold={state !== 'ahead'} colour={state === 'ahead' ? 'quiet' : 'ink'}>
                  {title}
                </Text>
                {state && <Unseen>{stateNames[state]}</Unseen>}
                {asText(detail, { size: 'small', colour: 'quiet' })}
              </View>
              {asText(body, { selectable: true })}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  item: { flexDirection: 'row', gap: 12 },
  margin: { width: 20, alignItems: 'center' },
  step: { width: 20, height: 20, marginTop: 2, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  done: { backgroundColor: theme.accent },
  current: { borderWidth: 6, borderColor: theme.accent },
  ahead: { borderWidth: 2, borderColor: theme.edge },
  event: { width: 8, height: 8, marginTop: 8, marginBottom: 4, borderRadius: 4, backgroundColor: theme.edge },
  line: { flex: 1, width: 2, marginTop: 2, backgroundColor: theme.rule },
  spaced: { paddingBottom: 16 },
}));
