import {
    getPendingResultAsync,
    type ImagePickerResult,
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageFile } from '../domain/image';
import type { PhotoPicker } from '../services/photoPicker';

function toImageFiles({ assets }: ImagePickerResult): ImageFile[] {
    return assets?.map(({ uri, width, height }) => ({ uri, width, height })) ?? [];
}

export const expoPhotoPicker: PhotoPicker = {
    async pickPhotos(maxCount) {
        // A `selectionLimit` of 0 means unlimited.
        if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);

        const result = await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: maxCount,
            // With these two options the picker copies each file without decoding it.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        });

        return toImageFiles(result);
    },

    async getPendingPhotos() {
        const result = await getPendingResultAsync();

        return result && 'assets' in result ? toImageFiles(result) : [];
    },
};
