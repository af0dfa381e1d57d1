import type { Frame, ImageFile } from '../domain/image';

/**
 * Each method reads a temporary file and writes a new one: an upright JPEG at quality 0.8, without EXIF data.
 * The caller deletes both. An undecodable image rejects.
 */
export interface ImageProcessor {
    /** Limits the long edge to `maxEdgePixels`. Never upscales. */
    downscaleImage(uri: string, maxEdgePixels: number): Promise<ImageFile>;
    rotateImage(uri: string, clockwiseDegrees: 90 | 180 | 270): Promise<ImageFile>;
    cropImage(uri: string, frame: Frame): Promise<ImageFile>;
}
