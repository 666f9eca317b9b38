import { formatInstant } from '@compliance/domain/time/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useOnline, useSession } from '../sync';
import { browserProps, Icon, makeStyles, Row, Text, useGutter } from '../ui';

function useTrouble(): { title: string; detail: string } | undefined {
  const { online, lastSyncAt, tooOld } = useOnline();
  const { organisation } = useSession();
  if (tooOld) return { title: 'This app is too old for its server.', detail: 'Update it. Unsent reports are kept.' };
  if (online || !organisation) return undefined;
  const synced = lastSyncAt ? `Last synced ${formatInstant(lastSyncAt, organisation.timeZone)}. ` : '';
  return { title: 'Offline – showing saved data', detail: `${synced}Editing needs a connection.` };
}

export function ConnectionBar() {
  const [styles, gutter, trouble] = [useStyles(), useGutter(), useTrouble()];
  const title = trouble?.title;
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View {...browserProps({ 'aria-live': 'polite' })}>
      {trouble && (
        <Row gap={12} style={[styles.bar, { paddingHorizontal: gutter }]}>
          <Icon icon={CloudOff} colour="warning" />
          <Row wrap gap={0} style={styles.words}>
            <Text size="small" bold>
              {trouble.title}
            </Text>
            <Text size="small">{trouble.detail}</Text>
          </Row>
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { paddingVertical: 8, backgroundColor: theme.tones.warning.wash },
  words: { columnGap: 12 },
}));
