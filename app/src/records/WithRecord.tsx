import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { ReactNode } from 'react';
import { useRouteId } from '../navigation';
import { useGet } from '../sync';
import { Failed, Loading, Screen, ScreenPlaceholder, Text } from '../ui';
import { useAsAt } from './moment';
import { PastDayNotice } from './PastDay';

export interface WithRecordProps<R extends BaseRecord> {
  register: Register<R>;
  children(record: R): ReactNode;
}

/** Loads the record that the path's `:id` names, and is the whole screen until it has. */
export function WithRecord<R extends BaseRecord>({ register, children }: WithRecordProps<R>) {
  const asAt = useAsAt();
  const { data, error, refetch } = useGet<R>(`/${register.name}/${useRouteId()}`, { asAt });
  if (data) return children(data);
  const title = capitalised(register.noun.one);
  if (!error) {
    return (
      <ScreenPlaceholder title={title} hasBack>
        <Loading />
      </ScreenPlaceholder>
    );
  }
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
