import { type Complaint, complaintStatuses, complaints } from '@compliance/domain/complaints/complaint';
import { resolutionInput } from '@compliance/domain/complaints/inputs';
import { useRouteId } from '../navigation';
import { DraftForm, RecordFacts, RecordLayout, useCan, useChange, WithRecordDetail } from '../records';
import {
  Closing,
  ConcernsButton,
  ConcernsNotice,
  DismissedNotice,
  Exceptions,
  FollowUps,
  Notes,
  StatusBadge,
  StatusTimeline,
  StepButton,
} from '../records/report';
import { DeferredOnPhone, LongTextField, SheetButton, useAnnouncer } from '../ui';
import { LateBadge } from './LateBadge';
import { LinkedIncidents, useLinkedIncidentsRead } from './LinkedIncidents';

export const ComplaintDetail = () => (
  <WithRecordDetail register={complaints} lists={[useLinkedIncidentsRead(useRouteId())]}>
    {(complaint) => <Detail complaint={complaint} />}
  </WithRecordDetail>
);

function Detail({ complaint }: { complaint: Complaint }) {
  const can = useCan(complaints, complaint);
  const shown = { register: complaints, report: complaint };
  const times = { acknowledged: complaint.acknowledgedAt, resolved: complaint.resolvedAt, closed: complaint.closedAt };
  return (
    <RecordLayout
      register={complaints}
      record={complaint}
      hasPdf
      tools={
        <>
          <ConcernsButton {...shown} />
          <Exceptions {...shown} />
        </>
      }
      title={`Complaint ${complaint.reference}`}
      badges={
        <>
          <StatusBadge {...shown} />
          <LateBadge complaint={complaint} />
        </>
      }
      actions={can('update') && complaint.status !== 'closed' && <NextStep complaint={complaint} />}
      documents="documentIds"
      side={
        <StatusTimeline
          report={complaint}
          statuses={complaintStatuses}
          times={{ received: complaint.receivedAt, ...times }}
        />
      }
    >
      <DismissedNotice {...shown} />
      <ConcernsNotice {...shown} />
      <RecordFacts
        register={complaints}
        record={complaint}
        items={[
          'summary',
          'outcomeSought',
          Boolean(complaint.resolution) && 'resolution',
          'receivedAt',
          Boolean(complaint.acknowledgeBy) && 'acknowledgeBy',
          Boolean(complaint.resolveBy) && 'resolveBy',
          'channel',
          'complainantKind',
          'complainantName',
          'complainantContact',
        ]}
      />
      <LinkedIncidents complaint={complaint} />
      <DeferredOnPhone>
        <FollowUps {...shown} />
        <Notes {...shown} />
      </DeferredOnPhone>
    </RecordLayout>
  );
}

function NextStep({ complaint }: { complaint: Complaint }) {
  const shown = { register: complaints, report: complaint };
  switch (complaint.status) {
    case 'received':
      return (
        <StepButton
          {...shown}
          label="Acknowledge"
          status="acknowledged"
          done="Recorded as acknowledged. The app sends nothing to the complainant."
        />
      );
    case 'acknowledged':
      return <StepButton {...shown} label="Start investigation" status="investigating" done="Investigation started." />;
    case 'investigating':
      return (
        <SheetButton label="Resolve" title="Resolve this complaint" kind="primary" needsConnection>
          {(close) => <Resolving complaint={complaint} onClose={close} />}
        </SheetButton>
      );
    default:
      return (
        <SheetButton key="close" label="Close complaint" title="Close this complaint?" kind="primary" needsConnection>
          {(close) => <Closing {...shown} onClose={close} />}
        </SheetButton>
      );
  }
}

function Resolving({ complaint, onClose }: { complaint: Complaint; onClose(): void }) {
  const [change, { toast }] = [useChange(complaints, complaint), useAnnouncer()];
  return (
    <DraftForm
      draftKey={`complaints/${complaint.id}/resolution`}
      input={resolutionInput}
      start={{ resolution: complaint.resolution ?? '' }}
      submitLabel="Resolve complaint"
      onCancel={onClose}
      onSubmit={(values) => change({ ...values, status: 'resolved' }).then(() => toast('Complaint resolved.'))}
    >
      <LongTextField
        name="resolution"
        label="Resolution"
        hint="What was decided and done, and what the complainant was told. Staff cannot see it."
      />
    </DraftForm>
  );
}
