import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { inBrowser } from '../ui';
import { ScreenHost } from './ScreenHost';
import { routeName, type StackedProps, type StackParams } from './stack';

const Stack = createNativeStackNavigator<StackParams>();

const keptOnAPhone = 3;

/** A phone keeps a few screens under the one in view, to swipe back to. */
function StackedScreen(props: StackedProps) {
  const focused = useIsFocused();
  const nearTop = useNavigationState(({ routes }) =>
    routes.slice(-keptOnAPhone).some(({ key }) => key === props.route.key),
  );
  return nearTop ? <ScreenHost {...props} focused={focused} /> : null;
}

export function ScreenStack({ first }: { first: string }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A browser's stack is its history, which grows all day, so it draws only the screen in view.
      layout={({ state, descriptors, children }) => {
        const { key = '' } = state.routes[state.index] ?? {};
        return (
          <Fragment key={inBrowser ? key : undefined}>{inBrowser ? descriptors[key]?.render() : children}</Fragment>
        );
      }}
    >
      <Stack.Screen name={routeName} component={StackedScreen} initialParams={{ href: first }} />
    </Stack.Navigator>
  );
}
