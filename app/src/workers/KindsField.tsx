import { distinctKinds, isClearance } from '@compliance/domain/workers/kinds';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useSignedIn } from '../sync';
import { MultiSelectField } from '../ui';

interface KindsFieldProps {
  name: string;
  label: string;
  hint: string;
  /** Kinds to offer beside the organisation's list. */
  also?: readonly string[];
  withoutClearance?: boolean;
}

/** Any number of kinds of credential. Those already chosen stay on offer, in their own spelling. */
export function KindsField({ also = [], withoutClearance, ...field }: KindsFieldProps) {
  const { credentialKinds } = useSignedIn().organisation;
  const [chosen] = useState<string[]>(useFormContext().getValues(field.name) ?? []);
  const options = distinctKinds([...chosen, ...credentialKinds, ...also])
    .filter((kind) => chosen.includes(kind) || !(withoutClearance && isClearance(kind)))
    .sort((a, b) => a.localeCompare(b))
    .map((kind) => ({ value: kind, label: kind }));
  return <MultiSelectField {...field} optional placeholder="None" options={options} />;
}
