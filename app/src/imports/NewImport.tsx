import { importableRegisters } from '@compliance/domain/imports/registers';
import { capitalised } from '@compliance/domain/records/wording';
import { useState } from 'react';
import type { PickedFile } from '../device';
import { FileSourceButtons } from '../documents/FileSourceButtons';
import { useRoute, useRouter } from '../navigation';
import { Link, Notice, Progress, Screen, Section, SelectControl, Stack, Text, useExplain } from '../ui';
import { useImportUpload } from './useImportUpload';

/** Android and Windows report several types for a CSV file. */
const spreadsheetMimeTypes = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/vnd.ms-excel.sheet.macroEnabled.12',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

const registerOptions = importableRegisters.map(({ name, noun }) => ({ value: name, label: capitalised(noun.many) }));

export function NewImport() {
  const router = useRouter();
  const { query } = useRoute();
  const explain = useExplain();
  const { uploadFile, progress } = useImportUpload();
  const [failure, setFailure] = useState<string>();
  const register = registerOptions.find(({ value }) => value === query.register)?.value ?? 'incidents';

  async function startImport([file]: PickedFile[]) {
    if (!file) return;
    setFailure(undefined);
    try {
      const { id } = await uploadFile(register, file);
      router.replace(`/imports/${id}`);
    } catch (error) {
      setFailure(explain(error));
    }
  }

  return (
    <Screen title="Import a spreadsheet" back={`/${register}`} width="form">
      <Text>Use your Excel or CSV file as it is. You can check every row before anything is saved.</Text>
      <SelectControl
        label="Register"
        options={registerOptions}
        value={register}
        onChange={(value) => router.setQuery({ register: value })}
        disabled={progress !== undefined}
      />
      {failure !== undefined && (
        <Notice urgent tone="danger" title="The file could not be imported">
          {failure}
        </Notice>
      )}
      <Stack gap={8}>
        <FileSourceButtons onPick={startImport} multiple={false} mimeTypes={spreadsheetMimeTypes} needsConnection />
        <Text size="small" colour="quiet">
          Up to 50 MB, 150,000 rows and 300 columns. A workbook can be up to 250 MB once unpacked.
        </Text>
      </Stack>
      {progress !== undefined && (
        <Progress label={progress < 1 ? 'Sending the file' : 'Reading the file'} fraction={progress} />
      )}
      <Section title="Policies" hint="Choose all your policy files at once. Each becomes a draft policy.">
        <Link label="Add policies from files" to="/policies/from-files" />
      </Section>
    </Screen>
  );
}
