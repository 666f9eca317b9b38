import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackNavigatorProps, TabNavigatorProps } from '../../src/device';
import { ScreenHost } from '../../src/navigation/ScreenHost';
import { hrefIn, routeName, type StackedProps, type StackParams } from '../../src/navigation/stack';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator();

/** The screen in view and a few under it, to swipe back to. */
const maxMountedScreenCount = 3;

function StackedScreen(props: StackedProps) {
  const isNearTop = useNavigationState(({ routes }) =>
    routes.slice(-maxMountedScreenCount).some(({ key }) => key === props.route.key),
  );
  return isNearTop ? <ScreenHost {...props} /> : null;
}

export function StackNavigator({ firstHref }: StackNavigatorProps) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={routeName} component={StackedScreen} initialParams={{ href: firstHref }} />
    </Stack.Navigator>
  );
}

export function TabNavigator({ tabPaths, menuPosition, renderMenu }: TabNavigatorProps) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: menuPosition }}
      tabBar={({ state }) => renderMenu(hrefIn(state))}
    >
      {tabPaths.map((path) => (
        <Tabs.Screen key={path} name={path}>
          {() => <StackNavigator firstHref={path} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
