import { getRecordPdfFileName } from '@compliance/domain/exports/file-name';
import { modules } from '@compliance/domain/modules';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { seesRestricted } from '@compliance/domain/users/roles';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import type { RemoteFile } from '../device';
import { useAsAt, useMoment } from '../records/moment';
import { type Params, urlOf, useDevice, useSend, useSignedIn } from '../sync';
import { Button } from '../ui';

/** Hands over the file at `path`: through the share sheet on a phone, and as a download in a browser. */
export function useDownload() {
  const [send, { sharing }] = [useSend(), useDevice()];
  return async (
    path: string,
    params: Params,
    file: Omit<RemoteFile, 'url'>,
    onProgress?: (fraction: number) => void,
  ) => {
    const { url } = await send<{ url: string }>('GET', urlOf(`${path}/url`, params));
    await sharing.share({ ...file, url }, onProgress);
  };
}

export function SaveAsPdf<R extends BaseRecord>({ register, record }: { register: Register<R>; record: R }) {
  const [download, asAt] = [useDownload(), useAsAt()];
  const file = { fileName: getRecordPdfFileName(register, record), mimeType: 'application/pdf' };
  const save = () => download(`/${register.name}/${record.id}/pdf`, { asAt }, file);
  return <Button label="Save as PDF" icon={FileDown} compact needsConnection onPress={save} />;
}

/** The whole of a list, under the search, filters and sort that it was asked with. */
export function ExportCsv({ register: { name }, asked }: { register: { name: string }; asked: Params }) {
  const [download, { today }, { user }] = [useDownload(), useMoment(), useSignedIn()];
  if (!seesRestricted(user) || !modules.some((module) => module.name === name)) return null;
  const { fields: _fields, limit: _limit, ...filters } = asked;
  const save = () => download(`/${name}.csv`, filters, { fileName: `${name}-${today}.csv`, mimeType: 'text/csv' });
  return <Button label="Export CSV" kind="plain" icon={Download} compact needsConnection onPress={save} />;
}
