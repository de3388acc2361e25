import type { InverterProvider } from '@/api/InverterProvider';
import type { PriceProvider } from '@/api/PriceProvider';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import type {
  MotionSample,
  SensorAvailability,
} from '@/domain/entities/motion';
import type { IsoDateTime } from '@/domain/entities/primitives';
import type { Coordinates } from '@/domain/entities/site';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  readValue(key: string): string | undefined;
  /** Throws when the value cannot be stored, for example on a full disk. */
  writeValue(key: string, value: string): void;
  /** Can also throw on a full disk, because it appends a tombstone. */
  deleteValue(key: string): void;
  listKeys(): string[];
}

/**
 * `locked`: the keychain cannot be read now; a later attempt can succeed.
 * `key_lost`: data exists, but its key is missing or wrong.
 */
export type StorageOpenResult = 'ready' | 'locked' | 'key_lost';

/** Its key-value methods throw until `openStorage` has resolved with `ready`. */
export interface EncryptedStorage extends KeyValueStorage {
  openStorage(): Promise<StorageOpenResult>;
  /** Deletes the data and its key, also when the key is unreadable. The next `openStorage` starts empty. */
  eraseStorage(): Promise<void>;
  /** Rewrites the file without the deleted values. */
  compactStorage(): void;
  /** Needs no free disk space, and leaves enough for a few short values. */
  deleteAllValues(): void;
}

/** Keys match `/^[\w.-]+$/`. Every method rejects while the keychain is locked. */
export interface CredentialStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  /** Keeps the storage encryption key. */
  deleteAllSecrets(): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an ID again replaces the pending notification. */
  id: string;
  siteId: string;
  title: string;
  body: string;
  /** Null delivers at once. */
  deliverAt: IsoDateTime | null;
}

export interface Notifier {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes delivered notifications from the notification tray. */
  dismissNotifications(options: { exceptSiteIds: string[] }): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android channel. Call it before the other methods. */
  configureChannel(name: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (siteId: string) => void): Unsubscribe;
}

export interface MotionSensors {
  getAvailability(): Promise<SensorAvailability>;
  /** Delivers about 50 samples a second. */
  subscribeToSamples(listener: (sample: MotionSample) => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for the permission where necessary. */
  requestLocation(): Promise<LocationResult>;
}

export interface NetworkStatus {
  fetchIsOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToChanges(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface ExportFile {
  uri: string;
  /** Throws when the text cannot be stored, for example on a full disk. */
  appendText(text: string): void;
  close(): void;
  /** Closes and deletes the file. */
  discard(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the app's copy of the file. The original stays. */
  discard(): void;
}

export type ExportFormat = 'csv' | 'json' | 'pdf';

export interface FileService {
  /** Creates or empties a UTF-8 file in the export directory. */
  createExportFile(fileName: string): ExportFile;
  /** Opens the system share sheet. */
  shareFile(uri: string, format: ExportFormat): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported file and every copy of a picked file. */
  deleteExportFiles(): void;
}

export interface PdfPrinter {
  /**
   * Prints A4 pages into the export directory and resolves with the URI. For
   * equal margins on both platforms, `html` sets `@page { margin: 36pt }`.
   */
  printToFile(html: string, fileName: string): Promise<string>;
}

export interface BackgroundScheduler {
  /** Replaces an earlier registration. */
  registerSyncTask(intervalMin: number): Promise<void>;
  unregisterSyncTask(): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export interface Clock {
  getNowMs(): number;
}

export interface RandomSource {
  createId(): string;
  /** Cryptographically secure. */
  getBytes(byteCount: number): Uint8Array;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean | null;
  /** ISO numbering: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

export interface DeviceService {
  getAppVersion(): string;
  getLocale(): DeviceLocale;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
  /** The colour behind the root view, visible during transitions. */
  setWindowBackground(color: string): void;
}

/** The app's only access to I/O and native modules, injected by an entry point. */
export interface Services {
  inverterProviders: Record<InverterBrand, InverterProvider>;
  priceProvider: PriceProvider;
  storage: EncryptedStorage;
  credentialStore: CredentialStore;
  notifier: Notifier;
  motionSensors: MotionSensors;
  location: LocationService;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  files: FileService;
  pdfPrinter: PdfPrinter;
  backgroundScheduler: BackgroundScheduler;
  haptics: Haptics;
  clock: Clock;
  random: RandomSource;
  device: DeviceService;
}
