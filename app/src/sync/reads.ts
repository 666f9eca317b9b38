import type { Page } from '@compliance/domain/records/listing';
import { Problem } from '@compliance/domain/records/problem';
import { momentAt } from '@compliance/domain/time/dates';
import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useRef } from 'react';
import { api, type Failure, firstPageUrl } from './api';
import { useOnline, useSession } from './hooks';
import { type Params, urlOf } from './http';
import { useIsPrefetched } from './Prefetch';
import { useSync } from './SyncProvider';
import { isPage, listFromSaved, notSaved } from './saved/lists';
import { type Answer, isSearchUrl, sectionOf } from './saved/state';
import { useBatchedSelector } from './useBatchedSelector';
import { useQuestion } from './useQuestion';

export interface Reading {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Why there is nothing to show. */
  error: Problem | undefined;
  refetch(): void;
}

export interface Got<T> extends Reading {
  data: T | undefined;
}

export interface Listed<T> extends Reading {
  items: T[];
  total: number | undefined;
  hasMore: boolean;
  /** Something is shown, and a newer answer is on its way. */
  refreshing: boolean;
  /** What is shown comes from the device, and may be out of date. */
  saved: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

type QueryError = Failure | SerializedError | undefined;

const useProblem = (error: QueryError) =>
  useMemo(() => {
    if (!error) return undefined;
    if (!('status' in error)) return new Problem(500, 'Something went wrong. Try again.');
    return error.status === 0 ? notSaved() : new Problem(error.status, error.message, error.extras);
  }, [error]);

/** An earlier answer stands in for a server that cannot answer, but never for one that has refused. */
const isRefusal = (error: QueryError) =>
  error !== undefined && 'status' in error && [400, 403, 404].includes(error.status);

/** RTK Query throws if a skipped query is refetched. */
const useRefetch = (isSkipped: boolean, refetch: () => unknown) =>
  useCallback(() => void (isSkipped || refetch()), [isSkipped, refetch]);

/** A search's first response can arrive while the user is still typing. */
const isSearchPending = (url: string | null, data: unknown) => url !== null && isSearchUrl(url) && data === undefined;

const answerTo = (answers: Answer[] | undefined, url: string) => answers?.find((answer) => answer.url === url)?.body;

/**
 * Reads one thing. Saved data shows at once, until the server answers. A null path reads nothing. A refresh that
 * returns the same data does not render the caller again.
 */
export function useGet<T>(
  path: string | null,
  params?: Params,
  { pollMs = 0, save = true }: { pollMs?: number; save?: boolean } = {},
): Got<T> {
  const url = path === null ? null : urlOf(path, params);
  const question = useQuestion(url, save);
  const subscription = api.endpoints.get.useQuerySubscription(question, {
    pollingInterval: pollMs,
    refetchOnMountOrArgChange: !useIsPrefetched(url),
  });
  const selectEntry = useMemo(() => api.endpoints.get.select(question), [question]);
  const { data, queryError } = useBatchedSelector(
    (state) => {
      const entry = selectEntry(state);
      const savedBody = url && save ? answerTo(state.saved.sections[sectionOf(url)], url) : undefined;
      const body = isRefusal(entry.error) ? undefined : (entry.data ?? savedBody);
      return {
        data: body as T | undefined,
        queryError: body === undefined && !entry.isLoading ? entry.error : undefined,
      };
    },
    (rendered) => isSearchPending(url, rendered.data),
  );
  const error = useProblem(queryError);
  const refetch = useRefetch(question === skipToken, subscription.refetch);
  return { data, error, refetch, loading: url !== null && data === undefined && !error };
}

function joined<T>(pages: Page<T>[]): Page<T> {
  return { items: pages.flatMap((page) => page.items), nextCursor: null, total: pages[0]?.total };
}

/** The pages of exactly this list that the device holds, as the server last gave them. */
function savedPages(answers: Answer[], url: string): Page<unknown>[] {
  const pages: Page<unknown>[] = [];
  let page = answerTo(answers, firstPageUrl(url));
  while (isPage(page) && !pages.includes(page)) {
    pages.push(page);
    page = page.nextCursor && answerTo(answers, urlOf(url, { cursor: page.nextCursor }));
  }
  return pages;
}

const noItems: never[] = [];

/** Reads a list, page by page. While a new search loads, the rows of the last one stay. */
export function useList<T>(path: string | null, params: Params = {}): Listed<T> {
  const { surroundings } = useSync();
  const { user, organisation } = useSession();
  const { online } = useOnline();
  const url = path === null ? null : urlOf(path, params);
  const question = useQuestion(url, true);
  const subscription = api.endpoints.list.useInfiniteQuerySubscription(question, {
    refetchOnMountOrArgChange: !useIsPrefetched(url),
  });
  const selectEntry = useMemo(() => api.endpoints.list.select(question), [question]);
  const { currentData, answers, queryError, hasNextPage, isFetching, isFetchingNextPage } = useBatchedSelector(
    (state) => {
      const entry = selectEntry(state);
      return {
        currentData: entry.data,
        answers: url && !entry.data ? state.saved.sections[sectionOf(url)] : undefined,
        queryError: entry.error,
        hasNextPage: entry.hasNextPage,
        // The subscription starts an uninitialised entry's request as soon as this render is committed.
        isFetching: entry.isLoading || (entry.isUninitialized && question !== skipToken),
        isFetchingNextPage: entry.isFetchingNextPage,
      };
    },
    (rendered) => isSearchPending(url, rendered.currentData),
  );
  const problem = useProblem(queryError);
  const refused = isRefusal(queryError);
  const refetch = useRefetch(question === skipToken, subscription.refetch);
  const { fetchNextPage } = subscription;
  const unanswered = !online || problem !== undefined;

  // Among the dependencies, `url` stands for `path` and `params`.
  const page = useMemo(() => {
    if (!path || !url || refused) return undefined;
    if (currentData) return joined(currentData.pages);
    if (!answers || !user) return undefined;
    const pages = savedPages(answers, url);
    if (pages.length > 0) return joined(pages);
    const moment = momentAt(surroundings.now(), organisation.timeZone);
    return unanswered ? listFromSaved(answers, path, params, user, moment) : undefined;
  }, [url, refused, currentData, answers, user, organisation, unanswered]) as Page<T> | undefined;

  const last = useRef({ path, user, page });
  if (page || (problem && !isFetching)) last.current = { path, user, page };
  const shown = page ?? (last.current.path === path && last.current.user === user ? last.current.page : undefined);

  const error = shown || isFetching ? undefined : problem;
  const hasMore = online && currentData !== undefined && hasNextPage;
  return {
    items: shown?.items ?? noItems,
    total: shown?.total,
    hasMore,
    loadingMore: isFetchingNextPage,
    loadMore: useCallback(() => void (hasMore && !isFetching && fetchNextPage()), [hasMore, isFetching, fetchNextPage]),
    saved: page !== undefined && (currentData === undefined || problem !== undefined),
    refetch,
    error,
    loading: url !== null && !shown && !error,
    refreshing: shown !== undefined && isFetching,
  };
}
