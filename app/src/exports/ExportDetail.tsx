import {
  daysKept,
  fileFaults,
  fileNoun,
  type ShownExport,
  wordPeriod,
  wordScope,
} from '@compliance/domain/exports/export';
import { isUnfinished } from '@compliance/domain/exports/run';
import { counted, formatBytes, formatCount } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useRouteId } from '../navigation';
import { usePeople } from '../records';
import { useSignedIn } from '../sync';
import { Button, Facts, Loaded, Notice, Progress, Screen, Section, Text } from '../ui';
import { useDownload } from './downloads';
import { ExportStatus } from './ExportStatus';
import { Fingerprint } from './Fingerprint';
import { useRun } from './useRun';

function Outcome({ made }: { made: ShownExport }) {
  const download = useDownload();
  const [fetched, setFetched] = useState<number>();
  if (isUnfinished(made)) {
    return (
      <>
        <Progress
          label={made.status === 'queued' ? 'Waiting to start' : 'Building the pack'}
          fraction={made.progress / 100}
        />
        <Text colour="quiet">You can leave this screen. The pack will be under Past exports.</Text>
      </>
    );
  }
  if (made.status !== 'ready') {
    const failed = made.status === 'failed';
    return (
      <Notice
        tone={failed ? 'danger' : 'neutral'}
        title={failed ? 'This export could not be built.' : `This export was removed after ${daysKept} days.`}
        actions={<Button label="Create a new export" to="/exports" />}
      >
        {failed
          ? 'If it fails again, run an integrity check and tell whoever runs your server.'
          : 'Its fingerprints are kept, so a copy can still be matched.'}
      </Notice>
    );
  }
  if (!made.url) return <Notice>Only the person who made an export can download it.</Notice>;
  const file = { fileName: made.fileName, mimeType: 'application/zip' };
  const save = () => download(`/exports/${made.id}`, {}, file, setFetched).finally(() => setFetched(undefined));
  return (
    <>
      <Notice
        tone="success"
        title="Your export is ready."
        actions={<Button label="Download" kind="primary" icon={Download} needsConnection onPress={save} />}
      >
        Extract the whole ZIP, then open index.html. It holds personal information, so pass it on securely.
      </Notice>
      {fetched !== undefined && <Progress label="Downloading" fraction={fetched} />}
    </>
  );
}

function FileProblems({ made: { fileProblemCount = 0, fileProblems = [] } }: { made: ShownExport }) {
  if (fileProblemCount === 0) return null;
  return (
    <Notice tone="danger" title={`${counted(fileProblemCount, fileNoun)} could not be included as recorded.`}>
      {[
        ...fileProblems.map(({ fileName, fault }) => `${fileName}: ${fileFaults[fault]}`),
        "The pack's file index names each one, with the records that use it.",
      ].join('\n')}
    </Notice>
  );
}

function Particulars({ made }: { made: ShownExport }) {
  const [{ nameOf }, { timeZone }] = [usePeople(), useSignedIn().organisation];
  const { fingerprint, contentsFingerprint, sizeBytes = 0, recordCount = 0, fileCount = 0, expiresAt } = made;
  return (
    <>
      <Facts
        items={[
          { label: 'Period', value: wordPeriod(made) },
          { label: 'Covers', value: wordScope(made) },
          { label: 'Made by', value: `${nameOf(made.userId)}, ${formatInstant(made.requestedAt, timeZone)}` },
          sizeBytes > 0 && { label: 'Records', value: formatCount(recordCount) },
          sizeBytes > 0 && { label: 'Files', value: formatCount(fileCount) },
          sizeBytes > 0 && { label: 'Size', value: formatBytes(sizeBytes) },
          made.status === 'ready' &&
            expiresAt !== null && { label: 'Kept until', value: formatInstant(expiresAt, timeZone) },
        ]}
      />
      {fingerprint && contentsFingerprint && (
        <Section title="Match a copy" hint="A copy with the same SHA-256 is this export, unaltered.">
          <Facts
            items={[
              {
                label: 'Fingerprint of the ZIP',
                value: <Fingerprint label="Fingerprint of the ZIP" value={fingerprint} />,
              },
              { label: 'To work it out on Windows', value: `certutil -hashfile ${made.fileName} SHA256` },
              {
                label: 'Once extracted, of tagmanifest-sha256.txt',
                value: <Fingerprint label="Contents fingerprint" value={contentsFingerprint} />,
              },
            ]}
          />
        </Section>
      )}
    </>
  );
}

export function ExportDetail() {
  const query = useRun<ShownExport>(`/exports/${useRouteId()}`, ({ status }) =>
    status === 'ready' ? 'The pack is built.' : 'The export failed.',
  );
  return (
    <Screen title="Audit pack" back="/exports" width="form" badges={query.data && <ExportStatus made={query.data} />}>
      <Loaded query={query}>
        {(made) => (
          <>
            <Outcome made={made} />
            <FileProblems made={made} />
            <Particulars made={made} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
