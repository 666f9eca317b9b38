import { addHours, type Instant } from '@compliance/domain/time/dates';
import type { Context } from '../context';
import { draftPrefix } from '../drafts';
import { reportPrefix } from './authors';

const key = 'stray-files';
const graceHours = 24;

/**
 * Removes kept files that no report or draft names, as a crash can leave. Another tab may be about to name
 * one, so a file goes only when it is found stray twice, a day apart.
 */
export async function clearStrayFiles({ device, shelf, surroundings }: Context, owner: string) {
  const now = surroundings.now();
  const kept = await device.files.kept(owner);
  const holders = [...(await shelf.keys(owner, draftPrefix)), ...(await shelf.keys(owner, reportPrefix))];
  // Searched as text, so that a file is spared whatever shape or version its holder has.
  const held = (await Promise.all(holders.map((holder) => device.storage.read(owner, holder)))).join();
  const firstSeen = (await shelf.read<Record<string, Instant>>(owner, key)) ?? {};
  const spared: Record<string, Instant> = {};
  for (const id of kept.filter((keptId) => !held.includes(keptId))) {
    const since = firstSeen[id] ?? now;
    if (addHours(since, graceHours) <= now) await device.files.discard(owner, id);
    else spared[id] = since;
  }
  await (Object.keys(spared).length > 0 ? shelf.write(owner, key, spared) : shelf.remove(owner, key));
}
