import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { browserProps, inBrowser } from './access';
import { type Announcements, AnnouncementsContext } from './announcements';
import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { Text, Unseen } from './Text';
import { Touch } from './Touch';
import { makeStyles, sizes, type Tone, useDesk, useTheme } from './theme';

const toastMs = 6000;
const aboveTabBar = 72;

export function Announcer({ children }: { children: ReactNode }) {
  const [styles, { tones }, desk, insets] = [useStyles(), useTheme(), useDesk(), useSafeAreaInsets()];
  const [shown, setShown] = useState<{ message: string; tone: Tone } | null>(null);
  const [said, setSaid] = useState('');

  const announcements = useMemo<Announcements>(
    () => ({
      toast(message, tone = 'success') {
        // The on-screen keyboard covers a toast.
        if (!inBrowser && tone !== 'success') Keyboard.dismiss();
        setShown({ message, tone });
        AccessibilityInfo.announceForAccessibility(message);
      },
      announce(message) {
        setSaid(message);
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!shown || shown.tone === 'danger') return;
    const timer = setTimeout(() => setShown(null), toastMs);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <AnnouncementsContext value={announcements}>
      <View style={styles.app}>
        {children}
        <View
          {...browserProps({ role: 'status' })}
          style={[styles.place, { bottom: desk ? 24 : insets.bottom + aboveTabBar }]}
        >
          {shown && (
            <View
              style={[styles.toast, { backgroundColor: tones[shown.tone].wash, borderColor: tones[shown.tone].text }]}
            >
              <View style={styles.words}>
                <Icon icon={toneIcons[shown.tone]} colour={shown.tone} />
                <Text>{shown.message}</Text>
              </View>
              <Touch label="Dismiss" onPress={() => setShown(null)} style={styles.dismiss} activeStyle={styles.dismiss}>
                <Icon icon={X} />
              </Touch>
            </View>
          )}
        </View>
        {inBrowser && <Unseen aria-live="polite">{said}</Unseen>}
      </View>
    </AnnouncementsContext>
  );
}

const useStyles = makeStyles((theme) => ({
  app: { flex: 1, backgroundColor: theme.page },
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: sizes.corner,
    pointerEvents: 'box-none',
  },
  // Presses pass through to whatever the toast happens to cover.
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    maxWidth: 520,
    paddingLeft: 12,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  dismiss: { alignItems: 'center' },
}));
