import type { Instant } from '@compliance/domain/time/dates';

/** The network, time and chance, handed in so that a simulation can stand in for them. */
export interface Surroundings {
  fetch(url: string, request: RequestInit): Promise<Pick<Response, 'status' | 'headers' | 'text'>>;
  now(): Instant;
  /** From 0 to 1. */
  random(): number;
  /** Runs `work` after a delay, and answers a function that calls it off. */
  later(ms: number, work: () => void): () => void;
}

export const realSurroundings: Surroundings = {
  fetch: (url, request) => fetch(url, request),
  now: () => new Date().toISOString(),
  random: Math.random,
  later(ms, work) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
};

/** Resolves when the work is over or the time is up, whichever is first. The work carries on. */
export const waitAtMost = ({ later }: Surroundings, ms: number, work: Promise<unknown>) =>
  new Promise<void>((resolve) => {
    const callOff = later(ms, resolve);
    void work.then(callOff, callOff).then(resolve);
  });
