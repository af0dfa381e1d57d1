/** A rectangle in image pixels, with the origin at the top left. */
export interface Frame {
    left: number;
    top: number;
    width: number;
    height: number;
}

export interface ImageFile {
    uri: string;
    width: number;
    height: number;
}

export interface OcrLine {
    text: string;
    frame: Frame;
}

/** Every script's recognizer also reads Latin text. */
export type OcrScript = 'latin' | 'chinese' | 'devanagari' | 'japanese' | 'korean';
