import type { Page } from '@compliance/domain/records/listing';
import { Problem } from '@compliance/domain/records/problem';
import { momentAt } from '@compliance/domain/time/dates';
import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useRef } from 'react';
import { api, type Failure, firstPageUrl } from './api';
import { useOnline, useSession } from './hooks';
import { type Params, urlOf } from './http';
import { useSync, useSyncState } from './SyncProvider';
import { isPage, listFromSaved, notSaved } from './saved/lists';
import { type Answer, sectionOf } from './saved/state';

export interface Reading {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Something is shown, and a newer answer is on its way. */
  refreshing: boolean;
  /** What is shown comes from the device, and may be out of date. */
  saved: boolean;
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
  loadingMore: boolean;
  loadMore(): void;
}

function useQuestion(url: string | null, save: boolean) {
  const { status, user } = useSession();
  if (url === null || status === 'starting') return skipToken;
  return { url, userId: user?.id ?? null, role: user?.role ?? null, save };
}

interface Query {
  error?: Failure | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

function useOutcome({ error, isUninitialized, refetch }: Query) {
  const problem = useMemo(() => {
    if (!error) return undefined;
    if (!('status' in error)) return new Problem(500, 'Something went wrong. Try again.');
    return error.status === 0 ? notSaved() : new Problem(error.status, error.message, error.extras);
  }, [error]);
  return {
    problem,
    /** An earlier answer stands in for a server that cannot answer, but never for one that has said no. */
    refused: problem !== undefined && [400, 403, 404].includes(problem.status),
    refetch: useCallback(() => void (isUninitialized || refetch()), [isUninitialized, refetch]),
  };
}

function progressOf(wanted: boolean, shown: boolean, { isFetching }: Query, problem: Problem | undefined) {
  const error = shown || isFetching ? undefined : problem;
  return { loading: wanted && !shown && !error, refreshing: shown && isFetching, error };
}

const answerTo = (answers: Answer[] | undefined, url: string) => answers?.find((answer) => answer.url === url)?.body;

/** Reads one thing. Saved data shows at once, until the server answers. A null path reads nothing. */
export function useGet<T>(
  path: string | null,
  params?: Params,
  { pollMs = 0, save = true }: { pollMs?: number; save?: boolean } = {},
): Got<T> {
  const url = path === null ? null : urlOf(path, params);
  const query = api.useGetQuery(useQuestion(url, save), { pollingInterval: pollMs });
  const { problem, refused, refetch } = useOutcome(query);
  const kept = useSyncState(({ saved }) => (url && save ? answerTo(saved.sections[sectionOf(url)], url) : undefined));
  const data = (refused || url === null ? undefined : (query.currentData ?? kept)) as T | undefined;
  const saved = data !== undefined && (query.currentData === undefined || problem !== undefined);
  return { data, saved, refetch, ...progressOf(url !== null, data !== undefined, query, problem) };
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
  const query = api.useListInfiniteQuery(useQuestion(url, true));
  const { currentData, hasNextPage, isFetching, fetchNextPage } = query;
  const { problem, refused, refetch } = useOutcome(query);
  const answers = useSyncState(({ saved }) => (url && !currentData ? saved.sections[sectionOf(url)] : undefined));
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

  const hasMore = online && currentData !== undefined && hasNextPage;
  return {
    items: shown?.items ?? noItems,
    total: shown?.total,
    hasMore,
    loadingMore: query.isFetchingNextPage,
    loadMore: useCallback(() => void (hasMore && !isFetching && fetchNextPage()), [hasMore, isFetching, fetchNextPage]),
    saved: page !== undefined && (currentData === undefined || problem !== undefined),
    refetch,
    ...progressOf(url !== null, shown !== undefined, query, problem),
  };
}
