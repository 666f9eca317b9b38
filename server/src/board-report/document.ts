import { disclaimer } from '@compliance/domain/disclaimer';
import { wordPeriod } from '@compliance/domain/exports/export';
import type { Moment } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import { formatAxisLabel } from '@compliance/domain/trends/format';
import { aside, type Block, heading, newPage, notice, paragraph } from '../pdf/blocks';
import { renderPdf } from '../pdf/render';
import type { Activity, CountsByLabel } from './activity';
import { buildActivityTable, buildSnapshotTable, compareIndicator, createLabelIndicators } from './comparisons';
import { activityIndicators, snapshotIndicators } from './indicators';
import type { BoardReport, MonthlyCount } from './report';
import { buildOpenImprovementBlocks, buildSnapshotSections } from './snapshot-sections';

function buildHeadlineFigures({ activity }: BoardReport): Block {
  const { incidents, reportableIncidents, noticesOnTime, complaints } = activityIndicators;
  const figures = [incidents, reportableIncidents, noticesOnTime, complaints].map((indicator) => {
    const { current, change } = compareIndicator(indicator, activity);
    return { value: current.text, label: change ? [indicator.label, change] : indicator.label };
  });
  return { kind: 'figures', figures };
}

function buildHistoryNotice({ historyStart, ranges, snapshots }: BoardReport): Block[] {
  if (ranges.previous.from >= historyStart) return [];
  const sentences = [
    `Records have been kept here since ${formatDay(historyStart)}.`,
    'Figures for earlier days count only what has since been entered or imported.',
  ];
  if (!snapshots.current) {
    sentences.push('Risks, overdue items, screening and readiness are not known for the end of this period.');
  }
  return [notice('info', sentences.join(' '))];
}

function buildWorseningNotice({ activity, snapshots }: BoardReport): Block[] {
  const worsened = [
    ...Object.values(activityIndicators).filter((indicator) => compareIndicator(indicator, activity).isWorse),
    ...Object.values(snapshotIndicators).filter((indicator) => compareIndicator(indicator, snapshots).isWorse),
  ];
  if (worsened.length === 0) return [];
  return [notice('warning', `Worse than before: ${worsened.map(({ label }) => label.toLowerCase()).join(', ')}.`)];
}

const buildSummaryPage = (report: BoardReport): Block[] => [
  heading(1, `Board report: ${wordPeriod(report.ranges.current)}`),
  paragraph(report.organisationName, { size: 12, bold: true, colour: 'accent' }),
  aside(`Compared with the period before, ${wordPeriod(report.ranges.previous)}.`),
  ...buildHistoryNotice(report),
  buildHeadlineFigures(report),
  heading(2, 'What changed'),
  ...buildWorseningNotice(report),
  ...buildActivityTable(report, 'During the period', Object.values(activityIndicators)),
  ...buildSnapshotTable(report, 'At the end of the period', Object.values(snapshotIndicators)),
  newPage,
];

const buildMonthlyChart = ({ ranges }: BoardReport, months: readonly MonthlyCount[]): Block[] => [
  paragraph(`The 12 months to ${formatDay(ranges.current.to)}. Months before this period are grey.`, {
    size: 8,
    colour: 'quiet',
  }),
  {
    kind: 'columns',
    columns: months.map((monthlyCount, index) => {
      const { month, year } = formatAxisLabel(monthlyCount, index);
      return { label: [month, year], count: monthlyCount.count, isDimmed: monthlyCount.to < ranges.current.from };
    }),
  },
];

const buildBreakdown = (report: BoardReport, title: string, getCounts: (activity: Activity) => CountsByLabel) =>
  buildActivityTable(report, title, createLabelIndicators(report.activity, getCounts));

const buildNotes = ({ now, timeZone }: Moment): Block[] => [
  heading(2, 'About this report'),
  ...[
    `Made on ${formatInstant(now, timeZone)}, ${timeZone} time, from the records that its maker may see. Incidents and complaints closed as duplicate or spam are left out. Figures for the end of a period are as they were recorded on that day. A dash means that there is nothing to measure.`,
    'So that no participant is named, nothing that was typed into a record is printed. Records go by their references, and types and categories other than the standard ones count as Other.',
    disclaimer,
  ].map((text) => paragraph(text, { size: 8, colour: 'quiet' })),
];

export function renderBoardReport(report: BoardReport, moment: Moment): Promise<Buffer> {
  const { organisationName, ranges, monthlyCounts } = report;
  const snapshot = report.snapshots.current;
  const title = `Board report, ${wordPeriod(ranges.current)}`;
  return renderPdf({ title, author: organisationName, madeAt: moment.now, footer: `${organisationName} · ${title}` }, [
    ...buildSummaryPage(report),
    heading(2, 'Incidents'),
    ...buildMonthlyChart(report, monthlyCounts.incidents),
    ...buildBreakdown(report, 'By type', (activity) => activity.incidentsByType),
    ...buildBreakdown(
      report,
      'Reportable, including allegations',
      (activity) => activity.reportableIncidentsByCategory,
    ),
    heading(2, 'Complaints'),
    ...buildMonthlyChart(report, monthlyCounts.complaints),
    ...buildBreakdown(report, 'Who complained', (activity) => activity.complaintsByComplainantKind),
    ...(snapshot ? buildSnapshotSections(report, snapshot) : []),
    heading(2, 'Improvements'),
    ...buildBreakdown(report, 'Raised, by source', (activity) => activity.raisedImprovementsBySource),
    ...buildBreakdown(report, 'Checked, by result', (activity) => activity.checkedImprovementsByResult),
    ...(snapshot
      ? buildOpenImprovementBlocks(report, snapshot)
      : [aside('Open improvements are not known for the end of this period.')]),
    ...buildNotes(moment),
  ]);
}
