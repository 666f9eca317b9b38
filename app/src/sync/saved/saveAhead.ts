import { modules } from '@compliance/domain/modules';
import { may } from '@compliance/domain/records/access';
import { addHours, type Instant } from '@compliance/domain/time/dates';
import { firstPageUrl } from '../api';
import type { Context } from '../context';
import type { Reader } from '../reader';
import { succeeds } from '../shelf';
import { savedPrefix } from './savedData';

const key = `${savedPrefix}ahead-at`;

/** Saves the top of each register, at most once an hour, so that a list never opened still shows offline. */
export async function saveAhead({ shelf, surroundings, getState }: Context, read: Reader) {
  const { user } = getState().session;
  if (!user) return;
  const now = surroundings.now();
  const last = await shelf.read<Instant>(user.id, key).catch(() => null);
  if (last && last <= now && now < addHours(last, 1)) return;
  const lists = modules.filter((register) => may(user, 'read', register)).map(({ name }) => firstPageUrl(`/${name}`));
  for (const url of ['/people', ...lists]) {
    if (!(await succeeds(read({ url, userId: user.id, role: user.role, save: true })))) return;
  }
  if (getState().saved.owner === user.id) await succeeds(shelf.write(user.id, key, now));
}
