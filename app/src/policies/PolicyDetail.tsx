import { audiences } from '@compliance/domain/policies/audience';
import { type Policy, type PolicyForViewer, policies } from '@compliance/domain/policies/policy';
import { isUnapproved } from '@compliance/domain/policies/rules';
import type { Page } from '@compliance/domain/records/listing';
import { dayOf } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import { seesRestricted } from '@compliance/domain/users/roles';
import { DocumentList } from '../documents';
import { LinkedObligations } from '../obligations/links';
import { OverdueBadge } from '../obligations/ReviewDate';
import { ReviewDueNotice } from '../obligations/ReviewDueNotice';
import { RecordFacts, RecordLayout, useAsAt, useCan, useMoment, useRecordPath, WithRecordDetail } from '../records';
import { useGet, useSignedIn } from '../sync';
import { Button, DeferredOnPhone, ListItem, Loaded, Notice, RuledList, Section } from '../ui';
import { OwnReading, PolicyStatus } from './badges';
import { Readers } from './Readers';
import { Acknowledge, Approve, Retire, SendBack, Submit } from './steps';

export const PolicyDetail = () => (
  <WithRecordDetail register={policies}>{(policy) => <Detail policy={policy} />}</WithRecordDetail>
);

function Detail({ policy }: { policy: Policy & Partial<PolicyForViewer> }) {
  const [can, { today, timeZone }, asAt] = [useCan(policies, policy), useMoment(), useAsAt()];
  const oversees = seesRestricted(useSignedIn().user);
  const series = useGet<Page<Policy>>(oversees ? '/policies' : null, {
    seriesId: policy.seriesId,
    sort: '-version',
    limit: 500,
    asAt,
  });
  const versions = series.data?.items ?? [];
  const inForce = versions.find(({ status }) => status === 'approved');
  const { status, acknowledgedAt } = policy;
  const [approved, unapproved] = [status === 'approved', isUnapproved(policy)];
  const canStartVersion = !unapproved && versions[0]?.id === policy.id && can('create');
  return (
    <RecordLayout
      register={policies}
      record={policy}
      subtitle={`Version ${policy.version}`}
      badges={
        <>
          <PolicyStatus policy={policy} />
          <OverdueBadge day={policy.nextReviewDate} today={today} live={oversees && approved} />
          <OwnReading policy={policy} />
        </>
      }
      actions={
        <>
          {status === 'draft' && can('update') && <Submit policy={policy} />}
          {status === 'pending_approval' && can('approve') && (
            <>
              <Approve policy={policy} inForce={inForce} />
              <SendBack policy={policy} />
            </>
          )}
          {approved && !policy.acknowledged && can('acknowledge') && (
            <Acknowledge policy={policy} asked={policy.toRead} />
          )}
          {canStartVersion && <Button label="New version" to={`/policies/${policy.id}/new-version`} needsConnection />}
        </>
      }
      tools={approved && can('approve') && <Retire policy={policy} />}
      editable={unapproved}
      deletable={unapproved}
      side={
        oversees && (
          <Section title="Versions">
            <Loaded query={series}>{({ items }) => <Versions versions={items} shownId={policy.id} />}</Loaded>
          </Section>
        )
      }
    >
      {policy.comment ? (
        <Notice tone={status === 'draft' ? 'warning' : 'neutral'} title="A director sent this version back">
          {policy.comment}
        </Notice>
      ) : null}
      <OtherVersion shown={policy} other={approved ? versions[0] : inForce} />
      {approved && canStartVersion && (
        <ReviewDueNotice day={policy.nextReviewDate}>
          Choose New version to record the review. Keep the same file if nothing has changed.
        </ReviewDueNotice>
      )}
      <Section title="Read the policy" hint="Select the file to open it.">
        <DocumentList ids={[policy.documentId]} />
      </Section>
      <Section title="Details">
        <RecordFacts
          register={policies}
          record={policy}
          items={[
            policy.whatChanged !== '' && 'whatChanged',
            { label: 'Who must read it', value: policy.positions.join(', ') || audiences[policy.audience] },
            !unapproved &&
              can('acknowledge') && {
                label: 'Your acknowledgement',
                value: acknowledgedAt ? formatInstant(acknowledgedAt, timeZone) : 'Not acknowledged',
              },
            !unapproved && 'inForceFrom',
            'nextReviewDate',
            !unapproved && 'approvedBy',
            !unapproved && oversees && 'approvedAt',
            status === 'archived' && 'archivedAt',
          ]}
        />
      </Section>
      <DeferredOnPhone>
        {oversees && !unapproved && <Readers policy={policy} />}
        {oversees && <LinkedObligations from={policy} field="policyIds" id={policy.seriesId} />}
      </DeferredOnPhone>
    </RecordLayout>
  );
}

/** Points from a draft or an old version to the one in force, and from that one to the next. */
function OtherVersion({ shown, other }: { shown: Policy; other?: Policy }) {
  const pathOf = useRecordPath();
  if (!other || other.id === shown.id) return null;
  return (
    <Notice actions={<Button label={`Open version ${other.version}`} to={pathOf(policies, other.id)} />}>
      {other.status === 'approved'
        ? `Version ${other.version} is the one in force.`
        : `This version stays in force until version ${other.version} is approved.`}
    </Notice>
  );
}

function Versions({ versions, shownId }: { versions: Policy[]; shownId: string }) {
  const [pathOf, { timeZone }] = [useRecordPath(), useSignedIn().organisation];
  const spanOf = ({ inForceFrom, archivedAt }: Policy) =>
    inForceFrom &&
    `In force from ${formatDay(inForceFrom)}${archivedAt ? ` to ${formatDay(dayOf(archivedAt, timeZone))}` : ''}`;
  return (
    <RuledList label="Versions">
      {versions.map((version) => (
        <ListItem
          key={version.id}
          title={`Version ${version.version}${version.id === shownId ? ' (this one)' : ''}`}
          detail={spanOf(version)}
          badges={<PolicyStatus policy={version} />}
          to={version.id === shownId ? undefined : pathOf(policies, version.id)}
        />
      ))}
    </RuledList>
  );
}
