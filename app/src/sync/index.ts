export { messageOf } from './files';
export { useAuth, useDevice, useOnline, useSend, useSession, useSignedIn } from './hooks';
export { hasStatus, isUnreachable, type Method, type Params, urlOf } from './http';
export { type Got, type Listed, type Reading, useGet, useList } from './reads';
export { SyncProvider, useSync } from './SyncProvider';
export type { Identity, SessionState } from './state';
export { type Draft, useDraft } from './useDraft';
export { type Upload, type Uploader, useUpload } from './useUpload';
