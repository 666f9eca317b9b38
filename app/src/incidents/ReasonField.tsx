import type { Incident } from '@compliance/domain/incidents/incident';
import { reasonAskedFor } from '@compliance/domain/incidents/rules';
import { useWatch } from 'react-hook-form';
import { TextField } from '../ui';

/** Optional, until the form holds a change that needs it. */
export function ReasonField({ incident, onlyIfRequired }: { incident: Incident; onlyIfRequired?: boolean }) {
  const [reportable, awareAt = incident.awareAt] = useWatch({ name: ['reportable', 'awareAt'] });
  const isRequired = reasonAskedFor(incident, { reportable, awareAt }) !== undefined;
  if (onlyIfRequired && !isRequired) return null;
  return (
    <TextField name="reason" label="Reason for the change" hint="It is kept in the history." optional={!isRequired} />
  );
}
