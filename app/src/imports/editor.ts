import type { ImportResponse } from '@compliance/domain/imports/import';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import type { SettingsChanges } from '@compliance/domain/imports/settings';
import type { Register } from '@compliance/domain/records/register';
import { useState } from 'react';
import { useSend } from '../sync';
import { useAction } from '../ui';

/** A preview, with the means to change its settings. */
export interface ImportEditor {
  preview: ImportResponse;
  register: Register;
  /** Each update replaces whole settings, so controls are disabled until the previous one has finished. */
  isUpdating: boolean;
  /** Throws a `Problem`. */
  updateSettings(changes: SettingsChanges): Promise<void>;
  /** Shows a failure as a toast, for controls that have no error state of their own. */
  tryUpdateSettings(changes: SettingsChanges): void;
}

export const updatingMessage = 'Wait for the preview to update.';

export const rowNoun = { one: 'row', many: 'rows' };

/** For a message that is shown under the row's title. */
export const removeRowPrefix = (message: string) => message.replace(/^(Row \d+|Column [A-Z]+)[,:] /, '');

export function useImportEditor(preview: ImportResponse): ImportEditor {
  const send = useSend();
  const [isUpdating, setIsUpdating] = useState(false);

  async function updateSettings(changes: SettingsChanges) {
    setIsUpdating(true);
    try {
      await send('PATCH', `/imports/${preview.id}`, changes);
    } finally {
      setIsUpdating(false);
    }
  }

  const [tryUpdateSettings] = useAction(updateSettings);
  return { preview, register: getImportableRegister(preview.register), isUpdating, updateSettings, tryUpdateSettings };
}
