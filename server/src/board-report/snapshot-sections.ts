import { findingRatings, improvementStatuses } from '@compliance/domain/improvements/improvement';
import { formatCount } from '@compliance/domain/records/wording';
import { riskLevels } from '@compliance/domain/risks/rating';
import type { Day } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { aside, type Block, type Cell, heading, table } from '../pdf/blocks';
import { buildSnapshotTable, compareIndicator, comparisonColumns, createLabelIndicators } from './comparisons';
import { getHighRisks, improvementIndicators, overdueIndicators, screeningIndicators } from './indicators';
import type { BoardReport } from './report';
import type { FindingSummary, RiskSummary, Snapshot } from './snapshot';

/** Keeps the report to a few pages. */
const maxListedRecords = 15;

function buildRecordTable<T>(head: readonly string[], records: readonly T[], buildRow: (record: T) => Cell[]): Block[] {
  if (records.length === 0) return [aside('None.')];
  const recordTable = table(head, records.slice(0, maxListedRecords).map(buildRow));
  if (records.length <= maxListedRecords) return [recordTable];
  return [recordTable, aside(`These are the first ${maxListedRecords} of ${formatCount(records.length)}.`)];
}

function formatDueDate(dueDate: Day | null, isOverdue: (dueDate: Day) => boolean): Cell {
  if (!dueDate) return { text: 'Not set', colour: 'quiet' };
  return isOverdue(dueDate) ? { text: `${formatDay(dueDate)}, overdue`, colour: 'danger' } : formatDay(dueDate);
}

function buildRiskRow({ ranges, snapshots }: BoardReport, risk: RiskSummary): Cell[] {
  const getScore = ({ openRisks }: Snapshot) =>
    openRisks.find(({ reference }) => reference === risk.reference)?.score ?? null;
  const { change } = compareIndicator({ label: risk.reference, getValue: getScore, worseWhen: 'higher' }, snapshots);
  return [
    risk.reference,
    risk.categoryLabel,
    { text: riskLevels[risk.level], colour: risk.level === 'extreme' ? 'danger' : 'warning' },
    `${risk.score} of 25`,
    change ?? 'New',
    formatDueDate(risk.reviewDate, (day) => day < ranges.current.to),
  ];
}

function buildFindingRow(
  { ranges }: BoardReport,
  { reference, standard, rating, dueDate, status }: FindingSummary,
): Cell[] {
  return [
    reference,
    standard ? `${standard.commonNumber} ${standard.title}` : 'Another obligation',
    rating ? findingRatings[rating] : '',
    improvementStatuses[status],
    formatDueDate(dueDate, (day) => status === 'open' && day < ranges.current.to),
  ];
}

function buildModuleTable({ obligations }: Snapshot): Block {
  if (obligations.length === 0) return aside('No obligations were recorded.');
  const rows = [...new Set(obligations.map(({ moduleLabel }) => moduleLabel))].map((label) => {
    const inModule = obligations.filter(({ moduleLabel }) => moduleLabel === label);
    const metCount = inModule.filter(({ isMet }) => isMet).length;
    const withGapsCount = inModule.filter(({ hasGaps }) => hasGaps).length;
    return [label, formatCount(inModule.length), formatCount(metCount), formatCount(withGapsCount)];
  });
  return table(['Module', 'Obligations', 'Marked met', 'With gaps'], rows, comparisonColumns);
}

/** The sections about the end of the period. `snapshot` is `report.snapshots.current`. */
export const buildSnapshotSections = (report: BoardReport, snapshot: Snapshot): Block[] => [
  heading(2, 'High and extreme risks'),
  ...buildRecordTable(['Risk', 'Category', 'Level', 'Score', 'Change', 'Review date'], getHighRisks(snapshot), (risk) =>
    buildRiskRow(report, risk),
  ),
  heading(2, 'Overdue items'),
  ...buildSnapshotTable(report, 'Overdue', overdueIndicators),
  heading(2, 'Worker screening'),
  ...buildSnapshotTable(report, 'Workers', screeningIndicators),
  heading(2, 'Audit readiness'),
  buildModuleTable(snapshot),
  ...buildSnapshotTable(
    report,
    'Gaps by kind',
    createLabelIndicators(report.snapshots, ({ gapsByKind }) => gapsByKind),
  ),
];

export const buildOpenImprovementBlocks = (report: BoardReport, snapshot: Snapshot): Block[] => [
  ...buildSnapshotTable(report, 'Not yet closed', improvementIndicators),
  heading(2, 'Open audit findings'),
  ...buildRecordTable(
    ['Finding', 'Standard', 'Rating', 'Status', "Auditor's due date"],
    snapshot.openFindings,
    (finding) => buildFindingRow(report, finding),
  ),
];
