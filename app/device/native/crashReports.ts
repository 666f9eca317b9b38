import { Component, type ReactNode } from 'react';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReports } from '../../src/device';
import { scrubbed } from './scrub';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
};

const toConsole: CrashReports = { setScreen() {}, record: (error) => console.error(scrubbed(error)) };

/** Reports to Crashlytics in a release that was built with Firebase's settings. */
export function startCrashReports(): CrashReports {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return toConsole;
  // Importing the library throws where it is not linked.
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return toConsole;
  const record = (error: unknown) => firebase.recordError(crashlytics, scrubbed(error));

  // The library has just installed a global handler, which sends each message as it is.
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => send(scrubbed(error), fatal));
  // Its handler for rejections watches a Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({ allRejections: true, onUnhandled: (_, error) => record(error) });

  return { record, setScreen: (name) => void firebase.setAttribute(crashlytics, 'screen', name) };
}

/** An uncaught error in rendering skips the global handler and becomes a native crash that quotes its message. */
export class ScrubbedCrashes extends Component<{ children: ReactNode }, { crash?: Error }> {
  override state: { crash?: Error } = {};

  static getDerivedStateFromError = (error: unknown) => ({ crash: scrubbed(error) });

  override render() {
    if (this.state.crash) throw this.state.crash;
    return this.props.children;
  }
}
