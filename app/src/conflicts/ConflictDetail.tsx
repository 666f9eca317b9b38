import { conflicts } from '@compliance/domain/conflicts/conflict';
import { ReviewDueNotice } from '../obligations/ReviewDueNotice';
import { RecordFacts, RecordLayout, useCan, useMoment, WithRecordDetail } from '../records';
import { ConflictBadges } from './badges';

export function ConflictDetail() {
  const { today } = useMoment();
  const can = useCan(conflicts);
  return (
    <WithRecordDetail register={conflicts}>
      {(conflict) => (
        <RecordLayout
          register={conflicts}
          record={conflict}
          title={conflict.person}
          subtitle={conflict.reference}
          badges={<ConflictBadges conflict={conflict} today={today} />}
          documents="documentIds"
          hasPdf
        >
          {can('update') && !conflict.endedOn && !conflict.deletedAt && (
            <ReviewDueNotice day={conflict.reviewDate}>
              Choose Edit and set the next review date, or the day that the conflict ended.
            </ReviewDueNotice>
          )}
          <RecordFacts
            register={conflicts}
            record={conflict}
            items={['interest', 'kind', 'management', 'declaredOn', conflict.endedOn ? 'endedOn' : 'reviewDate']}
          />
        </RecordLayout>
      )}
    </WithRecordDetail>
  );
}
