import { mostAttachments } from '@compliance/domain/records/report';
import { useState } from 'react';
import type { FileFacts, PickedFile } from '../device';
import { FileRow, FileSourceButtons, fileRules } from '../documents';
import { type KeptFile, keepFile } from '../sync';
import { Labelled, RuledList, Stack, useAnnouncer, useExplain, useFormHold, useLabelling } from '../ui';
import { usePreviewUri } from './usePreviewUri';

/** Bounds the memory that previews hold. Later files show an icon. */
const maxThumbnailCount = 10;

interface KeptFileRowProps {
  authorId: string;
  file: KeptFile;
  hasThumbnail: boolean;
  onRemove(): void;
}

function KeptFileRow({ authorId, file, hasThumbnail, onRemove }: KeptFileRowProps) {
  const thumbnailUri = usePreviewUri(authorId, hasThumbnail ? file : undefined);
  return <FileRow file={file} thumbnailUri={thumbnailUri} onRemove={onRemove} />;
}

interface KeptAttachmentsProps {
  authorId: string;
  files: readonly KeptFile[];
  onAdd(file: KeptFile): void;
  onRemove(file: KeptFile): void;
}

/** A report's attachments. Each is copied into the device's storage as it is chosen, and needs no connection. */
export function KeptAttachments({ authorId, files, onAdd, onRemove }: KeptAttachmentsProps) {
  const [explain, { announce }] = [useExplain(), useAnnouncer()];
  const [turnedAway, setTurnedAway] = useState<{ place: number; file: FileFacts; error: string }[]>([]);
  const [copying, setCopying] = useState(0);
  const tooMany = files.length > mostAttachments ? `Attach at most ${mostAttachments} files.` : undefined;
  const { name, frame, control } = useLabelling({
    label: 'Attachments',
    optional: true,
    hint: fileRules,
    error: tooMany,
  });
  useFormHold(copying > 0 ? 'A file is still being saved. Try again in a moment.' : tooMany);

  async function keep(picked: PickedFile[]) {
    setTurnedAway([]);
    setCopying((count) => count + 1);
    for (const [place, file] of picked.entries()) {
      try {
        onAdd(await keepFile(authorId, file));
        announce('File attached.');
      } catch (failure) {
        const error = explain(failure);
        setTurnedAway((others) => [...others, { place, file, error }]);
      }
    }
    setCopying((count) => count - 1);
  }

  return (
    <Labelled {...frame}>
      <Stack gap={8} role="group" aria-label={name} {...control}>
        <RuledList label="Files">
          {files.map((file, index) => (
            <KeptFileRow
              key={file.keptId}
              authorId={authorId}
              file={file}
              hasThumbnail={index < maxThumbnailCount}
              onRemove={() => onRemove(file)}
            />
          ))}
          {turnedAway.map(({ place, file, error }) => (
            <FileRow
              key={place}
              file={file}
              detail="Not attached"
              error={error}
              onRemove={() => setTurnedAway((all) => all.filter((other) => other.place !== place))}
            />
          ))}
        </RuledList>
        <FileSourceButtons onPick={keep} />
      </Stack>
    </Labelled>
  );
}
