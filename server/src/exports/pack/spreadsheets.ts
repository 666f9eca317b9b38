import {
  cellsOf,
  columnsOf,
  csvHeadOf,
  formatCsvRow,
  headingsOf,
  type Naming,
  registerColumns,
} from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow } from '@compliance/domain/exports/csv';
import { listReadableFields } from '@compliance/domain/records/fields';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { Phrase } from '../../pdf/blocks';
import type { Bag } from '../../ports/bag';
import { fullTitleOf } from '../names';
import { createDraft } from './draft';
import { paths } from './layout';

/** Starts a register's CSV, and one for each kind of child row. */
export function startSpreadsheets(bag: Bag, register: Register, name: string, title: string) {
  const links: Phrase[] = [];
  function createSheet(label: string, path: string, header: string) {
    links.push({ text: `${label} (CSV)`, href: path });
    return createDraft(bag, path, header);
  }
  const recordColumns = registerColumns(register);
  const recordSheet = createSheet(title, paths.csv(name), csvHeadOf(recordColumns));
  const children = listReadableFields(register.own).flatMap(([fieldName, field]) => {
    if (field.kind !== 'rows') return [];
    const columns = columnsOf(field.fields);
    const header = csvHead([capitalised(register.noun.one), ...headingsOf(columns), 'Record ID', 'Row ID']);
    return { fieldName, columns, sheet: createSheet(field.label, paths.csv(`${name}-${fieldName}`), header) };
  });
  const sheets = [recordSheet, ...children.map(({ sheet }) => sheet)];

  return {
    links,
    add(record: BaseRecord, naming: Naming): void {
      recordSheet.append(formatCsvRow(recordColumns, record, naming));
      for (const { fieldName, columns, sheet } of children) {
        for (const row of valueAt(record, fieldName) as { id: string }[]) {
          sheet.append(
            csvRow([asText(fullTitleOf(register, record)), ...cellsOf(columns, row, naming), record.id, row.id]),
          );
        }
      }
    },
    flush: () => Promise.all(sheets.map((sheet) => sheet.flush())),
    async close(): Promise<void> {
      for (const sheet of sheets) await sheet.close();
    },
  };
}
