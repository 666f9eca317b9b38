import { useMemo } from 'react';
import { useSyncState } from '../SyncProvider';
import { stageOf } from './report';

/** The queue as the screens see it. `unsent` are the signed-in user's reports that are still, in part, on the device. */
export function useOutbox() {
  const ready = useSyncState(({ outbox }) => outbox.ready);
  const reports = useSyncState(({ outbox }) => outbox.reports);
  const authors = useSyncState(({ outbox }) => outbox.authors);
  const unsent = useMemo(() => reports.filter((report) => stageOf(report) !== 'sent'), [reports]);
  return { ready, reports, unsent, authors };
}

/** Why a queued report's last try failed. */
export const useDelay = (clientId: string) => useSyncState(({ outbox }) => outbox.delays[clientId]);

/** How much of a queued file has gone, while it is being sent. */
export const useProgress = (fileId: string) => useSyncState(({ outbox }) => outbox.progress[fileId]);
