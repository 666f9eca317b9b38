import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { memo, useContext, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedIn } from '../sync';
import { Icon, inBrowser, makeStyles, scaled, Text, Touch } from '../ui';
import { currentPlaceProps } from '../ui/access';
import { type MenuItem, menuFor, tabAt, tabsFor } from './catalogue';
import { paths, placeOf } from './href';
import { hrefIn, stackAt } from './stack';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => {
    for (const listener of listeners) listener.remove();
  };
}

type TabProps = Pick<MenuItem, 'path' | 'label' | 'icon'> & { isCurrent: boolean };

const Tab = memo(function Tab({ path, label, icon, isCurrent }: TabProps) {
  const styles = useStyles();
  const { role } = useSignedIn().user;
  const container = useContext(NavigationContainerRefContext);
  const colour = isCurrent ? 'accent' : 'quiet';

  /** A phone's tab keeps its stack until it is pressed again. A browser has one history, so there it is a plain link. */
  function openTab() {
    const root = container?.getRootState();
    const stack = root?.routes.find(({ name }) => name === path)?.state;
    const topHref = hrefIn(stack);
    const keepsStack = topHref === path || (!isCurrent && tabAt(role, placeOf(topHref).path) === path);
    container?.dispatch({ ...CommonActions.navigate(path), target: root?.key });
    if (stack && !keepsStack) container?.dispatch({ ...CommonActions.reset(stackAt(path)), target: stack.key });
  }

  return (
    <Touch
      label={null}
      to={path}
      onPress={inBrowser ? undefined : openTab}
      {...currentPlaceProps(isCurrent)}
      style={[styles.tab, isCurrent && styles.here]}
    >
      <Icon icon={icon} colour={colour} size={22} />
      <Text size="caption" bold={isCurrent} colour={colour} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touch>
  );
});

/** `currentPath` is the path of the tab to highlight. */
export const TabBar = memo(function TabBar({ currentPath }: { currentPath: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { role } = useSignedIn().user;
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const menu = [...menuFor(role), { path: paths.more, label: 'More', icon: Menu }];

  if (isTyping) return null;
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabsFor(role)
        .flatMap((path) => menu.filter((item) => item.path === path))
        .map(({ path, label, icon }) => (
          <Tab key={path} path={path} label={label} icon={icon} isCurrent={path === currentPath} />
        ))}
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
  },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    paddingHorizontal: scaled(3),
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    marginTop: -1,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  here: { borderColor: theme.accent },
}));
