import { stillBlank } from '@compliance/domain/incidents/blanks';
import { isExemptFromDeadlines } from '@compliance/domain/incidents/duties';
import { type Incident, incidentStatuses, incidents } from '@compliance/domain/incidents/incident';
import { needsNote } from '@compliance/domain/incidents/rules';
import { seesRestricted } from '@compliance/domain/users/roles';
import { IncidentDeadlines, useDeadlinesRead } from '../deadlines/IncidentDeadlines';
import { useRouteId } from '../navigation';
import { RecordFacts, RecordLayout, useCan, WithRecordDetail } from '../records';
import {
  Closing,
  ConcernsButton,
  ConcernsNotice,
  DismissedNotice,
  Exceptions,
  FollowUps,
  NoteForm,
  Notes,
  StatusBadge,
  StatusTimeline,
  StepButton,
} from '../records/report';
import { useSignedIn } from '../sync';
import { Button, DeferredOnPhone, Notice, Section, SheetButton } from '../ui';
import { ReportableBadge } from './ReportableBadge';
import { Review, wordBlanks } from './Review';

export const IncidentDetail = () => (
  <WithRecordDetail register={incidents} lists={[useDeadlinesRead(useRouteId())]}>
    {(incident) => <Detail incident={incident} />}
  </WithRecordDetail>
);

function Detail({ incident }: { incident: Incident }) {
  const [can, oversees] = [useCan(incidents, incident), seesRestricted(useSignedIn().user)];
  const shown = { register: incidents, report: incident };
  const times = { reported: incident.reportedAt, closed: incident.closedAt };
  return (
    <RecordLayout
      register={incidents}
      record={incident}
      hasPdf
      tools={
        <>
          <ConcernsButton {...shown} />
          <Exceptions {...shown} />
        </>
      }
      badges={
        <>
          <StatusBadge {...shown} />
          <ReportableBadge incident={incident} />
        </>
      }
      actions={can('update') && <Steps incident={incident} />}
      documents="documentIds"
      side={<StatusTimeline report={incident} statuses={incidentStatuses} times={times} />}
    >
      <DismissedNotice {...shown} />
      <ConcernsNotice {...shown} />
      {oversees && <IncidentDeadlines incident={incident} />}
      <Section title="The report">
        <RecordFacts
          register={incidents}
          record={incident}
          items={[
            'description',
            'immediateActions',
            'occurredAt',
            'location',
            'peopleInvolved',
            Boolean(incident.complaintId) && 'complaintId',
            incident.reportableUnsure
              ? { label: 'Reportable', value: 'Not sure. It counts as Yes until a manager decides.' }
              : 'reportable',
          ]}
        />
      </Section>
      <FollowUps {...shown} />
      <DeferredOnPhone>
        {oversees && <Review incident={incident} />}
        <Notes {...shown} />
      </DeferredOnPhone>
    </RecordLayout>
  );
}

function Steps({ incident }: { incident: Incident }) {
  const shown = { register: incidents, report: incident };
  const blanks = stillBlank(incident);
  const closing = (close: () => void) =>
    incident.notes.length === 0 ? (
      <>
        <Notice urgent tone="danger">
          {needsNote}
        </Notice>
        <NoteForm {...shown} draftName="closing-note" />
      </>
    ) : (
      <Closing {...shown} onClose={close}>
        {incident.reportable && !incident.reviewedAt && !isExemptFromDeadlines(incident) && (
          <Notice tone="danger" title="A five-day notice may still be due">
            Its deadline is not counted until you begin the review.
          </Notice>
        )}
        {blanks.length > 0 && (
          <Notice>{`${wordBlanks(blanks)} in the review. You can add to it after closing.`}</Notice>
        )}
      </Closing>
    );
  return (
    <>
      {incident.status === 'reported' && (
        <StepButton {...shown} label="Start investigation" status="under_investigation" done="Investigation started." />
      )}
      {incident.status === 'under_investigation' && (
        <SheetButton label="Close incident" title="Close this incident?" kind="primary" needsConnection>
          {closing}
        </SheetButton>
      )}
      <Button label="Review" to={`/incidents/${incident.id}/review`} needsConnection />
    </>
  );
}
