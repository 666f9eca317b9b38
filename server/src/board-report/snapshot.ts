import { complaints } from '@compliance/domain/complaints/complaint';
import { conflicts } from '@compliance/domain/conflicts/conflict';
import { type Improvement, improvements } from '@compliance/domain/improvements/improvement';
import { incidents } from '@compliance/domain/incidents/incident';
import { obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { gapKinds } from '@compliance/domain/readiness/gaps';
import type { Readiness } from '@compliance/domain/readiness/readiness';
import { and, everything, type Filter, not, related } from '@compliance/domain/records/filter';
import type { ListParams } from '@compliance/domain/records/listing';
import type { Register } from '@compliance/domain/records/register';
import { countsInStatistics } from '@compliance/domain/records/report';
import { type Risk, risks } from '@compliance/domain/risks/risk';
import type { ScreeningSummary } from '@compliance/domain/screening/views';
import { type Standard, standardWithId } from '@compliance/domain/standards/standards';
import { tasks } from '@compliance/domain/tasks/task';
import type { Reading } from '../context';
import { readinessOf } from '../readiness/readiness';
import { buildListFilter } from '../records/list';
import { summariseScreening } from '../screening/grid';
import { loadByKey } from '../trends/trends';
import type { CountsByLabel } from './activity';
import { getModuleLabel, getRiskCategoryLabel } from './labels';

interface CountedList {
  register: Register;
  params: ListParams;
  filter?: Filter;
}

/** `related` reads the current version, so a report that was dismissed after the snapshot's date is omitted too. */
const defineReportList = (register: Register, view: string): CountedList => ({
  register,
  params: { view },
  filter: not(related('id', register, 'id', not(countsInStatistics))),
});

const countedLists = {
  openIncidents: defineReportList(incidents, 'open'),
  openComplaints: defineReportList(complaints, 'open'),
  lateComplaints: defineReportList(complaints, 'late'),
  overdueTasks: { register: tasks, params: { view: 'overdue', duty: 'none' } },
  overdueNotices: { register: tasks, params: { view: 'countedNotices', status: 'open' } },
  overduePolicyReviews: { register: policies, params: { view: 'reviewOverdue' } },
  overdueObligationReviews: { register: obligations, params: { view: 'reviewOverdue' } },
  overdueRiskReviews: { register: risks, params: { view: 'reviewOverdue' } },
  overdueConflictReviews: { register: conflicts, params: { view: 'reviewOverdue' } },
  overdueImprovementActions: { register: improvements, params: { view: 'overdue' } },
  overdueImprovementChecks: { register: improvements, params: { view: 'checkOverdue' } },
  openImprovements: { register: improvements, params: { status: 'open' } },
  uncheckedImprovements: { register: improvements, params: { status: 'implemented' } },
} satisfies Record<string, CountedList>;

export type CountName = keyof typeof countedLists;

export type RiskSummary = Pick<Risk, 'reference' | 'level' | 'score' | 'reviewDate'> & { categoryLabel: string };

export type FindingSummary = Pick<Improvement, 'reference' | 'rating' | 'dueDate' | 'status'> & { standard?: Standard };

export interface ObligationSummary {
  moduleLabel: string;
  isMet: boolean;
  hasGaps: boolean;
}

/** The state of the records at one instant. Contains no free text. */
export interface Snapshot {
  counts: Record<CountName, number>;
  /** Highest score first. */
  openRisks: RiskSummary[];
  screening: ScreeningSummary['counts'];
  obligations: ObligationSummary[];
  gapsByKind: CountsByLabel;
  /** Earliest due date first. */
  openFindings: FindingSummary[];
}

function countList(reading: Reading, { register, params, filter = everything }: CountedList): Promise<number> {
  const where = and(buildListFilter(reading, register, params), filter);
  return reading.tx.count(register, { where, asAt: reading.asAt });
}

async function loadOpenRisks(reading: Reading): Promise<RiskSummary[]> {
  const rows = await reading.tx.find(risks, {
    where: buildListFilter(reading, risks, { view: 'open' }),
    sort: { field: 'score', descending: true },
    fields: ['reference', 'category', 'level', 'score', 'reviewDate'],
    asAt: reading.asAt,
  });
  return rows.map(({ reference, category, level, score, reviewDate }) => ({
    reference,
    categoryLabel: getRiskCategoryLabel(category),
    level,
    score,
    reviewDate,
  }));
}

async function loadOpenFindings(reading: Reading, { modules }: Readiness): Promise<FindingSummary[]> {
  const rows = await reading.tx.find(improvements, {
    where: buildListFilter(reading, improvements, { view: 'openFindings' }),
    sort: { field: 'dueDate' },
    fields: ['reference', 'obligationId', 'rating', 'dueDate', 'status'],
    asAt: reading.asAt,
  });
  const standardsByObligationId = new Map<string | null, Standard | undefined>(
    modules.flatMap((module) => module.obligations).map(({ id, standardId }) => [id, standardWithId(standardId)]),
  );
  return rows.map(({ reference, obligationId, rating, dueDate, status }) => ({
    reference,
    standard: standardsByObligationId.get(obligationId),
    rating,
    dueDate,
    status,
  }));
}

const summariseObligations = ({ modules }: Readiness): ObligationSummary[] =>
  modules.flatMap((group) =>
    group.obligations.map(({ status, gaps }) => ({
      moduleLabel: getModuleLabel(group.module),
      isMet: status === 'met',
      hasGaps: gaps.length > 0,
    })),
  );

function countGapsByKind({ modules }: Readiness): CountsByLabel {
  const counts = new Map<string, number>();
  for (const { kind } of modules.flatMap((module) => module.obligations).flatMap(({ gaps }) => gaps)) {
    counts.set(gapKinds[kind], (counts.get(gapKinds[kind]) ?? 0) + 1);
  }
  return counts;
}

/** Reads the records as at `reading.asAt`, or the current ones if that is not set. */
export async function loadSnapshot(reading: Reading): Promise<Snapshot> {
  const readiness = await readinessOf(reading);
  return {
    counts: await loadByKey(Object.keys(countedLists) as CountName[], (name) => countList(reading, countedLists[name])),
    openRisks: await loadOpenRisks(reading),
    screening: (await summariseScreening(reading)).counts,
    obligations: summariseObligations(readiness),
    gapsByKind: countGapsByKind(readiness),
    openFindings: await loadOpenFindings(reading, readiness),
  };
}
