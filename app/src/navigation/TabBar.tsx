import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { useContext, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSignedIn } from '../sync';
import { Icon, inBrowser, makeStyles, scaled, Text, Touch } from '../ui';
import { currentPlaceProps } from '../ui/access';
import { menuFor, tabAt } from './catalogue';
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

export function TabBar({ state, navigation, insets, path }: BottomTabBarProps & { path: string }) {
  const styles = useStyles();
  const { role } = useSignedIn().user;
  const container = useContext(NavigationContainerRefContext);
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const menu = [...menuFor(role), { path: paths.more, label: 'More', icon: Menu }];
  const current = tabAt(role, path);

  /** A phone's tab keeps its place until it is pressed again. A browser has one history, so there it is a plain link. */
  function open(tab: string) {
    const stack = container?.getRootState()?.routes.find(({ name }) => name === tab)?.state;
    const top = hrefIn(stack);
    const stays = top === tab || (tab !== current && tabAt(role, placeOf(top).path) === tab);
    navigation.navigate(tab);
    if (stack && !stays) container?.dispatch({ ...CommonActions.reset(stackAt(tab)), target: stack.key });
  }

  if (typing) return null;
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes
        .flatMap(({ name }) => menu.filter((item) => item.path === name))
        .map(({ path: tab, label, icon }) => {
          const here = tab === current;
          return (
            <Touch
              key={tab}
              label={null}
              to={tab}
              onPress={inBrowser ? undefined : () => open(tab)}
              {...currentPlaceProps(here)}
              style={[styles.tab, here && styles.here]}
            >
              <Icon icon={icon} colour={here ? 'accent' : 'quiet'} size={22} />
              <Text size="caption" bold={here} colour={here ? 'accent' : 'quiet'} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touch>
          );
        })}
    </View>
  );
}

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
