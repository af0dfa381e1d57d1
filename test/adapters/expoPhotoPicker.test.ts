import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoPicker } from '../../src/adapters/expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    getPendingResultAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));

const FRONT = { uri: 'file:///cache/ImagePicker/front.heic', width: 4032, height: 3024 };
const BACK = { uri: 'file:///cache/ImagePicker/back.jpg', width: 800, height: 600 };

it('returns the photos in selection order, up to maxCount', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [FRONT, BACK] });

    expect(await expoPhotoPicker.pickPhotos(5)).toEqual([FRONT, BACK]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ orderedSelection: true, selectionLimit: 5, quality: 1 })
    );
});

it('returns no photos on cancel', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickPhotos(12)).toEqual([]);
});

it('rejects a maxCount of 0, which the library treats as unlimited', async () => {
    await expect(expoPhotoPicker.pickPhotos(0)).rejects.toThrow('maxCount must be at least 1, received 0');
});

it('returns the selection that was made while the activity was destroyed', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [BACK] });

    expect(await expoPhotoPicker.getPendingPhotos()).toEqual([BACK]);
});

it.each([null, { code: 'ERR_FAILED_TO_READ', message: 'Failed to read a file' }])(
    'returns no pending photos for the result %j',
    async (result) => {
        jest.mocked(getPendingResultAsync).mockResolvedValue(result);

        expect(await expoPhotoPicker.getPendingPhotos()).toEqual([]);
    }
);
