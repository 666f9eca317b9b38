import { Problem } from '@compliance/domain/records/problem';
import type { Context } from './context';

const longestWaitMs = 60_000;
const longestAskedWaitMs = 15 * 60_000;

/** About 1 s, doubling to a minute, spread so that an office does not come back all at once. */
export function backoffMs(failures: number, error?: unknown): number {
  const asked = error instanceof Problem ? (error.extras.retryAfterSeconds ?? 0) * 1000 : 0;
  const own = Math.min(1000 * 2 ** failures, longestWaitMs) * (0.75 + Math.random() / 4);
  return Math.max(own, Math.min(asked, longestAskedWaitMs));
}

/** Work that is tried until it does not throw, with backoff, and never twice at once. */
export function persistently({ surroundings, device }: Context, work: () => Promise<void>) {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = true;
  let failures = 0;
  let callOff = () => {};

  function planRetry(error?: unknown) {
    if (!stopped) callOff = surroundings.later(backoffMs(failures++, error), run);
  }

  async function loop() {
    while (wanted && !stopped) {
      wanted = false;
      callOff();
      try {
        await work();
        failures = 0;
      } catch (error) {
        if (!(error instanceof Problem)) device.crashReports.record(error);
        planRetry(error);
      }
    }
    running = undefined;
  }

  /** Tries now, or straight after the try that is under way. Never rejects. */
  function run(): Promise<void> {
    wanted = true;
    running ??= Promise.resolve().then(loop);
    return running;
  }

  return {
    run,
    /** Tries after a first wait, unless a try is already under way or planned. */
    soon() {
      if (!running && failures === 0) planRetry();
    },
    /** Nothing runs before this. Answers a function that stops it. */
    start() {
      stopped = false;
      return () => {
        stopped = true;
        callOff();
      };
    },
  };
}
