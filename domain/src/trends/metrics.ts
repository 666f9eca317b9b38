import { complaints } from '../complaints/complaint';
import { incidents } from '../incidents/incident';
import type { Register } from '../records/register';
import { tasks } from '../tasks/task';
import type { DateRange } from './date-range';

/** A set of records, given as list parameters so that a figure and the list that it opens share one definition. */
export interface Metric {
  register: Register;
  params: Readonly<Record<string, string>>;
  /** The instant field that assigns a record to a date range. */
  dateField: string;
  /** If set, the metric also has the median time from this instant field to `dateField`. */
  durationStartField?: string;
}

const countedIncidents = { register: incidents, params: { view: 'counted' } };
const countedComplaints = { register: complaints, params: { view: 'counted' } };

const defineNoticeMetric = (params: Metric['params']): Metric => ({
  register: tasks,
  params: { view: 'countedNotices', ...params },
  dateField: 'dueAt',
});

export const metrics = {
  incidents: { ...countedIncidents, dateField: 'occurredAt' },
  reportableIncidents: {
    register: incidents,
    params: { view: 'counted', reportable: 'true' },
    dateField: 'occurredAt',
  },
  incidentsClosed: { ...countedIncidents, dateField: 'closedAt', durationStartField: 'reportedAt' },
  complaints: { ...countedComplaints, dateField: 'receivedAt' },
  complaintsAcknowledged: { ...countedComplaints, dateField: 'acknowledgedAt', durationStartField: 'receivedAt' },
  complaintsClosed: { ...countedComplaints, dateField: 'closedAt', durationStartField: 'receivedAt' },
  noticesDue: defineNoticeMetric({ status: 'open,done' }),
  noticesOnTime: defineNoticeMetric({ status: 'done', noticeLate: 'false' }),
  noticesLate: defineNoticeMetric({ status: 'done', noticeLate: 'true' }),
  noticesOverdue: defineNoticeMetric({ status: 'open' }),
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof metrics;

/** The query parameters that list the records of `metric` in `range`. */
export const buildListParams = ({ params, dateField }: Metric, range: DateRange) => ({
  ...params,
  [`${dateField}From`]: range.from,
  [`${dateField}To`]: range.to,
});

/** One route each. The first metric of a topic is also grouped by each of `groupFields`. */
export const trendTopics = {
  incidents: {
    metricNames: ['incidents', 'reportableIncidents', 'incidentsClosed'],
    groupFields: ['type', 'location'],
  },
  complaints: {
    metricNames: ['complaints', 'complaintsAcknowledged', 'complaintsClosed'],
    groupFields: ['complainantKind', 'channel'],
  },
  notices: { metricNames: ['noticesDue', 'noticesOnTime', 'noticesLate', 'noticesOverdue'], groupFields: [] },
} as const satisfies Record<string, { metricNames: MetricName[]; groupFields: string[] }>;

export type TrendTopic = keyof typeof trendTopics;

export interface Aggregate {
  count: number;
  /** Null if `count` is 0 or the metric has no `durationStartField`. */
  medianHours: number | null;
}

export interface Comparison<T> {
  current: T;
  previous: T;
}

export interface Series {
  count: number;
  previousCount: number;
  months: (DateRange & Aggregate)[];
}

export interface Group {
  value: string;
  count: number;
  previousCount: number;
}

/** Free-text fields can have as many distinct values as records. */
export const maxGroupCount = 100;

export interface Trends<Topic extends TrendTopic = TrendTopic> {
  range: DateRange;
  previousRange: DateRange;
  series: Record<(typeof trendTopics)[Topic]['metricNames'][number], Series>;
  /** The largest `maxGroupCount` groups of each field, in descending order of `count`. */
  groups: Record<(typeof trendTopics)[Topic]['groupFields'][number], Group[]>;
}
