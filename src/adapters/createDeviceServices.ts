import { Platform } from 'react-native';

import type { Services } from '../services/services';
import { androidSharing } from './androidSharing';
import { appStoreBilling } from './billing/appStoreBilling';
import { playBilling } from './billing/playBilling';
import { deviceSyncProviders } from './cloud/deviceSyncProviders';
import { deviceBackupFiles } from './deviceBackupFiles';
import { deviceClipboard } from './deviceClipboard';
import { deviceClock } from './deviceClock';
import { deviceScreenPrivacy } from './deviceScreenPrivacy';
import { expoAuthenticator } from './expoAuthenticator';
import { expoCipher } from './expoCipher';
import { expoFileStore } from './expoFileStore';
import { expoImageProcessor } from './expoImageProcessor';
import { expoKeyStore } from './expoKeyStore';
import { expoNetworkStatus } from './expoNetworkStatus';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoPhotoPicker } from './expoPhotoPicker';
import { createExpoReminders } from './expoReminders';
import { iosSharing } from './iosSharing';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { sqlCipherDriver } from './sqlCipherDriver';
import { visionTextRecognizer } from './visionTextRecognizer';

export function createDeviceServices(): Services {
    const isIos = Platform.OS === 'ios';

    return {
        authenticator: expoAuthenticator,
        backupFiles: deviceBackupFiles,
        billing: isIos ? appStoreBilling : playBilling,
        cipher: expoCipher,
        clipboard: deviceClipboard,
        clock: deviceClock,
        fileStore: expoFileStore,
        imageProcessor: expoImageProcessor,
        keyStore: expoKeyStore,
        networkStatus: expoNetworkStatus,
        pdfPrinter: expoPdfPrinter,
        photoPicker: expoPhotoPicker,
        reminders: createExpoReminders(),
        screenPrivacy: deviceScreenPrivacy,
        sharing: isIos ? iosSharing : androidSharing,
        sqliteDriver: sqlCipherDriver,
        syncProviders: deviceSyncProviders,
        textRecognizer: isIos ? visionTextRecognizer : mlKitTextRecognizer,
    };
}
