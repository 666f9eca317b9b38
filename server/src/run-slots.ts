import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { Services } from './services';

/** Bounds a server's memory, and leaves its other job workers free for mail. */
const maxConcurrentRuns = 2;

type Step = () => Promise<void>;

const getServerSlots = memoiseByIdentity((_: Services) => ({ activeCount: 0, requeueSteps: [] as Step[] }));

/** Calls `execute` if this server has a free slot. Otherwise returns at once, and calls `requeue` when one is free. */
export async function executeInSlot(services: Services, execute: Step, requeue: Step): Promise<void> {
  const slots = getServerSlots(services);
  if (slots.activeCount >= maxConcurrentRuns) {
    slots.requeueSteps.push(requeue);
    return;
  }
  slots.activeCount += 1;
  try {
    await execute();
  } finally {
    slots.activeCount -= 1;
    await slots.requeueSteps.shift()?.();
  }
}
