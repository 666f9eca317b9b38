import { may } from '@compliance/domain/records/access';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { useState } from 'react';
import { type Params, useGet, useList, useSignedIn } from '../sync';
import { asField, type ControlProps, InlineLink, MultiSelectControl, SelectControl, Text } from '../ui';
import { useAsAt, useRecordPath } from './moment';
import { useRecordsById } from './wording';

/** A link to a record by its title. One that the user may not see is named only by its kind. */
export function RecordLink({ register, id }: { register: Register; id: string }) {
  const { user } = useSignedIn();
  const pathOf = useRecordPath();
  const { data, loading } = useGet<BaseRecord>(may(user, 'read', register) ? `/${register.name}/${id}` : null, {
    asAt: useAsAt(),
  });
  if (!data)
    return (
      <Text colour="quiet">{`${capitalised(register.noun.one)}${loading ? '…' : ' (not available to you)'}`}</Text>
    );
  return (
    <Text>
      <InlineLink label={register.titleOf(data)} to={pathOf(register, id)} />
    </Text>
  );
}

interface Source {
  register: Register;
  /** Narrows what is offered: `{ status: 'open' }`. */
  params?: Params;
}

function useSearchable({ register, params }: Source, chosen: readonly string[]) {
  // Null until the sheet first opens, so that a form asks for nothing that it does not show.
  const [q, onSearch] = useState<string | null>(null);
  const { items, loading } = useList<BaseRecord>(q === null ? null : `/${register.name}`, { ...params, q: q?.trim() });
  const known = [...items, ...(useRecordsById(register, chosen).data?.items ?? [])];
  const titleOf = (id: string) => {
    const record = known.find((item) => item.id === id);
    return record ? register.titleOf(record) : capitalised(register.noun.one);
  };
  return {
    options: items.map((item) => ({ value: item.id, label: register.titleOf(item) })),
    summary: chosen.map(titleOf).join('\n'),
    onSearch,
    loading,
  };
}

function RecordControl({ register, params, ...props }: ControlProps<string, string | null> & Source) {
  return <SelectControl {...props} {...useSearchable({ register, params }, props.value ? [props.value] : [])} />;
}

export function RecordsControl({ register, params, ...props }: ControlProps<readonly string[], string[]> & Source) {
  return <MultiSelectControl {...props} {...useSearchable({ register, params }, props.value ?? [])} />;
}

export const RecordField = asField(RecordControl);
