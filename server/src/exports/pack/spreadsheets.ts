import {
  cellsOf,
  columnsOf,
  csvHeadOf,
  csvRowsOf,
  headingsOf,
  type Naming,
  registerColumns,
} from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow } from '@compliance/domain/exports/csv';
import { listReadableFields } from '@compliance/domain/records/fields';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { Phrase } from '../../pdf/blocks';
import { fullTitleOf } from '../names';
import type { Bag } from './bag';
import { paths } from './layout';

/** A register's CSV, and one for each kind of child row. */
export function startSpreadsheets(bag: Bag, register: Register, name: string, title: string) {
  const { noun, own } = register;
  const sheet = (
    text: string,
    href: string,
    head: string,
    rowsOf: (records: BaseRecord[], naming: Naming) => string[],
  ) => ({
    link: { text: `${text} (CSV)`, href } satisfies Phrase,
    draft: bag.createDraft(href, head),
    rowsOf,
  });
  const columns = registerColumns(register);
  const sheets = [
    sheet(title, paths.csv(name), csvHeadOf(columns), (records, naming) => csvRowsOf(columns, records, naming)),
  ];

  for (const [child, field] of listReadableFields(own)) {
    if (field.kind !== 'rows') continue;
    const childColumns = columnsOf(field.fields);
    const head = csvHead([capitalised(noun.one), ...headingsOf(childColumns), 'Record ID', 'Row ID']);
    const rowsOf = (record: BaseRecord, naming: Naming) =>
      (valueAt(record, child) as { id: string }[]).map((row) =>
        csvRow([asText(fullTitleOf(register, record)), ...cellsOf(childColumns, row, naming), record.id, row.id]),
      );
    sheets.push(
      sheet(field.label, paths.csv(`${name}-${child}`), head, (records, naming) =>
        records.flatMap((record) => rowsOf(record, naming)),
      ),
    );
  }

  return {
    links: sheets.map(({ link }) => link),
    add: (records: BaseRecord[], naming: Naming) =>
      Promise.all(sheets.map(({ draft, rowsOf }) => draft.write(rowsOf(records, naming)))),
    async close(): Promise<void> {
      for (const { draft } of sheets) await draft.close();
    },
  };
}
