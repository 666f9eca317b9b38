import { type BaseRecord, type Register, valueAt } from '../records/register';

/** Prefers the reference to the title, which can quote a complaint: a file's name shows in lists of recent downloads. */
export const getRecordPdfFileName = <R extends BaseRecord>(register: Register<R>, record: R) =>
  `${valueAt(record, 'reference') ?? register.titleOf(record)}.pdf`;
