import { concernFields } from '../../records/concerns';
import * as field from '../../records/fields';
import { memoiseByIdentity } from '../../records/memoise';
import type { Draft, FieldHints, ImportContext } from '../profile';
import { containsPhrase, normaliseText, quoteCell } from '../text';

// An imported report must be hidden from the users whom it is about, as one that is entered here is.

/** The first two are columns of the product's own export, which separates their items with semicolons. */
export const concernColumnFields = {
  concernsUserIds: field.optional(field.longText(concernFields.concernsUserIds.label)),
  exportedUserIds: field.optional(field.longText(`${concernFields.concernsUserIds.label} ID`)),
  subjectName: field.optional(field.longText('Person it is about')),
};

export const concernColumnHints: Readonly<Record<string, FieldHints>> = {
  exportedUserIds: { requiresOneOf: ['sourceId'] },
  subjectName: {
    headings: `subject of allegation, alleged perpetrator, complaint against, made against, person complained about,
      staff concerned, worker concerned, =against, =who about, =respondent`,
  },
};

type ImportUser = ImportContext['users'][number];

const splitItems = (text: string) => text.split(';').flatMap((item) => item.trim() || []);

interface IndexedUser {
  user: ImportUser;
  /** Its index in `ImportContext.users`. */
  userIndex: number;
  normalisedName: string;
  normalisedEmail: string;
}

/** Indexes users by the first word of their name, and by that of their e-mail address. */
const indexUsers = memoiseByIdentity((users: readonly ImportUser[]) => {
  const usersByWord = new Map<string | undefined, IndexedUser[]>();
  users.forEach((user, userIndex) => {
    const entry = {
      user,
      userIndex,
      normalisedName: normaliseText(user.name),
      normalisedEmail: normaliseText(user.email),
    };
    for (const text of [entry.normalisedName, entry.normalisedEmail]) {
      const [word] = text.split(' ');
      const entries = usersByWord.get(word) ?? [];
      entries.push(entry);
      usersByWord.set(word, entries);
    }
  });
  return usersByWord;
});

/** Filters `users`, testing only those whose name or e-mail address starts with a word of `normalisedText`. */
function filterUsers(
  users: readonly ImportUser[],
  normalisedText: string,
  predicate: (entry: IndexedUser) => boolean,
): ImportUser[] {
  const usersByWord = indexUsers(users);
  const matches = [...new Set(normalisedText.split(' '))].flatMap(
    (word) => usersByWord.get(word)?.filter(predicate) ?? [],
  );
  return [...new Set(matches)].sort((a, b) => a.userIndex - b.userIndex).map(({ user }) => user);
}

/** The users whose name or e-mail address is the whole of `text`. */
function findUsersByName(users: readonly ImportUser[], text: string): ImportUser[] {
  const key = normaliseText(text);
  return filterUsers(
    users,
    key,
    ({ normalisedName, normalisedEmail }) => key === normalisedName || key === normalisedEmail,
  );
}

/** The users whose whole name is anywhere in `text`. */
function findMentionedUsers(users: readonly ImportUser[], text: string): ImportUser[] {
  const normalisedText = normaliseText(text);
  return filterUsers(users, normalisedText, ({ normalisedName }) => containsPhrase(normalisedText, normalisedName));
}

/** A name that matches no single user is a problem that `clearInvalidValues` does not clear. */
function readExportedUsers(draft: Draft, users: readonly ImportUser[]): ImportUser[] {
  const exportedIds = splitItems(draft.getText('exportedUserIds'));
  return splitItems(draft.getText('concernsUserIds')).flatMap((name) => {
    const namesakes = findUsersByName(users, name);
    if (namesakes.length === 1) return namesakes;
    const identified = namesakes.filter(({ id }) => exportedIds.includes(id));
    if (identified.length === 0) {
      const cause = namesakes.length === 0 ? 'is not a user here' : 'is the name of several users';
      draft.addProblem(
        'concernsUserIds',
        `${quoteCell(name)} ${cause}, and the record must be hidden from them. Type their name or e-mail address as it is here, or take the name out if they have no account.`,
      );
    }
    return identified;
  });
}

function readSubjectUsers(draft: Draft, users: readonly ImportUser[]): ImportUser[] {
  if (!draft.values.subjectName) return [];
  const matchedUsers = findMentionedUsers(users, draft.getText('subjectName'));
  draft.keepSource('subjectName');
  for (const { name } of matchedUsers)
    draft.addNotice('subjectName', `It names ${name}, so it will be hidden from them.`);
  return matchedUsers;
}

export function deriveConcerns(draft: Draft, { users }: ImportContext): void {
  if (!draft.values.concernsUserIds && !draft.values.subjectName) return;
  const concerned = [...readExportedUsers(draft, users), ...readSubjectUsers(draft, users)];
  draft.values.concernsUserIds = [...new Set(concerned.map(({ id }) => id))];
}

/**
 * Replaces the exported record ID in `key` with the id of the record that was imported from it. A task or improvement
 * is hidden through this link, so one that cannot be restored is a problem.
 */
export function restoreLink(draft: Draft, key: string, registerName: string, context: ImportContext): void {
  const exportedId = draft.values[key] as string | null | undefined;
  if (!exportedId) return;
  draft.values[key] = context.idsByExportedId?.get(`${registerName}/${exportedId}`) ?? null;
  if (draft.values[key]) return;
  draft.addProblem(
    key,
    `The linked record is not here, and it decides who can see this one. Import the export's file of ${registerName} first, or clear this value.`,
  );
}
