import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import type { Task } from '@compliance/domain/tasks/task';
import { useRecordsById } from '../records/wording';

/** The incident of a regulator task, once loaded and if the user may see it. Other tasks cause no request. */
export function useDutyIncident({ duty, linkedId }: Pick<Task, 'duty' | 'linkedId'>): Incident | undefined {
  return useRecordsById(incidents, duty && linkedId ? [linkedId] : []).data?.items[0];
}
