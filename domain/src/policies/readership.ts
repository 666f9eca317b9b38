import { formatCount } from '../records/wording';
import type { Instant } from '../time/dates';

/** How many must read a version, and how many of them have acknowledged it. */
export interface Readership {
  required: number;
  acknowledged: number;
}

/** Someone who must read a version, or has acknowledged it, or both. */
export interface PolicyReader {
  userId: string;
  name: string;
  mustRead: boolean;
  ackAt: Instant | null;
}

export interface PolicyReaders {
  readers: PolicyReader[];
  /** Workers for whom it is meant, but whose record names no user, so that they cannot acknowledge it here. */
  workersWithoutUser: number;
}

/** `12 of 20` */
export const wordReadership = ({ acknowledged, required }: Readership) =>
  `${formatCount(acknowledged)} of ${formatCount(required)}`;
