import { type Improvement, improvements, origins } from '@compliance/domain/improvements/improvement';
import { may } from '@compliance/domain/records/access';
import type { BaseRecord } from '@compliance/domain/records/register';
import Sprout from 'lucide-react-native/icons/sprout';
import { hrefOf } from '../navigation';
import { useCan } from '../records/changing';
import { useAsAt, useMoment, useRecordPath } from '../records/moment';
import { type ReadArguments, useList, useSignedIn } from '../sync';
import { Button, Failed, ListItem, Loading, Row, RuledList, Section, Text } from '../ui';
import { FindingBadge, ProgressBadge } from './badges';

/** Returns the field by which an improvement links to `register`, if there is one and the user may read improvements. */
function useLinkField(register: { name: string }): string | undefined {
  const { user } = useSignedIn();
  if (!may(user, 'read', improvements)) return undefined;
  return origins.find((origin) => origin.register === register.name)?.field;
}

export function useLinkedImprovementsRead(register: { name: string }, recordId: string): ReadArguments {
  const field = useLinkField(register);
  const asAt = useAsAt();
  return field ? ['/improvements', { [field]: recordId, limit: 10, asAt }] : [null, {}];
}

/** Lists the improvements linked to `record`. Renders nothing if `register` is not among `origins`. */
export function LinkedImprovements({ register, record }: { register: { name: string }; record: BaseRecord }) {
  const field = useLinkField(register);
  const { today } = useMoment();
  const getRecordPath = useRecordPath();
  const can = useCan(improvements, record);
  const list = useList<Improvement>(...useLinkedImprovementsRead(register, record.id));
  if (!field) return null;
  const link = { [field]: record.id };
  return (
    <Section title="Improvements">
      {list.loading && <Loading />}
      {list.error && <Failed error={list.error} onRetry={list.refetch} />}
      {list.total === 0 && <Text colour="quiet">No linked improvements.</Text>}
      <RuledList label="Linked improvements">
        {list.items.map((improvement) => (
          <ListItem
            key={improvement.id}
            title={improvement.title}
            detail={improvement.reference}
            badges={
              <>
                <ProgressBadge improvement={improvement} today={today} />
                <FindingBadge rating={improvement.rating} />
              </>
            }
            to={getRecordPath(improvements, improvement.id)}
          />
        ))}
      </RuledList>
      {list.hasMore && <Button label="Show earlier improvements" busy={list.loadingMore} onPress={list.loadMore} />}
      {can('create') && (
        <Row>
          <Button label="Raise improvement" icon={Sprout} to={hrefOf('/improvements/new', link)} needsConnection />
        </Row>
      )}
    </Section>
  );
}
