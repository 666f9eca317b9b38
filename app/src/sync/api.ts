import type { Page } from '@compliance/domain/records/listing';
import { Problem } from '@compliance/domain/records/problem';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { urlOf } from './http';
import type { Question, Reader } from './reader';

/** A `Problem` as plain data, which is all that the store holds. */
export type Failure = Pick<Problem, 'status' | 'message' | 'extras'>;

const baseQuery: BaseQueryFn<Question, unknown, Failure> = async (question, { extra }) => {
  try {
    return { data: await (extra as Reader)(question) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { error: { status: error.status, message: error.message, extras: error.extras } };
  }
};

/** A long scroll must not push the top of its own list off the device. */
const mostPagesSaved = 4;

const longScrollPageSize = 250;

/** Pages after the saved ones are larger, unless `url` sets a limit, because a refresh reads every page again. */
function buildPageUrl(url: string, cursor: string, pageIndex: number): string {
  const isLongScroll = pageIndex >= mostPagesSaved && !/[?&]limit=/.test(url);
  return urlOf(url, { cursor, limit: isLongScroll ? longScrollPageSize : undefined });
}

/**
 * Every read. One write can change any count, list or history, so all reads share one tag, and whatever is on
 * screen is read again after each write.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['shown'],
  // By default an invalidation waits until no request is pending, so one slow read would keep every list stale.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    get: build.query<unknown, Question>({ query: (question) => question, providesTags: ['shown'] }),
    list: build.infiniteQuery<Page<unknown>, Question, { cursor: string | null; index: number }>({
      infiniteQueryOptions: {
        initialPageParam: { cursor: null, index: 0 },
        getNextPageParam: ({ nextCursor: cursor }, pages) => (cursor ? { cursor, index: pages.length } : null),
      },
      // In seconds: long enough to read a record and come Back to the same row.
      keepUnusedDataFor: 600,
      query: ({ queryArg, pageParam: { cursor, index } }) => ({
        ...queryArg,
        url: cursor ? buildPageUrl(queryArg.url, cursor, index) : firstPageUrl(queryArg.url),
        save: index < mostPagesSaved,
      }),
      providesTags: ['shown'],
    }),
  }),
});

/** A list is counted once, with its first page, unless its screen has said otherwise. */
export const firstPageUrl = (url: string) => (/[?&]count=/.test(url) ? url : urlOf(url, { count: true }));

export const refreshShown = () => api.util.invalidateTags(['shown']);
