import { type Risk, risks } from '@compliance/domain/risks/risk';
import { RecordDocuments } from '../documents';
import { LinkedObligations } from '../obligations/links';
import { OverdueBadge } from '../obligations/ReviewDate';
import { ReviewDueNotice } from '../obligations/ReviewDueNotice';
import { RecordFacts, RecordLayout, useCan, useChange, useMoment, WithRecordDetail } from '../records';
import { Button, DeferredOnPhone, useAnnouncer } from '../ui';
import { RatingBadge, RiskStatus } from './badges';
import { consequenceSteps, likelihoodSteps } from './scales';

export const RiskDetail = () => (
  <WithRecordDetail register={risks}>{(risk) => <Detail risk={risk} />}</WithRecordDetail>
);

function Detail({ risk }: { risk: Risk }) {
  const [can, change, { today }, { toast }] = [
    useCan(risks, risk),
    useChange(risks, risk),
    useMoment(),
    useAnnouncer(),
  ];
  const open = risk.status === 'open';
  async function closeOrReopen() {
    await change({ status: open ? 'closed' : 'open' });
    toast(open ? 'Risk closed.' : 'Risk reopened.');
  }
  return (
    <RecordLayout
      register={risks}
      record={risk}
      title={risk.title}
      subtitle={risk.reference}
      badges={
        <>
          <RatingBadge {...risk} />
          <RiskStatus {...risk} />
          <OverdueBadge day={risk.reviewDate} today={today} live={open} />
        </>
      }
      actions={
        can('update') && <Button label={open ? 'Close risk' : 'Reopen risk'} needsConnection onPress={closeOrReopen} />
      }
    >
      {open && can('update') && (
        <ReviewDueNotice day={risk.reviewDate}>
          Choose Edit, check the rating and controls, and set the next review date.
        </ReviewDueNotice>
      )}
      <RecordFacts
        register={risks}
        record={risk}
        items={[
          'category',
          { label: 'Likelihood', value: likelihoodSteps[risk.likelihood - 1]?.label },
          { label: 'Consequence', value: consequenceSteps[risk.consequence - 1]?.label },
          'score',
          'level',
          'controls',
          'ownerId',
          'reviewDate',
        ]}
      />
      <DeferredOnPhone>
        <RecordDocuments register={risks} record={risk} field="documentIds" existing />
        <LinkedObligations from={risk} field="riskIds" id={risk.id} />
      </DeferredOnPhone>
    </RecordLayout>
  );
}
