import { roleNames } from '@compliance/domain/users/roles';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { memo, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSignedIn } from '../sync';
import { Icon, inBrowser, makeStyles, scaled, sizes, Text, Touch } from '../ui';
import { currentPlaceProps } from '../ui/access';
import { currentItem, grouped, type MenuItem, menuFor } from './catalogue';
import { stateAt } from './stack';

function SkipLink() {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Touch
      label={null}
      role="link"
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onPress={() => document.querySelector<HTMLElement>('main h1')?.focus()}
      style={[styles.skip, !focused && styles.away]}
    >
      <Text bold colour="accent">
        Skip to content
      </Text>
    </Touch>
  );
}

const Item = memo(function Item({ path, label, icon, here }: MenuItem & { here: boolean }) {
  const { user } = useSignedIn();
  const container = useContext(NavigationContainerRefContext);
  const styles = useStyles();
  return (
    <Touch
      label={null}
      to={path}
      // On a tablet each entry starts afresh, or screens would pile up all day.
      onPress={inBrowser ? undefined : () => container?.resetRoot(stateAt(path, user.role))}
      {...currentPlaceProps(here)}
      style={[styles.item, here && styles.here]}
      activeStyle={here ? styles.here : styles.active}
    >
      <Icon icon={icon} colour={here ? 'accent' : 'quiet'} />
      <Text bold={here} colour={here ? 'accent' : 'ink'}>
        {label}
      </Text>
    </Touch>
  );
});

export function Sidebar({ path }: { path: string }) {
  const styles = useStyles();
  const { user, organisation } = useSignedIn();
  const menu = menuFor(user.role);
  const current = currentItem(menu, path);
  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar}>
      {inBrowser && <SkipLink />}
      <View style={styles.identity}>
        <Text bold numberOfLines={2}>
          {organisation.name}
        </Text>
        <Text size="caption" colour="quiet">{`${user.name}\n${roleNames[user.role]}`}</Text>
      </View>
      <ScrollView contentContainerStyle={styles.menu}>
        {grouped(menu).map(({ name, heading, items }) => (
          <View key={name}>
            {heading && (
              <Text size="caption" bold colour="quiet" style={styles.heading}>
                {heading}
              </Text>
            )}
            {items.map((item) => (
              <Item key={item.path} {...item} here={item === current} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  sidebar: {
    width: scaled(sizes.sidebar),
    maxWidth: '30%',
    borderRightWidth: 1,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
  },
  identity: { paddingHorizontal: 20, paddingVertical: 16, borderBottomWidth: 1, borderColor: theme.rule },
  menu: { gap: 8, padding: 8, paddingBottom: 24 },
  heading: { paddingHorizontal: 12, paddingVertical: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: sizes.corner,
  },
  here: { backgroundColor: theme.accentWash },
  active: { backgroundColor: theme.tones.neutral.wash },
  skip: {
    position: 'absolute',
    zIndex: 1,
    top: 12,
    left: 12,
    right: 12,
    paddingHorizontal: 12,
    borderRadius: sizes.corner,
    backgroundColor: theme.page,
  },
  away: { top: -200 },
}));
