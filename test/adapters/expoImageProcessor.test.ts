import { Image } from 'expo-image';

import { expoImageProcessor } from '../../src/adapters/expoImageProcessor';

interface Size {
    width: number;
    height: number;
}

const mockDecoder = { isLimitApplied: true, liveBitmapCount: 0, peakBitmapCount: 0 };
const mockSaveAsync = jest.fn();
const mockCrop = jest.fn();

/** A test `uri` states the image size, as in `file:///16000x12000.jpg`. */
function mockReadSize(uri: string): Size {
    const match = /(\d+)x(\d+)/.exec(uri);

    if (!match) throw new Error('Failed to load an image');

    return { width: Number(match[1]), height: Number(match[2]) };
}

function mockScaleSize({ width, height }: Size, factor: number): Size {
    return { width: Math.round(width * factor), height: Math.round(height * factor) };
}

jest.mock('expo-image', () => ({
    Image: {
        clearDiskCache: jest.fn(async () => true),
        async loadAsync(uri: string, { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number }) {
            const size = mockReadSize(uri);
            const factor = mockDecoder.isLimitApplied ? Math.min(1, maxWidth / size.width, maxHeight / size.height) : 1;

            mockDecoder.peakBitmapCount = Math.max(mockDecoder.peakBitmapCount, ++mockDecoder.liveBitmapCount);

            return { ...mockScaleSize(size, factor), release: () => mockDecoder.liveBitmapCount-- };
        },
    },
}));

jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
        manipulate(source: string | Size) {
            let size = typeof source === 'string' ? mockReadSize(source) : source;

            return {
                resize({ width, height = 0 }: Partial<Size>) {
                    size = mockScaleSize(size, width ? width / size.width : height / size.height);

                    return this;
                },
                rotate() {
                    size = { width: size.height, height: size.width };

                    return this;
                },
                crop: mockCrop.mockReturnThis(),
                release: jest.fn(),
                renderAsync: async () => ({
                    release: jest.fn(),
                    saveAsync: mockSaveAsync.mockResolvedValue({ ...size, uri: 'file:///output.jpg' }),
                }),
            };
        },
    },
}));

beforeEach(() => {
    jest.clearAllMocks();
    Object.assign(mockDecoder, { isLimitApplied: true, liveBitmapCount: 0, peakBitmapCount: 0 });
});

it('downscales twelve 192-megapixel images with one bitmap in memory at a time', async () => {
    const images = await Promise.all(
        Array.from({ length: 12 }, () => expoImageProcessor.downscaleImage('file:///16000x12000.jpg', 2400))
    );

    expect(images).toEqual(Array(12).fill({ uri: 'file:///output.jpg', width: 2400, height: 1800 }));
    expect(mockDecoder).toMatchObject({ peakBitmapCount: 1, liveBitmapCount: 0 });
});

it('does not upscale a small image', async () => {
    expect(await expoImageProcessor.downscaleImage('file:///800x600.jpg', 2400)).toMatchObject({ width: 800 });
});

it('limits the long edge of a portrait image that the decoder did not downsample', async () => {
    mockDecoder.isLimitApplied = false;

    expect(await expoImageProcessor.downscaleImage('file:///3000x4000.jpg', 2400)).toMatchObject({
        width: 1800,
        height: 2400,
    });
});

it('encodes a JPEG at quality 0.8', async () => {
    await expoImageProcessor.downscaleImage('file:///800x600.heic', 2400);

    expect(mockSaveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it("clears the decoder's plaintext disk cache", async () => {
    await expoImageProcessor.downscaleImage('file:///800x600.jpg', 2400);

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('rejects an undecodable image and processes the next one', async () => {
    const results = await Promise.allSettled([
        expoImageProcessor.downscaleImage('file:///corrupt.jpg', 2400),
        expoImageProcessor.downscaleImage('file:///800x600.jpg', 2400),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('returns the size of the rotated image', async () => {
    expect(await expoImageProcessor.rotateImage('file:///800x600.jpg', 90)).toMatchObject({ width: 600, height: 800 });
});

it('crops from the top left corner of the frame', async () => {
    await expoImageProcessor.cropImage('file:///800x600.jpg', { left: 10, top: 20, width: 30, height: 40 });

    expect(mockCrop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 30, height: 40 });
});
