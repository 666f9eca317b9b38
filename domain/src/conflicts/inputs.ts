import { omitImportedFields } from '../imports/fields';
import { changesInput, type InputOf, input } from '../records/input';
import { conflicts } from './conflict';

const { reference: _, ...editable } = omitImportedFields(conflicts.own);

export const conflictInput = input(editable);
export type ConflictInput = InputOf<typeof conflictInput>;

export const conflictChanges = changesInput(editable);
export type ConflictChanges = InputOf<typeof conflictChanges>;
