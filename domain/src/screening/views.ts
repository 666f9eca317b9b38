import {
  and,
  atMost,
  below,
  contains,
  everything,
  type Filter,
  is,
  not,
  notDeleted,
  oneOf,
  or,
} from '../records/filter';
import { pick } from '../records/input';
import type { Row } from '../records/register';
import type { Day } from '../time/dates';
import { expiryState, lastExpiringDay, notLeft } from '../workers/credentials';
import { clearanceKey, kindKeyOf } from '../workers/kinds';
import { startedBy, workers } from '../workers/worker';
import type { Screened } from './clearance';
import type { Circumstances, Standing } from './standing';

type Known = Pick<Circumstances, 'day' | 'demands'>;

/** A part of the grid. A store finds it by `filter`, and a past day, which is pieced together, by `fits`. */
interface View {
  label: string;
  filter(known: Known): Filter;
  fits(standing: Standing, day: Day): boolean;
}

function inRiskAssessedRole({ demands }: Known): Filter {
  const exempt = [...demands].flatMap(([key, { riskAssessed }]) => (riskAssessed === false ? key : []));
  return not(oneOf('positionKey', exempt));
}

const withoutClearance = ({ day }: Known) => or(is('clearedUntil', null), below('clearedUntil', day));

const uncleared = (known: Known) => and(inRiskAssessedRole(known), withoutClearance(known));

function withGap(known: Known): Filter {
  const positionsNeeding = new Map<string, string[]>();
  for (const [key, { requiredCredentials }] of known.demands) {
    for (const kind of requiredCredentials.map(kindKeyOf)) {
      if (!positionsNeeding.get(kind)?.push(key)) positionsNeeding.set(kind, [key]);
    }
  }
  const lacking = (kind: string) =>
    kind === clearanceKey ? withoutClearance(known) : not(contains('coveredKinds', kind));
  const unmet = [...positionsNeeding].map(([kind, keys]) => and(oneOf('positionKey', keys), lacking(kind)));
  return or(below('firstExpiry', known.day), uncleared(known), ...unmet);
}

export const screeningViews = {
  all: { label: 'Everyone', filter: () => everything, fits: () => true },
  riskAssessed: { label: 'Risk-assessed roles', filter: inRiskAssessedRole, fits: ({ riskAssessed }) => riskAssessed },
  uncleared: {
    label: 'Without a clearance',
    filter: uncleared,
    fits: ({ riskAssessed, status }) => riskAssessed && status !== 'cleared',
  },
  gaps: {
    label: 'Missing or expired',
    filter: withGap,
    fits: ({ cells }, day) =>
      cells.some(
        ({ state, required, expiresAt }) =>
          state === 'missing' || (state === 'barred' && required) || expiryState(expiresAt, day) === 'expired',
      ),
  },
  renewals: {
    label: 'Due for renewal',
    filter: ({ day }) => atMost('firstExpiry', lastExpiringDay(day)),
    fits: ({ cells }, day) => cells.some(({ expiresAt }) => expiryState(expiresAt, day) !== 'current'),
  },
} satisfies Record<string, View>;

export type ScreeningView = keyof typeof screeningViews;

export const screeningViewNames = Object.keys(screeningViews) as ScreeningView[];

/** The workers of the day who are in the view. */
export const filterOf = (view: ScreeningView, known: Known): Filter =>
  and(notDeleted, startedBy(known.day), notLeft(known.day), screeningViews[view].filter(known));

/** Without any keys, matches every position. */
export const matchPositions = (positionKeys: readonly string[]): Filter =>
  positionKeys.length > 0 ? oneOf('positionKey', positionKeys) : everything;

export const fitsView = (view: ScreeningView, standing: Standing, day: Day) =>
  standing.employed && screeningViews[view].fits(standing, day);

/** What the grid can be searched, filtered and sorted by, beside its views. */
export const gridListing = {
  name: 'screening',
  fields: pick(workers.own, ['name', 'positionKey']),
  defaultSort: 'name',
};

export interface ScreeningRow extends Row, Standing {
  name: string;
  staffId: string;
  handInWaits: boolean;
  /** On a past day: the records did not then show this person as a worker, so the row rests on later entries. */
  enteredLater: boolean;
  /** On a past day: where they stood by what has been entered since, if that differs from what was recorded then. */
  amended: Standing | null;
}

export interface ScreeningSummary {
  day: Day;
  /** The grid's columns: the clearance, then each kind that a position needs or a worker holds. */
  kinds: string[];
  counts: Record<ScreeningView, number>;
}

export function rowOf({ id, orgId, name, staffId, handInWaits }: Screened, standing: Standing): ScreeningRow {
  return { id, orgId, name, staffId, handInWaits, ...standing, enteredLater: false, amended: null };
}
