import { File } from 'expo-file-system';

import { getShareChooserModule } from '../../modules/share-chooser';
import type { Sharing } from '../services/sharing';

/** Android reports only that a target was chosen, not whether the target then sent the file. */
export const androidSharing: Sharing = {
    async shareFile(uri, mimeType) {
        const target = await getShareChooserModule().openChooser(new File(uri).contentUri, mimeType);

        return target ? { isCompleted: true, destination: target.appName } : { isCompleted: false };
    },
};
