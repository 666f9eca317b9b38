import type { Instant } from '@compliance/domain/time/dates';
import type { Context } from '../context';
import { succeeds } from '../shelf';
import { connectionChanged } from '../state';
import { isPage } from './lists';
import { type Answer, pathOf, savedClosed, savedOpened, sectionChanged, sectionOf } from './state';

/** For each section, so that a busy register cannot push the others out. */
export const savedLimits = { answers: 150, characters: 500_000 };

/** Whatever is stored under this is cleared when a sign-in ends. */
export const savedPrefix = 'saved/';
const sectionPrefix = `${savedPrefix}answers/`;
const syncedKey = `${savedPrefix}synced-at`;

function withinLimits(answers: Answer[]): Answer[] {
  let characters = 0;
  return answers.slice(0, savedLimits.answers).filter(({ size }) => {
    if (characters + size > savedLimits.characters) return false;
    characters += size;
    return true;
  });
}

/** The server's latest answers, held in memory for instant screens and on the device for offline ones. */
export function createSavedData({ shelf, surroundings, dispatch, getState }: Context) {
  function change(owner: string, url: string, edit: (answers: Answer[]) => Answer[]) {
    const { saved } = getState();
    // A reply can arrive after its reader has signed out.
    if (saved.owner !== owner) return;
    const section = sectionOf(url);
    const answers = withinLimits(edit(saved.sections[section] ?? []));
    const lastSyncAt = surroundings.now();
    dispatch(sectionChanged({ section, answers }));
    dispatch(connectionChanged({ lastSyncAt }));
    void succeeds(shelf.write(owner, sectionPrefix + section, answers));
    void succeeds(shelf.write(owner, syncedKey, lastSyncAt));
  }

  return {
    async open(owner: string) {
      const read = <T>(key: string) => shelf.read<T>(owner, key).catch(() => null);
      const keys = await shelf.keys(owner, sectionPrefix).catch(() => []);
      const sections = await Promise.all(
        keys.map(async (key) => [key.slice(sectionPrefix.length), (await read<Answer[]>(key)) ?? []] as const),
      );
      dispatch(connectionChanged({ lastSyncAt: await read<Instant>(syncedKey) }));
      dispatch(savedOpened({ owner, sections: Object.fromEntries(sections) }));
    },

    /** Takes no more answers. */
    close: () => void dispatch(savedClosed()),

    async erase(owner: string) {
      if (getState().saved.owner === owner) dispatch(savedOpened({ owner, sections: {} }));
      await succeeds(shelf.removeAll(owner, savedPrefix));
    },

    remember(owner: string, url: string, body: unknown) {
      const answer = { url, body, size: JSON.stringify(body).length };
      change(owner, url, (answers) => [answer, ...answers.filter((other) => other.url !== url)]);
    },

    /** Drops what has been deleted or closed to the user: its answers, those beneath it, and its row in lists. */
    forget(owner: string, url: string) {
      const gone = pathOf(url);
      const withoutRow = ({ body, ...answer }: Answer): Answer => ({
        ...answer,
        body: isPage(body)
          ? { ...body, items: body.items.filter(({ id }) => `${pathOf(answer.url)}/${id}` !== gone) }
          : body,
      });
      change(owner, url, (answers) =>
        answers.filter((answer) => !`${pathOf(answer.url)}/`.startsWith(`${gone}/`)).map(withoutRow),
      );
    },
  };
}

export type SavedData = ReturnType<typeof createSavedData>;
