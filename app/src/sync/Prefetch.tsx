import { createContext, type ReactNode, useContext } from 'react';
import { api } from './api';
import { type Params, urlOf } from './http';
import { useQuestion } from './useQuestion';

/** The arguments of `useGet` or `useList`. A null path reads nothing. */
export type ReadArguments = readonly [path: string | null, params: Params];

const PrefetchedUrlsContext = createContext<readonly string[]>([]);

/** Whether a `Prefetch` around the caller has requested `url`, and keeps it up to date. */
export const useIsPrefetched = (url: string | null) => useContext(PrefetchedUrlsContext).includes(url ?? '');

function GetSubscription({ url }: { url: string }) {
  api.endpoints.get.useQuerySubscription(useQuestion(url, true));
  return null;
}

function ListSubscription({ url }: { url: string }) {
  api.endpoints.list.useInfiniteQuerySubscription(useQuestion(url, true));
  return null;
}

const buildUrls = (reads: readonly ReadArguments[]) =>
  reads.flatMap(([path, params]) => (path === null ? [] : urlOf(path, params)));

export interface PrefetchedReads {
  /** What `children` will pass to `useGet`. */
  gets?: readonly ReadArguments[];
  /** What `children` will pass to `useList`. */
  lists?: readonly ReadArguments[];
}

/** Starts reads for components among `children` that mount later. Those components do not request them again. */
export function Prefetch({ gets = [], lists = [], children }: PrefetchedReads & { children: ReactNode }) {
  const getUrls = buildUrls(gets);
  const listUrls = buildUrls(lists);
  return (
    <PrefetchedUrlsContext value={[...getUrls, ...listUrls]}>
      {children}
      {getUrls.map((url) => (
        <GetSubscription key={url} url={url} />
      ))}
      {listUrls.map((url) => (
        <ListSubscription key={url} url={url} />
      ))}
    </PrefetchedUrlsContext>
  );
}
