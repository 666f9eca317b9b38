import { may } from '@compliance/domain/records/access';
import { pick } from '@compliance/domain/records/input';
import { reportPermissions } from '@compliance/domain/records/report';
import { addHours } from '@compliance/domain/time/dates';
import type { Context } from '../context';
import { nobody, type Shelf } from '../shelf';
import type { Identity } from '../state';
import type { Author } from './state';

export const reportPrefix = 'report/';

const key = 'authors';

/** How long a name stays on a device that its owner no longer uses, unless they have reports waiting. */
const rememberedForHours = 30 * 24;

export async function readAuthors(shelf: Shelf, now: string) {
  const authors = (await shelf.read<Author[]>(nobody, key).catch(() => null)) ?? [];
  const counted = await Promise.all(
    authors.map(async (author) => ({ ...author, waiting: (await shelf.keys(author.id, reportPrefix)).length })),
  );
  return counted.filter(({ waiting, seenAt }) => waiting > 0 || addHours(seenAt, rememberedForHours) > now);
}

/** The organisation's sites are left out: they are often people's homes. */
export async function rememberAuthor({ shelf, surroundings }: Context, { user, organisation }: Identity) {
  const seenAt = surroundings.now();
  const author: Author = {
    ...pick(user, ['id', 'name']),
    organisation: pick(organisation, ['name', 'timeZone', 'onCallPhone', 'incidentTypes']),
    seenAt,
  };
  const others = (await readAuthors(shelf, seenAt))
    .filter(({ id }) => id !== user.id)
    .map(({ waiting: _waiting, ...other }) => other);
  await shelf.write(
    nobody,
    key,
    may(user, 'create', { permissions: reportPermissions }) ? [author, ...others] : others,
  );
}
