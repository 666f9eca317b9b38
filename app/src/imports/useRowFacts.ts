import type { PreviewRow } from '@compliance/domain/imports/import';
import type { Field } from '@compliance/domain/records/fields';
import { type Wording, wordValue } from '@compliance/domain/records/wording';
import { formatDay } from '@compliance/domain/time/format';
import type { Credential } from '@compliance/domain/workers/credentials';
import { useWording } from '../records';
import type { ImportEditor } from './editor';

export interface RowFact {
  name: string;
  label: string;
  value: string;
}

const formatCredential = ({ kind, number, issuedAt, expiresAt }: Credential) =>
  [kind, number, issuedAt && `issued ${formatDay(issuedAt)}`, expiresAt && `expires ${formatDay(expiresAt)}`]
    .filter(Boolean)
    .join(', ');

function formatField(name: string, field: Field, value: unknown, wording: Wording): string {
  if (value === null || value === undefined) return '';
  if (name === 'credentials') return (value as Credential[]).map(formatCredential).join('\n');
  if (name === 'notes') return (value as { text: string }[]).map(({ text }) => text).join('\n');
  if (name === 'checklist')
    return (value as { item: string; done: boolean }[]).flatMap(({ item, done }) => (done ? item : [])).join('\n');
  if (field.kind === 'integer' && field.names) return `${value} ${field.names[value as number]}`;
  return wordValue(field, value, wording);
}

/** The non-blank fields of a row's record, in the register's order. */
export function useRowFacts({ register, preview }: ImportEditor, { record }: PreviewRow): RowFact[] {
  const { timeZone, nameOf: getKnownName } = useWording();
  const nameOf: Wording['nameOf'] = (id, field) =>
    preview.targets.flatMap(({ options = [] }) => options).find(({ value }) => value === id)?.label ??
    getKnownName(id, field);
  return Object.entries(register.own).flatMap(([name, field]) => {
    const value =
      record[name] === false && field.blank === false
        ? ''
        : formatField(name, field, record[name], { timeZone, nameOf, isImported: true });
    return value ? { name, label: field.label, value } : [];
  });
}
