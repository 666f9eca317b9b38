import type { Reminder } from '@compliance/domain/reminders/plan';
import type { Day } from '@compliance/domain/time/dates';
import type { ComponentType, ReactNode } from 'react';

/** Everything that differs between a phone and a browser. Each entry hands one to `<App>`. */
export interface Device {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  /** A browser keeps the refresh token in an HttpOnly cookie. A phone keeps it in `storage`. */
  refreshTokenHome: 'cookie' | 'storage';
  storage: SecureStorage;
  files: Files;
  sharing: Sharing;
  reminders: Reminders;
  connectivity: Connectivity;
  /** Absent on a phone, which has its own screen lock and makes no requests in the background. */
  inactivity?: Inactivity;
  crashReports: CrashReports;
  /** Absent on a phone. */
  shortcuts?: Shortcuts;
  /** Runs `work` while no other tab or window of this app runs work of the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  Sheet: ComponentType<SheetProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TabNavigator: ComponentType<TabNavigatorProps>;
  StackNavigator: ComponentType<StackNavigatorProps>;
}

/** Whose data it is: a user's id, or `device` for what belongs to nobody. Each owner has a key of its own. */
export type Owner = string;

/** Encrypted text. A write resolves only once it is on the device, and rejects when there is no room. */
export interface SecureStorage {
  read(owner: Owner, key: string): Promise<string | null>;
  write(owner: Owner, key: string, value: string): Promise<void>;
  remove(owner: Owner, key: string): Promise<void>;
  keys(owner: Owner): Promise<string[]>;
}

export type FileSource = 'camera' | 'photos' | 'files';

export interface FileFacts {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** A file that the user has just chosen. */
export interface PickedFile extends FileFacts {
  /** Copies it into the owner's encrypted storage, where it survives a restart, and answers its id there. */
  keep(owner: Owner): Promise<string>;
}

export type PickResult =
  { outcome: 'picked'; files: PickedFile[] } | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface UploadRequest {
  method: 'PUT' | 'POST';
  url: string;
  headers: Record<string, string>;
  onProgress?(fraction: number): void;
}

export interface UploadReply {
  status: number;
  body: string;
}

export interface PickOptions {
  mimeTypes: readonly string[];
  multiple: boolean;
}

export interface ImagePreview {
  uri: string;
  /** Frees the memory behind `uri`. */
  release(): void;
}

export interface Files {
  /** The sources that this device can offer. */
  sources: readonly FileSource[];
  pick(source: FileSource, options: PickOptions): Promise<PickResult>;
  /** Sends a kept file's bytes as the request's body. Rejects when no reply came, or the file is not among `kept`. */
  upload(owner: Owner, keptId: string, request: UploadRequest): Promise<UploadReply>;
  /** Decrypts a kept image for an `<Image>`. Resolves to null when `keptId` is not among `kept`. */
  openPreview(owner: Owner, keptId: string, mimeType: string): Promise<ImagePreview | null>;
  discard(owner: Owner, keptId: string): Promise<void>;
  /** The ids of all the owner's kept files. */
  kept(owner: Owner): Promise<string[]>;
}

/** A file that the server offers at a signed URL. */
export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Shows the file to the user. */
  open(file: RemoteFile): Promise<void>;
  /** Hands the file over: through the share sheet on a phone, as a download in a browser. */
  share(file: RemoteFile, onProgress?: (fraction: number) => void): Promise<void>;
  copyText(text: string): Promise<void>;
}

export type { Reminder };

export interface Reminders {
  /** A phone shows them while the app is closed. A browser needs it open in a tab. */
  whileClosed: boolean;
  /** Whether notifications may be shown. With `ask`, the user is asked if they have not yet decided. */
  permitted(ask: boolean): Promise<boolean>;
  /** Makes these the only reminders scheduled. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Reports to one listener each tap on a reminder, including one that started the app. */
  onOpen(listener: (taskId: string) => void): () => void;
}

export interface Shortcuts {
  /** Calls `listener` on Ctrl+K or Command+K. Returns a function that unsubscribes it. */
  onSearch(listener: () => void): () => void;
}

export interface Connectivity {
  /** Reports whether there is a network, as soon as that is known and then on each change. */
  watch(listener: (connected: boolean) => void): () => void;
}

export interface Inactivity {
  /** Reports that there has been no input for a sign-in's idle limit, which an open tab's polling would keep renewing. */
  watch(listener: () => void): () => void;
}

/** Takes an error's type and stack and the screen's name. Never its message, which may quote a record. */
export interface CrashReports {
  setScreen(name: string): void;
  record(error: unknown): void;
}

/** One navigator serves both widths, so that turning a tablet loses neither the place nor what was typed. */
export interface TabNavigatorProps {
  /** The path of each tab's first screen, which is also the tab's route name. */
  tabPaths: readonly string[];
  menuPosition: 'left' | 'bottom';
  renderMenu(currentHref: string): ReactNode;
}

export interface StackNavigatorProps {
  firstHref: string;
}

/** A modal surface for filters, choices and confirmations. */
export interface SheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  open: boolean;
  onClose(): void;
  children: ReactNode;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** A calendar date, or a clock time as `HH:mm`. Neither belongs to a zone. */
  value: Day | null;
  onChange(value: Day | null): void;
  label: string;
  /** The id of the control, and of the text that describes it. */
  id?: string;
  describedBy?: string;
  invalid?: boolean;
  disabled?: boolean;
}
