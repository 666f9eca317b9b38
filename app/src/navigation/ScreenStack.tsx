import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { inBrowser } from '../ui';
import { ScreenHost } from './ScreenHost';
import { routeName, type StackedProps, type StackParams } from './stack';

const Stack = createNativeStackNavigator<StackParams>();

const keptOnAPhone = 3;

/** A browser draws only the screen in view, as a page would. A phone keeps a few under it, to swipe back to. */
function StackedScreen(props: StackedProps) {
  const focused = useIsFocused();
  const nearTop = useNavigationState(({ routes }) =>
    routes.slice(-keptOnAPhone).some(({ key }) => key === props.route.key),
  );
  return focused || (nearTop && !inBrowser) ? <ScreenHost {...props} focused={focused} /> : null;
}

export function ScreenStack({ first }: { first: string }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={routeName} component={StackedScreen} initialParams={{ href: first }} />
    </Stack.Navigator>
  );
}
