import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { ReactNode } from 'react';
import { useRouteId } from '../navigation';
import { useGet } from '../sync';
import { Failed, Screen, Text } from '../ui';
import { LoadingScreen } from './LoadingScreen';
import { useAsAt } from './moment';
import { PastDayNotice } from './PastDay';
import { usePeople } from './people';

export interface WithRecordProps<R extends BaseRecord> {
  register: Register<R>;
  children(record: R): ReactNode;
}

/** Loads the record that the path's `:id` names, and is the whole screen until it has. */
export function WithRecord<R extends BaseRecord>({ register, children }: WithRecordProps<R>) {
  const asAt = useAsAt();
  // Postpones the previous screen's refresh of the people, which would compete with this record's request.
  usePeople();
  const { data, error, refetch } = useGet<R>(`/${register.name}/${useRouteId()}`, { asAt });
  if (data) return children(data);
  const title = capitalised(register.noun.one);
  if (!error) return <LoadingScreen title={title} />;
  return (
    <Screen title={title} back={`/${register.name}`} width="form">
      <PastDayNotice />
      {asAt && error.status === 404 ? (
        <Text>No such record had been entered by that day.</Text>
      ) : (
        <Failed error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
