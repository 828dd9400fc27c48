import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Secure storage for the bearer token. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array in column order. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Creates the file if it does not exist. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The database must be closed first. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface FileStore {
  /** Returns the URI of the file. */
  writeExportFile(fileName: string, content: Uint8Array): Promise<string>;
  deleteExportFiles(): Promise<void>;
  /**
   * Stores the image at `url` in a persistent directory. Rejects, and leaves no
   * file, unless the response is complete, has status 200 and an `image/*` type.
   */
  downloadImage(url: string, fileName: string): Promise<void>;
  /** Returns the URI of a downloaded image, or null if there is no such file. */
  findImageUri(fileName: string): Promise<string | null>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface SharedText {
  subject: string;
  message: string;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: SharedText): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LinkingService {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Returns the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface CameraState {
  /** `undetermined`: the system can still ask the user. `missing`: the device has no back camera. */
  access: 'granted' | 'undetermined' | 'denied' | 'missing';
  hasTorch: boolean;
}

export interface QrCameraViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
  onError(error: Error): void;
}

export interface CameraService {
  getState(): Promise<CameraState>;
  /** Shows the system's prompt and resolves once the user has answered. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Fills its parent with the back camera's picture. The camera runs while it is mounted. */
  QrCameraView: ComponentType<QrCameraViewProps>;
}

/** Everything that depends on the device. The entry point supplies it. */
export interface Services {
  /** Origin of the API, with no trailing slash. */
  apiBaseUrl: string;
  tokenStore: TokenStore;
  /** Holds the tokens of ended sessions, as one JSON text. */
  endedTokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  sqliteDriver: SqliteDriver;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  networkMonitor: NetworkMonitor;
  linking: LinkingService;
  camera: CameraService;
  generateUuid(): string;
}
