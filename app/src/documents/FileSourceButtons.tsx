import { fileTypes } from '@compliance/domain/documents/document';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import type { FileSource, PickedFile } from '../device';
import { useDevice } from '../sync';
import { Button, Notice, Row, Stack } from '../ui';

const sources = {
  camera: { label: 'Take photo', icon: Camera, thing: 'the camera' },
  photos: { label: 'Choose photo', icon: Image, thing: 'your photos' },
  files: { label: 'Choose file', icon: Paperclip, thing: 'your files' },
} as const;

function explain(source: FileSource, outcome: 'denied' | 'unavailable', offered: readonly FileSource[]): string {
  const { thing } = sources[source];
  const cause =
    outcome === 'denied'
      ? `This app does not have permission to use ${thing}. You can allow it in this device's settings.`
      : `This device could not open ${thing}.`;
  const others = offered.flatMap((other) => (other === source ? [] : `"${sources[other].label}"`));
  return others.length > 0 ? `${cause} Try ${others.join(' or ')} instead.` : cause;
}

interface FileSourceButtonsProps {
  onPick(files: PickedFile[]): unknown;
  multiple?: boolean;
  /** In place of the types that a document may have. */
  mimeTypes?: readonly string[];
  needsConnection?: boolean;
  /** Further buttons for the same row. */
  children?: ReactNode;
}

/** A button for each place that this device can take a file from. */
export function FileSourceButtons({
  onPick,
  multiple = true,
  mimeTypes = Object.keys(fileTypes),
  needsConnection,
  children,
}: FileSourceButtonsProps) {
  const { files } = useDevice();
  const [trouble, setTrouble] = useState<string>();
  const offered = files.sources.filter((source) => source === 'files' || mimeTypes.includes('image/jpeg'));
  async function pick(source: FileSource) {
    setTrouble(undefined);
    const result = await files.pick(source, { mimeTypes, multiple });
    if (result.outcome === 'picked') await onPick(result.files);
    else if (result.outcome !== 'cancelled') setTrouble(explain(source, result.outcome, offered));
  }
  return (
    <Stack gap={8}>
      {trouble !== undefined && (
        <Notice urgent tone="warning">
          {trouble}
        </Notice>
      )}
      <Row wrap>
        {offered.map((source) => (
          <Button
            key={source}
            label={sources[source].label}
            icon={sources[source].icon}
            needsConnection={needsConnection}
            onPress={() => pick(source)}
          />
        ))}
        {children}
      </Row>
    </Stack>
  );
}
