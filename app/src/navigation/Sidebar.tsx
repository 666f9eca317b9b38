import { roleNames } from '@compliance/domain/users/roles';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { createContext, Fragment, memo, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSignedIn } from '../sync';
import { Icon, inBrowser, makeStyles, Row, scaled, sizes, Text, Touch } from '../ui';
import { currentPlaceProps } from '../ui/access';
import { denseTargetHeight, isTouchDevice } from '../ui/pointer';
import { grouped, type MenuItem, menuFor } from './catalogue';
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
      <Icon icon={icon} size={18} colour={here ? 'accent' : 'quiet'} />
      <Text size="small" bold={here} colour={here ? 'accent' : 'ink'}>
        {label}
      </Text>
    </Touch>
  );
});

const CurrentPathContext = createContext<string | undefined>(undefined);

function ItemSlot({ item }: { item: MenuItem }) {
  return <Item {...item} here={useContext(CurrentPathContext) === item.path} />;
}

const renderItem = (item: MenuItem) => <ItemSlot key={item.path} item={item} />;

/** `currentPath` is the path of the item to highlight. A change to it renders only the two items that it affects. */
export function Sidebar({ currentPath }: { currentPath: string | undefined }) {
  return (
    <CurrentPathContext value={currentPath}>
      <SidebarContent />
    </CurrentPathContext>
  );
}

const SidebarContent = memo(function SidebarContent() {
  const styles = useStyles();
  const { user, organisation } = useSignedIn();
  const menu = menuFor(user.role);
  const footerItems = menu.filter(({ group }) => group === 'manage');
  const groups = grouped(menu).filter(({ name }) => name !== 'manage');
  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar}>
      {inBrowser && <SkipLink />}
      <View style={styles.identity}>
        <Text size="small" bold numberOfLines={2}>
          {organisation.name}
        </Text>
        <Row wrap gap={0} style={styles.user}>
          <Text size="caption">{user.name}</Text>
          <Text size="caption" colour="quiet">
            {roleNames[user.role]}
          </Text>
        </Row>
      </View>
      <ScrollView contentContainerStyle={styles.menu}>
        {groups.map(({ name, heading, items }) => (
          <Fragment key={name}>
            {heading && (
              <Text size="caption" bold colour="quiet" style={styles.heading}>
                {heading}
              </Text>
            )}
            {items.map(renderItem)}
          </Fragment>
        ))}
      </ScrollView>
      <Row wrap gap={0} align="stretch" style={styles.footer}>
        {footerItems.map(renderItem)}
      </Row>
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  sidebar: {
    width: scaled(sizes.sidebar),
    maxWidth: '30%',
    borderRightWidth: 1,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
  },
  identity: { paddingLeft: 16, paddingRight: 8, paddingVertical: 8, borderBottomWidth: 1, borderColor: theme.rule },
  user: { columnGap: 8 },
  menu: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 4 },
  heading: { paddingHorizontal: 8, paddingTop: 8, flexShrink: 0 },
  footer: {
    minHeight: sizes.footer,
    alignContent: 'stretch',
    flexShrink: 0,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: theme.rule,
  },
  // With a mouse, the items share the window's height, so that the whole menu fits on a laptop.
  item: {
    flexGrow: isTouchDevice ? 0 : 1,
    minHeight: scaled(denseTargetHeight),
    maxHeight: isTouchDevice ? undefined : scaled(sizes.target),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    paddingHorizontal: 8,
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
