import type { Instant } from '@compliance/domain/time/dates';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Context } from '../context';
import { succeeds } from '../shelf';
import { connectionChanged } from '../state';
import { isPage } from './lists';
import { type Answer, isSearchUrl, pathOf, savedClosed, savedOpened, sectionChanged, sectionOf } from './state';

/** For each section, so that a busy register cannot push the others out. */
export const savedLimits = { answers: 150, characters: 500_000 };

/** `/people` is one unpaged response of about 115 characters a user, and every name on a screen comes from it. */
const maxPeopleCharacters = 3_000_000;

/** Whatever is stored under this is cleared when a sign-in ends. */
export const savedPrefix = 'saved/';
const sectionPrefix = `${savedPrefix}answers/`;
const syncedKey = `${savedPrefix}synced-at`;

const truncateToMinute = (instant: Instant) => instant.slice(0, '2027-01-31T04:15'.length);

const isSearch = ({ url }: Answer) => isSearchUrl(url);

/** Evicts searches first, and then the least recently read responses. */
function applyLimits(section: string, answers: Answer[]): Answer[] {
  const maxCharacters = section === 'people' ? maxPeopleCharacters : savedLimits.characters;
  const kept = new Set<Answer>();
  let characters = 0;
  for (const answer of [...answers.filter((one) => !isSearch(one)), ...answers.filter(isSearch)]) {
    if (kept.size === savedLimits.answers || characters + answer.size > maxCharacters) continue;
    characters += answer.size;
    kept.add(answer);
  }
  return answers.filter((answer) => kept.has(answer));
}

/** Returns `previous` if `response` equals its body. Otherwise the new body shares each unchanged part with that one. */
function mergeResponse(url: string, response: unknown, previous: Answer | undefined): Answer {
  // Comparing JSON is several times faster than the structural comparison.
  const json = JSON.stringify(response);
  if (previous?.size === json.length && JSON.stringify(previous.body) === json) return previous;
  // Immer does not visit the contents of a frozen object.
  const body: unknown = Object.freeze(copyWithStructuralSharing(previous?.body, response));
  return previous && previous.body === body ? previous : { url, body, size: json.length };
}

/** The server's latest answers, held in memory for instant screens and on the device for offline ones. */
export function createSavedData({ shelf, surroundings, dispatch, getState }: Context) {
  /** A 304 gives the same response object again, which then needs no comparison. */
  const answersByResponse = new WeakMap<object, Answer>();

  function getAnswer(url: string, response: unknown, previous: Answer | undefined): Answer {
    if (!isPage(response)) return mergeResponse(url, response, previous);
    if (previous && answersByResponse.get(response) === previous) return previous;
    const answer = mergeResponse(url, response, previous);
    answersByResponse.set(response, answer);
    return answer;
  }

  /** Nothing when the owner has signed out, as they may have while a reply was on its way. */
  function answersBeside(owner: string, url: string) {
    const { saved } = getState();
    return saved.owner === owner ? (saved.sections[sectionOf(url)] ?? []) : undefined;
  }

  function replace(owner: string, url: string, all: Answer[], { write }: { write: boolean }) {
    const section = sectionOf(url);
    const answers = applyLimits(section, all);
    dispatch(sectionChanged({ section, answers }));
    if (write) void succeeds(shelf.write(owner, sectionPrefix + section, answers));
  }

  /** Writes at most once a minute, which is the precision that the app shows. */
  function recordSyncTime(owner: string) {
    const lastSyncAt = surroundings.now();
    if (getState().connection.lastSyncAt?.startsWith(truncateToMinute(lastSyncAt))) return;
    dispatch(connectionChanged({ lastSyncAt }));
    void succeeds(shelf.write(owner, syncedKey, lastSyncAt));
  }

  return {
    async open(owner: string) {
      const read = <T>(key: string) => shelf.read<T>(owner, key).catch(() => null);
      const lastSyncAt = read<Instant>(syncedKey);
      const keys = await shelf.keys(owner, sectionPrefix).catch(() => []);
      const sections = await Promise.all(
        keys.map(async (key) => [key.slice(sectionPrefix.length), (await read<Answer[]>(key)) ?? []] as const),
      );
      // Immer would otherwise visit and freeze every saved value before the first screen is rendered.
      for (const [, answers] of sections) answers.forEach(Object.freeze);
      dispatch(connectionChanged({ lastSyncAt: await lastSyncAt }));
      dispatch(savedOpened({ owner, sections: Object.fromEntries(sections) }));
    },

    /** Takes no more answers. */
    close: () => void dispatch(savedClosed()),

    async erase(owner: string) {
      if (getState().saved.owner === owner) dispatch(savedOpened({ owner, sections: {} }));
      await succeeds(shelf.removeAll(owner, savedPrefix));
    },

    /** Saves a response. Returns it with each unchanged part taken from the saved copy, to avoid re-rendering. */
    remember(owner: string, url: string, response: unknown): unknown {
      const answers = answersBeside(owner, url);
      if (!answers) return response;
      const previous = answers.find((answer) => answer.url === url);
      const others = answers.filter((answer) => answer !== previous);
      const current = getAnswer(url, response, previous);
      replace(owner, url, [current, ...others], { write: current !== previous });
      recordSyncTime(owner);
      return current.body;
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
      const left = answersBeside(owner, url)?.filter((answer) => !`${pathOf(answer.url)}/`.startsWith(`${gone}/`));
      if (left) replace(owner, url, left.map(withoutRow), { write: true });
    },
  };
}

export type SavedData = ReturnType<typeof createSavedData>;
