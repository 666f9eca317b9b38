import type { Instant } from '@compliance/domain/time/dates';

/** The network and the passing of time, handed in so that a simulation can stand in for both. */
export interface Surroundings {
  fetch(url: string, request: RequestInit): Promise<Pick<Response, 'status' | 'text'>>;
  now(): Instant;
  /** Runs `work` after a delay, and answers a function that calls it off. */
  later(ms: number, work: () => void): () => void;
}

export const realSurroundings: Surroundings = {
  fetch: (url, request) => fetch(url, request),
  now: () => new Date().toISOString(),
  later(ms, work) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
};
