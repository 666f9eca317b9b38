import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { apiClient } from '../../server/test/client';
import { StackNavigator, TabNavigator } from '../device/native/navigators';
import { Sheet } from '../device/native/Sheet';
import { App } from '../src/App';
import { createTestDevice } from './device';

// The first visit to a screen compiles it.
configure({ asyncUtilTimeout: 60_000 });

// A real server answers when it likes, and not inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The sheet library passes Reanimated arguments that only its web build uses, and is warned at each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

// Android's date picker is a native dialog, which cannot be imported without its native code.
const nativeParts = {
  Sheet,
  TabNavigator,
  StackNavigator,
  ...(Platform.OS === 'ios' && require('../device/native/DatePicker')),
};

/** Gives each test a new organisation: `url`, an `invitationLink`, and `admin` and `staff` as API clients. */
export function withProvider() {
  const provider = {};
  let server: ReturnType<typeof fork>;
  beforeAll(() => {
    server = fork(require.resolve('./server-process'), { execArgv: ['--import', 'tsx'] });
  });
  beforeEach(async () => {
    server.send('provider');
    const [{ url, invitationLink, users }] = await once(server, 'message');
    Object.assign(provider, { url, invitationLink });
    for (const [role, user] of Object.entries(users)) {
      provider[role] = { ...user, ...apiClient(url, () => user.accessToken) };
    }
  });
  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });
  return provider;
}

// The preset's AppState and Linking are bare functions. This gives them events to send.
const system = new EventEmitter();
function listen(event, listener) {
  system.on(event, listener);
  return { remove: () => system.off(event, listener) };
}

export const returnToApp = () => act(() => system.emit('change', 'active'));
export const followLink = (url) => act(() => system.emit('url', { url }));

/** Starts the app. Give it an earlier phone's `disk` to restart that phone, or a `link` to open. */
export async function startPhone(serverUrl, { link = null, ...options } = {}) {
  const phone = createTestDevice({ serverUrl, ...nativeParts, ...options });
  for (const source of [AppState, Linking]) source.addEventListener.mockImplementation(listen);
  Linking.getInitialURL.mockResolvedValue(link);
  await render(<App device={phone.device} metrics={metrics} />);
  return phone;
}

export const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1), { preventDefault() {} });

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const seeHeading = (name) => screen.findByRole('heading', { name });

export async function signIn({ email, password }) {
  await type('E-mail address', email);
  await type('Password', password);
  await press('button', 'Sign in');
  await screen.findByText('More');
}
