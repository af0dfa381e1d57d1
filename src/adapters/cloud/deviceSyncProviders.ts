import { Platform } from 'react-native';

import { getCloudKitDatabaseModule, getDriveAuthorizationModule } from '../../../modules/cloud-storage';
import type { SyncProviders } from '../../services/syncStore';
import { createCloudKitStore } from './cloudKitStore';
import { createDriveStore, requestDriveAccess } from './driveStore';
import { createWebdavStore } from './webdavStore';

export const deviceSyncProviders: SyncProviders = {
    availableProviders: [Platform.OS === 'ios' ? 'icloud' : 'googleDrive', 'webdav'],

    async requestAccess({ provider }) {
        if (provider === 'googleDrive') await requestDriveAccess(getDriveAuthorizationModule());
    },

    createStore(account) {
        switch (account.provider) {
            case 'icloud':
                return createCloudKitStore(getCloudKitDatabaseModule());
            case 'googleDrive':
                return createDriveStore({
                    authorization: getDriveAuthorizationModule(),
                    origin: 'https://www.googleapis.com',
                    retryDelaysMs: [1000, 2000, 4000],
                });
            case 'webdav':
                return createWebdavStore(account);
        }
    },
};
