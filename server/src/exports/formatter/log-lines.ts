import { sources } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordParticulars } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { asText, csvRow, localTime } from '@compliance/domain/exports/csv';
import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { NumberedEntry } from '../../ports/queries';
import type { Dossier } from '../dossiers';
import { fullTitleOf } from '../names';
import type { ProvenEntry } from '../pack/layout';

export const logCsvHeadings = [
  'Entry number',
  'When',
  'Who',
  'Who ID',
  'Source',
  'Register',
  'Record',
  'Record ID',
  'Action',
  'Changes',
  'Particulars',
  'Entry ID',
];

/** Returns a CSV row under `logCsvHeadings` for each entry of the record's history. */
export function formatLogRows(
  register: Register,
  { record, history }: Dossier<Pick<NumberedEntry, 'seq'>>,
  naming: Naming,
): string[] {
  const registerName = capitalised(register.noun.many);
  const title = asText(fullTitleOf(register, record));
  return history.map(({ sealed, entry, changeLines }) =>
    csvRow([
      String(sealed.seq ?? ''),
      localTime(entry.at, naming.timeZone),
      asText(wordActor(entry, naming)),
      entry.userId ?? '',
      sources[entry.source],
      registerName,
      title,
      record.id,
      wordAction(entry),
      asText(changeLines.join('\n')),
      asText(wordParticulars(entry).join('\n')),
      entry.id,
    ]),
  );
}

export const formatProofLine = ({ seq, salt, body }: Pick<NumberedEntry, 'seq' | 'salt' | 'body'>) =>
  `${JSON.stringify({ seq, salt, entry: body } satisfies ProvenEntry)}\n`;
