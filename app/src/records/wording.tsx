import { may } from '@compliance/domain/records/access';
import type { Page } from '@compliance/domain/records/listing';
import type { Reference } from '@compliance/domain/records/references';
import {
  type BaseRecord,
  type Collection,
  type Register,
  type Row,
  valueAt,
} from '@compliance/domain/records/register';
import { getRecordWording, type Wording, wordValue } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useGet, useSignedIn } from '../sync';
import { useAsAt } from './moment';
import { useNameOf } from './PeopleProvider';

/** Knows the organisation's time zone and its people's names. */
export function useWording(): Wording {
  const { timeZone } = useSignedIn().organisation;
  const nameOf = useNameOf();
  return useMemo(
    () => ({ timeZone, nameOf: (id, { kind }) => (kind === 'user' ? nameOf(id) : undefined) }),
    [timeZone, nameOf],
  );
}

/** Gives any field of a record in words: `word(risk, 'ownerId')` is the owner's name. */
export function useWords<R extends Row>({ fields }: Collection<R>) {
  const wording = useWording();
  return useCallback(
    (record: R, name: keyof R & string) => {
      const field = fields[name];
      return field ? wordValue(field, valueAt(record, name), getRecordWording(wording, record)) : '';
    },
    [fields, wording],
  );
}

/** Those of these records that the user may see. */
export function useRecordsById<R extends BaseRecord>(register: Register<R> | undefined, ids: readonly string[]) {
  const { user } = useSignedIn();
  const path = register && ids.length > 0 && may(user, 'read', register) ? `/${register.name}` : null;
  return useGet<Page<R>>(path, { id: [...new Set(ids)].join(','), limit: 500, asAt: useAsAt() });
}

const homeOf = ({ field }: Reference) => (field.kind === 'link' ? field.register : 'documents');

interface NamingProps {
  references: readonly Reference[];
  wording: Wording;
  children(wording: Wording): ReactNode;
}

/** Adds the names of these documents and linked records to a wording, with one request for each register. */
export function WithNames({ references, wording, children }: NamingProps) {
  const unnamed = references.filter(({ field }) => field.kind !== 'user');
  if (!unnamed[0]) return children(wording);
  return (
    <NamesFrom home={homeOf(unnamed[0])} references={unnamed} wording={wording}>
      {children}
    </NamesFrom>
  );
}

function NamesFrom({ home, references, wording, children }: NamingProps & { home: string }) {
  const register = registerNamed(home);
  const { data } = useRecordsById(
    register,
    references.flatMap((reference) => (homeOf(reference) === home ? reference.id : [])),
  );
  const nameOf: Wording['nameOf'] = (id, field) => {
    const record = data?.items.find((item) => item.id === id);
    return record ? register?.titleOf(record) : wording.nameOf(id, field);
  };
  return (
    <WithNames
      references={references.filter((reference) => homeOf(reference) !== home)}
      wording={{ ...wording, nameOf }}
    >
      {children}
    </WithNames>
  );
}
