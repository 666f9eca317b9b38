import type { ImportResponse } from '@compliance/domain/imports/import';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import { counted } from '@compliance/domain/records/wording';
import { useEffect, useState } from 'react';
import { hrefOf, useRouteId } from '../navigation';
import { useGet } from '../sync';
import { Button, Loaded, Notice, Progress, Row, Screen, Text } from '../ui';
import { rowNoun } from './editor';
import { OpenReportableNotice } from './Overview';
import { Preview } from './Preview';

const pollIntervalMs = 700;

function ImportResult({ result }: { result: ImportResponse }) {
  const { name, noun } = getImportableRegister(result.register);
  const { excluded, duplicate } = result.counts;
  const remarks = [
    excluded > 0 && `${counted(excluded, rowNoun)} left out.`,
    duplicate > 0 && `${counted(duplicate, rowNoun)} already here.`,
  ];
  return (
    <>
      <Notice urgent tone="success" title={`${counted(result.savedCount ?? 0, noun)} imported.`}>
        {remarks.filter(Boolean).join(' ')}
      </Notice>
      <OpenReportableNotice count={result.openReportableCount} isSaved />
      <Row wrap>
        <Button label={`View ${noun.many}`} kind="primary" to={`/${name}`} />
        <Button label="Import another file" to={hrefOf('/imports/new', { register: name })} />
      </Row>
    </>
  );
}

function ImportContent({ response }: { response: ImportResponse }) {
  if (response.status === 'preview') return <Preview preview={response} />;
  if (response.status === 'saved') return <ImportResult result={response} />;
  return (
    <>
      <Progress label="Saving" fraction={response.progress / 100} />
      <Text colour="quiet">You can leave this screen. Either every row is saved, or none is.</Text>
    </>
  );
}

export function ImportScreen() {
  const [isPolling, setIsPolling] = useState(false);
  const query = useGet<ImportResponse>(`/imports/${useRouteId()}`, undefined, {
    save: false,
    pollMs: isPolling ? pollIntervalMs : 0,
  });
  const { data } = query;
  const isSaving = data?.status === 'saving';
  useEffect(() => setIsPolling(isSaving), [isSaving]);
  const register = data && getImportableRegister(data.register);
  return (
    <Screen
      title={register ? `Import ${register.noun.many}` : 'Import'}
      subtitle={data?.fileName}
      back={register ? `/${register.name}` : '/imports/new'}
    >
      <Loaded query={query}>{(response) => <ImportContent response={response} />}</Loaded>
    </Screen>
  );
}
