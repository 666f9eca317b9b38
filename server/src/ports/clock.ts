import type { Instant } from '@compliance/domain/time/dates';

export interface Clock {
  now(): Instant;
}
