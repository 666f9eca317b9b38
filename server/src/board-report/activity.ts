import { complaints } from '@compliance/domain/complaints/complaint';
import { checkResults, improvementSources, improvements } from '@compliance/domain/improvements/improvement';
import { incidents, reportableCategories } from '@compliance/domain/incidents/incident';
import type { ListParams } from '@compliance/domain/records/listing';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { periodOf } from '@compliance/domain/time/dates';
import type { DateRange } from '@compliance/domain/trends/date-range';
import { type Aggregate, buildListParams, type MetricName, metrics } from '@compliance/domain/trends/metrics';
import type { Reading } from '../context';
import { buildListFilter } from '../records/list';
import { aggregateMetric, loadByKey } from '../trends/trends';
import { getComplainantKindLabel, getIncidentTypeLabel } from './labels';

export type CountsByLabel = ReadonlyMap<string, number>;

/** What happened during a date range, according to the current records. */
export interface Activity {
  metrics: Record<MetricName, Aggregate>;
  incidentsByType: CountsByLabel;
  reportableIncidentsByCategory: CountsByLabel;
  complaintsByComplainantKind: CountsByLabel;
  raisedImprovementsBySource: CountsByLabel;
  checkedImprovementsByResult: CountsByLabel;
}

export async function loadActivity(reading: Reading, range: DateRange): Promise<Activity> {
  const { from, to } = range;
  const period = periodOf(from, to, reading.timeZone);

  async function loadAggregate(name: MetricName) {
    const [aggregate] = await aggregateMetric(reading, metrics[name], [period]);
    return aggregate as Aggregate;
  }

  async function countByLabel<R extends BaseRecord, Field extends keyof R & string>(
    register: Register<R>,
    params: ListParams,
    field: Field,
    getLabel: (value: R[Field]) => string,
  ): Promise<CountsByLabel> {
    const groups = await reading.tx.countBy(register, [field], { where: buildListFilter(reading, register, params) });
    const counts = new Map<string, number>();
    for (const group of groups) {
      const values: Pick<R, Field> = group;
      const label = getLabel(values[field]);
      counts.set(label, (counts.get(label) ?? 0) + group.count);
    }
    return counts;
  }

  return {
    metrics: await loadByKey(Object.keys(metrics) as MetricName[], loadAggregate),
    incidentsByType: await countByLabel(
      incidents,
      buildListParams(metrics.incidents, range),
      'type',
      getIncidentTypeLabel,
    ),
    reportableIncidentsByCategory: await countByLabel(
      incidents,
      buildListParams(metrics.reportableIncidents, range),
      'category',
      (category) => (category ? reportableCategories[category] : 'No category recorded'),
    ),
    complaintsByComplainantKind: await countByLabel(
      complaints,
      buildListParams(metrics.complaints, range),
      'complainantKind',
      getComplainantKindLabel,
    ),
    raisedImprovementsBySource: await countByLabel(
      improvements,
      { createdAtFrom: from, createdAtTo: to },
      'source',
      (source) => improvementSources[source],
    ),
    checkedImprovementsByResult: await countByLabel(
      improvements,
      { checkedOnFrom: from, checkedOnTo: to },
      'result',
      (result) => (result ? checkResults[result] : 'No result recorded'),
    ),
  };
}
