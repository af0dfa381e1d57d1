import type { Authenticator } from './authenticator';
import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { FileStore } from './fileStore';
import type { ImageProcessor } from './imageProcessor';
import type { KeyStore } from './keyStore';
import type { NetworkStatus } from './networkStatus';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { Reminders } from './reminders';
import type { ScreenPrivacy } from './screenPrivacy';
import type { Sharing } from './sharing';
import type { SqliteDriver } from './sqliteDriver';
import type { SyncProviders } from './syncStore';
import type { TextRecognizer } from './textRecognizer';

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface Services {
    authenticator: Authenticator;
    backupFiles: BackupFiles;
    billing: Billing;
    cipher: Cipher;
    clipboard: Clipboard;
    clock: Clock;
    fileStore: FileStore;
    imageProcessor: ImageProcessor;
    keyStore: KeyStore;
    networkStatus: NetworkStatus;
    pdfPrinter: PdfPrinter;
    photoPicker: PhotoPicker;
    reminders: Reminders;
    screenPrivacy: ScreenPrivacy;
    sharing: Sharing;
    sqliteDriver: SqliteDriver;
    syncProviders: SyncProviders;
    textRecognizer: TextRecognizer;
}
