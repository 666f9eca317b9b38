import type { Role } from '@compliance/domain/users/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { inBrowser, useDesk } from '../ui';
import { tabsFor } from './catalogue';
import { placeOf } from './href';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { hrefIn } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** One navigator serves both widths, so that turning a tablet loses neither the place nor what was typed. */
export function SignedIn({ role }: { role: Role }) {
  const desk = useDesk();
  return (
    <Tabs.Navigator
      backBehavior={inBrowser ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false, tabBarPosition: desk ? 'left' : 'bottom' }}
      tabBar={(props) => {
        const { path } = placeOf(hrefIn(props.state));
        return desk ? <Sidebar path={path} /> : <TabBar {...props} path={path} />;
      }}
    >
      {tabsFor(role).map((tab) => (
        <Tabs.Screen key={tab} name={tab}>
          {() => <ScreenStack first={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
