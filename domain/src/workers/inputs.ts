import * as field from '../records/fields';
import { changesInput, type InputOf, input, pick } from '../records/input';
import { memoiseOnce } from '../records/memoise';
import { listSchema } from '../records/schemas';
import { screeningFields } from '../screening/particulars';
import { credentialFields } from './credentials';
import { checklistFields } from './onboarding';
import { detailFields, earlierPositionFields, enteredFields, handInFields } from './worker';

/** Child rows as a client sends them: the id, and any field that has a blank value, may be left out. */
function sentRows<F extends field.Fields>(stored: field.Field, fields: F) {
  const row = input({ id: field.optional(field.id('Id')), ...fields });
  return { ...stored, blank: [], getSchema: memoiseOnce(() => listSchema(stored.label, row, field.limits.childRows)) };
}

const editable = {
  ...detailFields,
  ...screeningFields,
  ...pick(enteredFields, ['notRequired', 'documentIds']),
  earlierPositions: sentRows(enteredFields.earlierPositions, earlierPositionFields),
  checklist: sentRows(enteredFields.checklist, checklistFields),
  credentials: sentRows(enteredFields.credentials, credentialFields),
};

export const workerInput = input(editable);
export type WorkerInput = InputOf<typeof workerInput>;

export const workerChanges = changesInput(editable);
export type WorkerChanges = InputOf<typeof workerChanges>;

export const credentialInput = input(credentialFields);
export type CredentialInput = InputOf<typeof credentialInput>;

export const credentialsInput = input(pick(editable, ['credentials']));

export const tickInput = input({ done: field.yesNo('Done') });

export const handInInput = input({ ...credentialFields, documentId: field.document('A copy of the certificate') });
export type HandInInput = InputOf<typeof handInInput>;

/** What the manager corrects, having compared the worker's entry with the certificate. */
export const acceptInput = input({ ...credentialFields, kind: field.startingAs('', credentialFields.kind) });
export type AcceptInput = InputOf<typeof acceptInput>;

export const declineInput = input({ reason: field.text(handInFields.reason.label, { max: 500 }) });
