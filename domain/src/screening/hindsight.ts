import { and, atMost, type Filter, hasNoRows, is, not, oneOf } from '../records/filter';
import { addHours, type Day, type Instant } from '../time/dates';
import { isClearance } from '../workers/kinds';
import type { Screened } from './clearance';
import { type Circumstances, type Standing, standingOf } from './standing';
import { rowOf, type ScreeningRow } from './views';

const timeZoneMarginHours = 24;

/** A worker's record on a past day, if there was one, and today. */
export interface Versions {
  past: Screened | undefined;
  present: Screened;
}

/**
 * What today's record adds to that of a past day. Only entries whose own dates reach back to the day are
 * used: a credential with no issue date shows nothing about any day before it was entered.
 */
export function inHindsight({ past, present }: Versions, day: Day): Screened {
  if (past && present.deletedAt) return past;
  const dated = present.credentials.filter(({ issuedAt }) => issuedAt && issuedAt <= day);
  const datedIds = new Set(present.credentials.flatMap(({ id, issuedAt }) => (issuedAt ? id : [])));
  const reachesBack = present.exception !== null && (present.exceptionStart ?? day) <= day;
  const particulars = past && !reachesBack ? past : present;
  const applicationKnown = particulars === past || reachesBack || present.appliedOn !== null;
  return {
    ...particulars,
    applicationOutcome: applicationKnown ? particulars.applicationOutcome : null,
    deletedAt: present.deletedAt,
    startDate: present.startDate,
    endDate: present.endDate,
    position: present.earlierPositions.find(({ until }) => day <= until)?.position ?? present.position,
    bars: present.bars,
    credentials: [...(past?.credentials.filter(({ id }) => !datedIds.has(id)) ?? []), ...dated],
  };
}

/** A past day's positions, also under their present titles, and with assessments entered since but dated by then. */
export function demandsInHindsight(past: Circumstances['demands'], present: Circumstances['demands'], day: Day) {
  const pastById = new Map([...past.values()].map((demand) => [demand.id, demand]));
  const demands = new Map(past);
  for (const [key, demand] of present) {
    const recorded = pastById.get(demand.id);
    const { riskAssessed = null } = demand.assessedOn && demand.assessedOn <= day ? demand : (recorded ?? {});
    demands.set(key, { ...demand, riskAssessed, requiredCredentials: recorded?.requiredCredentials ?? [] });
  }
  return demands;
}

/**
 * Matches workers whose record was the same at `asAt` as it is today, and to whose standing hindsight adds nothing.
 * Credentials, bars and applications cannot be dated in the future, so all of such a record's reach back to that day.
 */
export function matchUnamended(
  asAt: Instant,
  recorded: Circumstances['demands'],
  hindsight: Circumstances['demands'],
): Filter {
  const reassessedKeys = [...hindsight].flatMap(([key, { riskAssessed }]) =>
    (riskAssessed === false) === (recorded.get(key)?.riskAssessed === false) ? [] : key,
  );
  return and(
    // The margin covers a record that was dated in another time zone than the organisation's current one.
    atMost('updatedAt', addHours(asAt, -timeZoneMarginHours)),
    // An exception depends on the supervisor's record.
    is('exception', null),
    hasNoRows('earlierPositions'),
    not(oneOf('positionKey', reassessedKeys)),
  );
}

function standingInHindsight(versions: Versions, hindsight: Circumstances): Standing {
  const { day } = hindsight;
  const standing = standingOf(inHindsight(versions, day), hindsight);
  const mayHaveHeldOne = versions.present.credentials.some(
    ({ kind, issuedAt, expiresAt }) => isClearance(kind) && !issuedAt && day <= (expiresAt ?? ''),
  );
  const unknown = !versions.past && mayHaveHeldOne && ['none', 'expired'].includes(standing.status);
  return unknown ? { ...standing, status: 'undated' } : standing;
}

/** A worker's row for a past day: what was `recorded` then, and what later entries add, marked as such. */
export function pastRowOf(versions: Versions, recorded: Circumstances, hindsight: Circumstances): ScreeningRow {
  const { past, present } = versions;
  const later = standingInHindsight(versions, hindsight);
  const standing = past && standingOf(past, recorded);
  if (!past || !standing?.employed) {
    // A later record shows what was held on the day. It cannot show that any other credential was lacking.
    const cells = later.cells.filter(
      ({ kind, state }) => isClearance(kind) || !['missing', 'not_required'].includes(state),
    );
    return { ...rowOf(present, { ...later, cells }), handInWaits: false, enteredLater: true };
  }
  const differs = (['employed', 'riskAssessed', 'status'] as const).some((name) => later[name] !== standing[name]);
  return { ...rowOf(past, standing), amended: differs ? later : null };
}
