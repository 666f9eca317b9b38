import * as field from '../records/fields';
import { defineTable, type RowOf } from '../records/register';

/** Which records hold, or once held, each document. The save path keeps it from their declared fields. */
export const documentHolders = defineTable('document-holders', {
  documentId: field.id('Document'),
  register: field.text('Register'),
  recordId: field.id('Record'),
  /** False once the record has let the document go, so that only its past versions hold it. */
  current: field.yesNo('Still held'),
  /** True when the record holds it only in restricted fields. */
  restricted: field.yesNo('Restricted'),
});

export type DocumentHolder = RowOf<typeof documentHolders>;
