import { type Improvement, improvements, origins } from '@compliance/domain/improvements/improvement';
import { RecordDocuments } from '../documents';
import { RecordFacts, RecordLayout, useCan, useMoment, WithRecordDetail } from '../records';
import { Section } from '../ui';
import { FindingBadge, ProgressBadge } from './badges';
import { NextStep } from './steps';

export const ImprovementDetail = () => (
  <WithRecordDetail register={improvements}>{(improvement) => <Detail improvement={improvement} />}</WithRecordDetail>
);

function Detail({ improvement }: { improvement: Improvement }) {
  const can = useCan(improvements, improvement);
  const { today } = useMoment();
  const recordProps = { register: improvements, record: improvement };
  const linkFields = origins.map(({ field }) => field).filter((field) => improvement[field]);
  const { title, reference, rating, status } = improvement;
  return (
    <RecordLayout
      {...recordProps}
      title={title}
      subtitle={reference}
      badges={
        <>
          <ProgressBadge improvement={improvement} today={today} />
          <FindingBadge rating={rating} />
        </>
      }
      actions={can('update') && <NextStep improvement={improvement} />}
      hasPdf
    >
      <RecordFacts
        {...recordProps}
        items={[
          'status',
          'source',
          ...linkFields,
          'cause',
          'action',
          'ownerId',
          'dueDate',
          status !== 'open' && 'doneOn',
        ]}
      />
      {status !== 'open' && (
        <Section title="Did it work?">
          <RecordFacts
            {...recordProps}
            items={status === 'closed' ? ['result', 'checkNotes', 'checkedOn'] : ['checkDate']}
          />
        </Section>
      )}
      <RecordDocuments {...recordProps} field="evidenceIds" existing />
    </RecordLayout>
  );
}
