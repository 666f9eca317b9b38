export { signedOutDraft } from './drafts';
export { type KeptFile, keepFile } from './files';
export { useAuth, useDevice, useOnline, useSend, useSession, useSignedIn } from './hooks';
export { hasStatus, isUnreachable, type Method, type Params, urlOf } from './http';
export type { NewReport } from './outbox/outbox';
export {
  type QueuedFile,
  type QueuedReport,
  type Receipt,
  type ReportRegister,
  type Stage,
  stageOf,
} from './outbox/report';
export type { Author } from './outbox/state';
export { useDelay, useOutbox, useProgress } from './outbox/useOutbox';
export { Prefetch, type PrefetchedReads, type ReadArguments } from './Prefetch';
export { type Got, type Listed, type Reading, useGet, useList } from './reads';
export { SyncProvider, useSync } from './SyncProvider';
export { useSavedManagers } from './saved/useSavedManagers';
export { succeeds } from './shelf';
export type { Identity, SessionState } from './state';
export { waitAtMost } from './surroundings';
export { type Draft, useDraft } from './useDraft';
export { type Upload, type Uploader, useUpload } from './useUpload';
