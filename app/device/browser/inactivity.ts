import { signInHours } from '@compliance/domain/accounts/sign-in';
import type { Inactivity } from '../../src/device';

const idleTimeoutMs = signInHours.browser.idle * 3_600_000;
const checkIntervalMs = 60_000;

/** A broadcast is a message between processes, which is too slow to send for every keystroke. */
const minBroadcastIntervalMs = 5000;

/** Input in any tab counts for all of them. Opening the app counts as input. */
export const browserInactivity: Inactivity = {
  watch(listener) {
    const channel = new BroadcastChannel('user-input');
    const controller = new AbortController();
    let lastInputMs = Date.now();
    let lastBroadcastMs = 0;

    function checkTimeout() {
      if (Date.now() - lastInputMs >= idleTimeoutMs) listener();
    }
    function recordInput() {
      // Timers stop while a computer sleeps, so the first input after waking can come before the next check.
      checkTimeout();
      lastInputMs = Date.now();
      if (Math.abs(lastInputMs - lastBroadcastMs) < minBroadcastIntervalMs) return;
      lastBroadcastMs = lastInputMs;
      channel.postMessage(null);
    }

    channel.onmessage = () => {
      lastInputMs = Date.now();
    };
    for (const type of ['pointerdown', 'keydown', 'click', 'wheel']) {
      window.addEventListener(type, recordInput, { capture: true, passive: true, signal: controller.signal });
    }
    const timer = setInterval(checkTimeout, checkIntervalMs);
    return () => {
      clearInterval(timer);
      controller.abort();
      channel.close();
    };
  },
};
