import type { ImageFile } from '../domain/image';

export interface PhotoPicker {
    /** Resolves to temporary files in selection order; none on cancel. `maxCount` must be at least 1. */
    pickPhotos(maxCount: number): Promise<ImageFile[]>;
    /** Returns the selection of a picker during which Android destroyed the activity. Call before purging the cache. */
    getPendingPhotos(): Promise<ImageFile[]>;
}
