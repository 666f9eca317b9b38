import type { Page } from '@compliance/domain/records/listing';
import type { Person } from '@compliance/domain/users/user';
import type { Context } from './context';
import { hasStatus } from './http';
import { backoffMs } from './retrying';
import { saveManagers } from './saved/managers';
import type { SavedData } from './saved/savedData';
import type { Session } from './session';
import { succeeds } from './shelf';

export interface Question {
  url: string;
  /** Who asks, and as what. Part of the cache's key, so that no answer is shown to another user or role. */
  userId: string | null;
  role: string | null;
  /** Whether the answer is kept for offline use. */
  save: boolean;
}

export type Reader = (question: Question) => Promise<unknown>;

const mostRetries = 3;

/** Reads from the server, waits out a busy one, and keeps saved data in step with what it says. */
export function createReader({ shelf, surroundings }: Context, session: Session, saved: SavedData): Reader {
  /** Responses can arrive out of order, so saving one removes the earlier pending requests for its URL from this list. */
  let savableRequests: { url: string }[] = [];

  async function requestAndSave(userId: string, url: string): Promise<unknown> {
    const request = { url };
    savableRequests.push(request);
    try {
      const response = await session.request(userId, 'GET', url);
      const requestIndex = savableRequests.indexOf(request);
      if (requestIndex === -1) return response;
      savableRequests = savableRequests.filter((other, index) => index > requestIndex || other.url !== url);
      return saved.remember(userId, url, response);
    } finally {
      savableRequests = savableRequests.filter((other) => other !== request);
    }
  }

  return async ({ url, userId, save }) => {
    for (let retries = 0; ; retries++) {
      try {
        const body = await (userId && save ? requestAndSave(userId, url) : session.request(userId, 'GET', url));
        if (userId && url === '/people') void succeeds(saveManagers(shelf, userId, body as Page<Person>));
        return body;
      } catch (error) {
        // With parameters, it may be only the question that was refused, as for a day before the record was made.
        if (userId && hasStatus(error, 403, 404) && !url.includes('?')) saved.forget(userId, url);
        if (!hasStatus(error, 503) || retries === mostRetries) throw error;
        await new Promise<void>((resume) => surroundings.later(backoffMs(surroundings, retries), resume));
      }
    }
  };
}
