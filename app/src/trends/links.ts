import type { DateRange } from '@compliance/domain/trends/date-range';
import { buildListParams, type Metric } from '@compliance/domain/trends/metrics';
import { hrefOf } from '../navigation';

/** The list screen that shows the records of `metric` in `range`, narrowed by `extraParams`. */
export const buildListHref = (metric: Metric, range: DateRange, extraParams: Record<string, string> = {}) =>
  hrefOf(`/${metric.register.name}`, { ...buildListParams(metric, range), ...extraParams });
