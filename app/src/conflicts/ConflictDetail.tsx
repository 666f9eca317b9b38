import { conflicts } from '@compliance/domain/conflicts/conflict';
import { SaveAsPdf } from '../exports/downloads';
import { RecordFacts, RecordLayout, useMoment, WithRecord } from '../records';
import { ConflictBadges } from './badges';

export function ConflictDetail() {
  const { today } = useMoment();
  return (
    <WithRecord register={conflicts}>
      {(conflict) => (
        <RecordLayout
          register={conflicts}
          record={conflict}
          title={conflict.person}
          subtitle={conflict.reference}
          badges={<ConflictBadges conflict={conflict} today={today} />}
          documents="documentIds"
          tools={<SaveAsPdf register={conflicts} record={conflict} />}
        >
          <RecordFacts
            register={conflicts}
            record={conflict}
            items={['interest', 'kind', 'management', 'declaredOn', conflict.endedOn ? 'endedOn' : 'reviewDate']}
          />
        </RecordLayout>
      )}
    </WithRecord>
  );
}
