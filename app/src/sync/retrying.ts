import { Problem } from '@compliance/domain/records/problem';
import type { Context } from './context';
import type { Surroundings } from './surroundings';

const longestWaitMs = 60_000;
const longestAskedWaitMs = 15 * 60_000;

/** About 1 s, doubling to a minute, spread so that an office does not come back all at once. */
export function backoffMs({ random }: Surroundings, failures: number, error?: unknown): number {
  const asked = error instanceof Problem ? (error.extras.retryAfterSeconds ?? 0) * 1000 : 0;
  const own = Math.min(1000 * 2 ** failures, longestWaitMs) * (0.75 + random() / 4);
  return Math.max(own, Math.min(asked, longestAskedWaitMs));
}

/** Work that is tried until it does not throw, with backoff, and never twice at once. */
export function persistently({ surroundings, device }: Context, work: () => Promise<void>) {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = true;
  let failures = 0;
  let callOff = () => {};

  function plan(ms: number) {
    callOff();
    if (!stopped) callOff = surroundings.later(ms, run);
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
        plan(backoffMs(surroundings, failures++, error));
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
    /** Resolves when no try is under way. */
    done: () => running ?? Promise.resolve(),
    /** Plans a try, as if this many had failed, unless one is already planned. */
    soon(failed: number) {
      if (failures === 0) plan(backoffMs(surroundings, failed));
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
