import { counted } from '@compliance/domain/records/wording';
import { highRiskLevels } from '@compliance/domain/risks/risk';
import { computePercentage, formatDuration } from '@compliance/domain/trends/format';
import type { MetricName } from '@compliance/domain/trends/metrics';
import type { Activity, CountsByLabel } from './activity';
import type { Indicator } from './comparisons';
import type { CountName, Snapshot } from './snapshot';

const sumCounts = (counts: CountsByLabel) => [...counts.values()].reduce((sum, count) => sum + count, 0);

const defineCount = (label: string, name: MetricName): Indicator<Activity> => ({
  label,
  getValue: ({ metrics }) => metrics[name].count,
});

const defineMedian = (label: string, name: MetricName): Indicator<Activity> => ({
  label,
  getValue: ({ metrics }) => metrics[name].medianHours,
  worseWhen: 'higher',
  formatValue: formatDuration,
});

const noticesOnTime: Indicator<Activity> = {
  label: 'Notices given on time',
  getValue: ({ metrics }) =>
    metrics.noticesDue.count > 0 ? computePercentage(metrics.noticesOnTime.count, metrics.noticesDue.count) : null,
  worseWhen: 'lower',
  formatValue: (percentage) => `${percentage}%`,
  formatDifference: (points) => counted(points, { one: 'point', many: 'points' }),
};

/** In the order of the summary table. */
export const activityIndicators = {
  incidents: defineCount('Incidents', 'incidents'),
  reportableIncidents: defineCount('Reportable incidents', 'reportableIncidents'),
  incidentClosingTime: defineMedian('Median time to close an incident', 'incidentsClosed'),
  noticesDue: defineCount('Notices due to the NDIS Commission', 'noticesDue'),
  noticesOnTime,
  complaints: defineCount('Complaints', 'complaints'),
  complaintAcknowledgementTime: defineMedian('Median time to acknowledge a complaint', 'complaintsAcknowledged'),
  complaintClosingTime: defineMedian('Median time to close a complaint', 'complaintsClosed'),
  raisedImprovements: {
    label: 'Improvements raised',
    getValue: (activity) => sumCounts(activity.raisedImprovementsBySource),
  },
  checkedImprovements: {
    label: 'Improvements checked',
    getValue: (activity) => sumCounts(activity.checkedImprovementsByResult),
  },
} satisfies Record<string, Indicator<Activity>>;

const defineBacklog = (label: string, getValue: (snapshot: Snapshot) => number): Indicator<Snapshot> => ({
  label,
  getValue,
  worseWhen: 'higher',
});

const overdueCounts: readonly { label: string; name: CountName }[] = [
  { label: 'Notices to the NDIS Commission', name: 'overdueNotices' },
  { label: 'Other tasks', name: 'overdueTasks' },
  { label: 'Complaints past a target', name: 'lateComplaints' },
  { label: 'Policy reviews', name: 'overduePolicyReviews' },
  { label: 'Obligation reviews', name: 'overdueObligationReviews' },
  { label: 'Risk reviews', name: 'overdueRiskReviews' },
  { label: 'Conflict of interest reviews', name: 'overdueConflictReviews' },
  { label: 'Improvement actions', name: 'overdueImprovementActions' },
  { label: 'Improvement checks', name: 'overdueImprovementChecks' },
];

export const overdueIndicators = overdueCounts.map(({ label, name }) =>
  defineBacklog(label, ({ counts }) => counts[name]),
);

export const getHighRisks = ({ openRisks }: Snapshot) =>
  openRisks.filter(({ level }) => highRiskLevels.includes(level));

/** In the order of the summary table. */
export const snapshotIndicators = {
  openIncidents: defineBacklog('Open incidents', ({ counts }) => counts.openIncidents),
  openComplaints: defineBacklog('Open complaints', ({ counts }) => counts.openComplaints),
  highRisks: defineBacklog('High or extreme risks', (snapshot) => getHighRisks(snapshot).length),
  overdueItems: defineBacklog('Overdue items', ({ counts }) =>
    overdueCounts.reduce((sum, { name }) => sum + counts[name], 0),
  ),
  unclearedWorkers: defineBacklog(
    'Workers in risk-assessed roles without a clearance',
    ({ screening }) => screening.uncleared,
  ),
  obligationsWithGaps: defineBacklog(
    'Obligations with gaps',
    ({ obligations }) => obligations.filter(({ hasGaps }) => hasGaps).length,
  ),
  openFindings: defineBacklog('Open audit findings', ({ openFindings }) => openFindings.length),
};

export const screeningIndicators: readonly Indicator<Snapshot>[] = [
  { label: 'Current workers', getValue: ({ screening }) => screening.all },
  { label: 'Workers in risk-assessed roles', getValue: ({ screening }) => screening.riskAssessed },
  snapshotIndicators.unclearedWorkers,
  defineBacklog('Workers with a missing or expired credential', ({ screening }) => screening.gaps),
  { label: 'Workers with a credential due for renewal', getValue: ({ screening }) => screening.renewals },
];

export const improvementIndicators: readonly Indicator<Snapshot>[] = [
  { label: 'Action not yet done', getValue: ({ counts }) => counts.openImprovements },
  { label: 'Action done, awaiting its check', getValue: ({ counts }) => counts.uncheckedImprovements },
];
