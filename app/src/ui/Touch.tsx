import { type ReactNode, type Ref, useContext } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Linking,
  Pressable,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { basePath } from '../navigation/href';
import { RouterContext } from '../navigation/router';
import { browserProps, inBrowser } from './access';
import { makeStyles } from './theme';

const opensElsewhere = ({ nativeEvent }: GestureResponderEvent) =>
  ['metaKey', 'ctrlKey', 'shiftKey'].some((key) => Reflect.get(nativeEvent, key));

/**
 * What makes an element a link: a real anchor in a browser. `to` is a screen's path, or an address outside
 * the app (`https:`, `tel:`). Given `follow`, a plain press calls that in place of opening the path.
 */
export function useLinkProps(to: string | undefined, follow?: () => void) {
  const router = useContext(RouterContext);
  if (to === undefined) return { onPress: follow && (() => follow()) };
  const inApp = to.startsWith('/');
  const hrefAttrs = to.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : undefined;
  return {
    ...browserProps({ href: inApp ? basePath + to : to, hrefAttrs }),
    onPress(event: GestureResponderEvent) {
      if (inBrowser && (!inApp || opensElsewhere(event))) return;
      event.preventDefault();
      if (follow) follow();
      else if (inApp) router?.go(to);
      else void Linking.openURL(to);
    },
  };
}

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Its name for screen readers. Null when the words inside it say everything. */
  label: string | null;
  to?: string;
  onPress?(): void;
  style?: ViewProps['style'];
  /** Added under the pointer and while pressed. By default, the panel colour. */
  activeStyle?: ViewProps['style'];
  children?: ReactNode;
  ref?: Ref<HostInstance>;
}

/** Only react-native-web reports `hovered`. */
type InteractionState = { pressed: boolean; hovered?: boolean };

/** Any area that can be pressed: a link with `to`, otherwise a button. */
export function Touch({ label, to, onPress, style, activeStyle, ...props }: TouchProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={to === undefined ? 'button' : 'link'}
      aria-label={label ?? undefined}
      {...useLinkProps(to, onPress)}
      {...props}
      style={({ pressed, hovered }: InteractionState) => [
        styles.target,
        style,
        (hovered || pressed) && !props.disabled && (activeStyle ?? styles.active),
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  target: { minHeight: 44, minWidth: 44, justifyContent: 'center' },
  active: { backgroundColor: theme.panel },
  pressed: { opacity: 0.8 },
}));
