import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ComponentRef, type ReactNode, useContext, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInstance, View } from 'react-native';
import { DefaultBackContext, useRouter } from '../navigation/router';
import { browserProps, moveFocus } from './access';
import { Button } from './Button';
import { FocusScrollArea, useFocusRecovery } from './focus';
import { Row, Stack } from './layout';
import { useIsNarrow } from './room';
import { asText, Heading, Text } from './Text';
import { sizes, useDesk, useGutter } from './theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Statuses, under the title. */
  badges?: ReactNode;
  /** Shows Back. It leads to this path when the screen was opened directly. */
  back?: string;
  actions?: ReactNode;
  /** One short button. It follows `actions` at a desk, and stays on the title's row on a phone. */
  mainAction?: ReactNode;
}

/** A screen's title takes the focus when the screen opens, so that screen readers start there. */
export function ScreenHeader({ title, subtitle, badges, actions, mainAction, ...props }: ScreenHeaderProps) {
  const defaultBack = useContext(DefaultBackContext);
  const back = props.back ?? defaultBack;
  const router = useRouter();
  const isDesk = useDesk();
  const isNarrow = useIsNarrow();
  const heading = useRef<TextInstance>(null);
  useEffect(() => moveFocus(heading.current, { preventScroll: true }), []);
  const focusRecovery = useFocusRecovery(heading);
  // Without `actions` it has one position at every width, so rotating a tablet does not close a sheet that it opened.
  const followsActions = isDesk && Boolean(actions);
  const titleAction = !followsActions && mainAction;
  const lastAction = followsActions && mainAction;
  return (
    <View {...focusRecovery}>
      {back !== undefined && (
        <View style={styles.back}>
          <Button label="Back" kind="plain" icon={ChevronLeft} to={back} onPress={() => router.back(back)} />
        </View>
      )}
      <Row wrap gap={12} align="flex-start" justify="space-between">
        <Stack gap={4} style={titleAction ? styles.content : styles.words}>
          <Row wrap={isNarrow} justify="space-between">
            <Heading
              level={1}
              size={isNarrow ? 'section' : 'title'}
              ref={heading}
              {...browserProps({ tabIndex: -1 })}
              style={styles.title}
            >
              {title}
            </Heading>
            {titleAction}
          </Row>
          {asText(subtitle, { colour: 'quiet' })}
          {badges ? <Row wrap>{badges}</Row> : null}
        </Stack>
        {actions || lastAction ? (
          <Row wrap>
            {actions}
            {lastAction}
          </Row>
        ) : null}
      </Row>
    </View>
  );
}

export const useScreenPadding = () => ({ paddingHorizontal: useGutter(), paddingTop: useDesk() ? 24 : 16 });

interface ScreenPlaceholderProps {
  title: string;
  hasBack: boolean;
  children?: ReactNode;
}

/** Shows `title` where the header of a screen that is not ready will be. Screen readers wait for the real heading. */
export function ScreenPlaceholder({ title, hasBack, children }: ScreenPlaceholderProps) {
  const size = useIsNarrow() ? 'section' : 'title';
  return (
    <View style={useScreenPadding()}>
      <Text aria-hidden bold size={size} style={[styles.title, hasBack && styles.belowBack]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const widths = { narrow: 420, form: sizes.form, page: sizes.page } as const;

interface ScreenProps extends ScreenHeaderProps {
  /** `narrow` is centred, for signing in. */
  width?: keyof typeof widths;
  /** Turn it off where the content scrolls by itself, as a long list does. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ width = 'page', scroll = true, children, ...header }: ScreenProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const padding = useScreenPadding();
  const content = (
    <Stack
      gap={24}
      grow={!scroll}
      style={[styles.content, { maxWidth: widths[width] }, width === 'narrow' && styles.centred]}
    >
      <ScreenHeader {...header} />
      {children}
    </Stack>
  );
  if (!scroll) return <View style={[styles.fill, padding]}>{content}</View>;
  return (
    <ScrollView
      ref={scrollViewRef}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, styles.end]}
    >
      <FocusScrollArea scrollViewRef={scrollViewRef}>{content}</FocusScrollArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -14, marginTop: -8 },
  belowBack: { marginTop: sizes.target - 8 },
  words: { flexShrink: 1 },
  title: { paddingVertical: 5 },
  fill: { flex: 1 },
  content: { width: '100%' },
  centred: { alignSelf: 'center' },
  end: { paddingBottom: 48 },
});
