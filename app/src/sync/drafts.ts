import type { Shelf } from './shelf';

export const draftPrefix = 'draft/';

export const draftKey = (name: string) => draftPrefix + name;

/** Anyone holding the device can open a draft begun while signed out, so those are kept apart from the rest. */
export const signedOutDraft = (name: string) => `signed-out/${name}`;

/** Removes the drafts that these reports were sent from, lest one be offered, and sent, a second time. */
export async function dropDraftsOf(shelf: Shelf, owner: string, clientIds: readonly string[]) {
  for (const key of await shelf.keys(owner, draftPrefix)) {
    const draft = await shelf.read<{ clientId?: string }>(owner, key).catch(() => null);
    if (draft?.clientId && clientIds.includes(draft.clientId)) await shelf.remove(owner, key);
  }
}

/** Lets a user who has signed in carry on with what they began while signed out, unless they have another draft. */
export async function takeUpSignedOutDrafts(shelf: Shelf, owner: string) {
  const prefix = draftKey(signedOutDraft(''));
  const keys = await shelf.keys(owner, draftPrefix);
  for (const key of keys.filter((one) => one.startsWith(prefix))) {
    const ownKey = draftKey(key.slice(prefix.length));
    if (keys.includes(ownKey)) continue;
    await shelf.write(owner, ownKey, await shelf.read(owner, key));
    await shelf.remove(owner, key);
  }
}
