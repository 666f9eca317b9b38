import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import { seesRestricted } from '@compliance/domain/users/roles';
import { useAsAt, useCan, useRecordPath } from '../records';
import { StatusBadge } from '../records/report';
import { type ReadArguments, useList, useSignedIn } from '../sync';
import { Button, ListItem, Row, RuledList, Section, Text } from '../ui';

export function useLinkedIncidentsRead(complaintId: string): ReadArguments {
  const isAllowed = seesRestricted(useSignedIn().user);
  return [isAllowed ? '/incidents' : null, { complaintId, asAt: useAsAt() }];
}

export function LinkedIncidents({ complaint }: { complaint: Complaint }) {
  const canRaise = useCan(complaints, complaint)('update');
  const getPath = useRecordPath();
  const { items } = useList<Incident>(...useLinkedIncidentsRead(complaint.id));
  if (items.length === 0 && !canRaise) return null;
  return (
    <Section title="Linked incidents">
      {items.length === 0 ? (
        <Text colour="quiet">If this complaint describes an incident, raise one from it.</Text>
      ) : (
        <RuledList label="Linked incidents">
          {items.map((incident) => (
            <ListItem
              key={incident.id}
              title={incidents.titleOf(incident)}
              badges={<StatusBadge register={incidents} report={incident} />}
              to={getPath(incidents, incident.id)}
            />
          ))}
        </RuledList>
      )}
      {canRaise && (
        <Row>
          <Button label="Raise an incident" to={`/complaints/${complaint.id}/incident`} needsConnection />
        </Row>
      )}
    </Section>
  );
}
