import { type Obligation, obligationStatuses, obligations } from '@compliance/domain/obligations/obligation';
import type { ObligationReadiness } from '@compliance/domain/readiness/readiness';
import { input, pick } from '@compliance/domain/records/input';
import { RecordDocuments } from '../documents';
import { useRouteId } from '../navigation';
import { GapList } from '../readiness/GapList';
import { RecordFacts, RecordLayout, useAsAt, useCan, useChange, WithRecordDetail } from '../records';
import { AboutStandard } from '../standards/AboutStandard';
import { type ReadArguments, useGet } from '../sync';
import {
  DeferredOnPhone,
  Form,
  Loaded,
  optionsOf,
  RadiosField,
  Section,
  SheetButton,
  useAnnouncer,
  useInputForm,
} from '../ui';
import { LinkedPolicies, LinkedRisks } from './links';
import { ObligationStatus } from './ObligationStatus';

const useReadinessRead = (id: string): ReadArguments => [`/obligations/${id}/readiness`, { asAt: useAsAt() }];

export const ObligationDetail = () => (
  <WithRecordDetail register={obligations} gets={[useReadinessRead(useRouteId())]}>
    {(obligation) => <Detail obligation={obligation} />}
  </WithRecordDetail>
);

function Detail({ obligation }: { obligation: Obligation }) {
  const can = useCan(obligations, obligation);
  const readiness = useGet<ObligationReadiness>(...useReadinessRead(obligation.id));
  const { gaps = [], flagged = false } = (!obligation.deletedAt && readiness.data) || {};
  return (
    <RecordLayout
      register={obligations}
      record={obligation}
      subtitle={obligation.module}
      badges={<ObligationStatus status={obligation.status} flagged={flagged} />}
      actions={
        can('update') && (
          <SheetButton label="Change status" kind="primary" needsConnection>
            {(close) => <StatusForm obligation={obligation} onDone={close} />}
          </SheetButton>
        )
      }
    >
      <RecordFacts register={obligations} record={obligation} items={['requirement', 'ownerId', 'reviewDate']} />
      {gaps.length > 0 && (
        <Section title="Gaps in the records">
          <GapList gaps={gaps} />
        </Section>
      )}
      <RecordDocuments register={obligations} record={obligation} field="evidenceIds" existing expiry />
      <DeferredOnPhone>
        <Loaded query={readiness}>
          {({ policies }) => <LinkedPolicies obligation={obligation} versions={policies} />}
        </Loaded>
        <LinkedRisks obligation={obligation} />
        <AboutStandard id={obligation.standardId} />
      </DeferredOnPhone>
    </RecordLayout>
  );
}

const statusInput = input(pick(obligations.own, ['status']));

function StatusForm({ obligation, onDone }: { obligation: Obligation; onDone(): void }) {
  const form = useInputForm(statusInput, { status: obligation.status });
  const [change, { toast }] = [useChange(obligations, obligation), useAnnouncer()];
  async function save(values: Partial<Obligation>) {
    await change(values);
    onDone();
    toast('Status saved.');
  }
  return (
    <Form form={form} submitLabel="Save status" onSubmit={save}>
      <RadiosField name="status" label="Status" options={optionsOf(obligationStatuses)} />
    </Form>
  );
}
