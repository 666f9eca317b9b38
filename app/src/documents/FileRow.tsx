import { formatBytes } from '@compliance/domain/records/wording';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { FileFacts } from '../device';
import { Button, ListItem, Progress, Stack, Text } from '../ui';

interface FileRowProps {
  file: FileFacts;
  thumbnailUri?: string;
  /** Said after the size. */
  detail?: string;
  badges?: ReactNode;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  error?: string | null;
  /** Further icon buttons. */
  actions?: ReactNode;
  onOpen?(): void;
  onRetry?(): unknown;
  onRemove?(): unknown;
}

/** One file in a `RuledList`, whether stored, on its way or refused. */
export function FileRow({
  file,
  thumbnailUri,
  detail,
  badges,
  progress,
  error,
  actions,
  onOpen,
  onRetry,
  onRemove,
}: FileRowProps) {
  const { fileName, mimeType, sizeBytes } = file;
  const remove = onRemove && (
    <Button label="Remove" about={fileName} kind="plain" icon={X} iconOnly onPress={onRemove} />
  );
  return (
    <Stack gap={0}>
      <ListItem
        title={fileName}
        icon={mimeType.startsWith('image/') ? FileImage : FileText}
        thumbnailUri={thumbnailUri}
        detail={[formatBytes(sizeBytes), detail].filter(Boolean).join(' · ')}
        badges={badges}
        onPress={onOpen}
        action={
          (actions || remove) && (
            <>
              {actions}
              {remove}
            </>
          )
        }
      />
      {progress !== undefined || error || onRetry ? (
        <Stack gap={8} style={{ paddingLeft: 32, paddingBottom: 12, marginTop: -8 }}>
          {progress !== undefined && <Progress compact label={`Uploading ${fileName}`} fraction={progress} />}
          {error ? (
            <Text role="alert" aria-live="assertive" size="small" bold colour="danger">
              {error}
            </Text>
          ) : null}
          {onRetry && <Button label="Retry upload" about={fileName} icon={RotateCw} onPress={onRetry} />}
        </Stack>
      ) : null}
    </Stack>
  );
}
