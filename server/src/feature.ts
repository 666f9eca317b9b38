import type { Route } from './http/route';
import type { Job } from './jobs';

export interface Feature {
  routes?: readonly Route[];
  jobs?: readonly Job[];
}
