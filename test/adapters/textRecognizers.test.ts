import { mlKitTextRecognizer } from '../../src/adapters/mlKitTextRecognizer';
import { visionTextRecognizer } from '../../src/adapters/visionTextRecognizer';

const mockRecognize = jest.fn();

jest.mock('@react-native-ml-kit/text-recognition', () => ({
    ...jest.requireActual('@react-native-ml-kit/text-recognition'),
    __esModule: true,
    default: { recognize: (uri: string, script: string) => mockRecognize(uri, script) },
}));
jest.mock('../../modules/vision-text', () => ({ getVisionTextModule: () => ({ recognizeText: mockRecognize }) }));

const IMAGE = { uri: 'file:///page.jpg', width: 1000, height: 500 };
const FRAME = { left: 10, top: 20, width: 300, height: 40 };

beforeEach(() => mockRecognize.mockReset());

describe('ML Kit', () => {
    it('returns the lines of every block', async () => {
        mockRecognize.mockResolvedValue({
            blocks: [{ lines: [{ text: '旅券', frame: FRAME }] }, { lines: [{ text: 'PASSPORT', frame: FRAME }] }],
        });

        expect(await mlKitTextRecognizer.recognizeText(IMAGE, 'japanese')).toEqual([
            { text: '旅券', frame: FRAME },
            { text: 'PASSPORT', frame: FRAME },
        ]);
        expect(mockRecognize).toHaveBeenCalledWith('file:///page.jpg', 'Japanese');
    });

    it('gives a line without a frame the frame of its block or of the image', async () => {
        mockRecognize.mockResolvedValue({
            blocks: [{ frame: FRAME, lines: [{ text: 'A' }] }, { lines: [{ text: 'B' }] }],
        });

        expect(await mlKitTextRecognizer.recognizeText(IMAGE, 'latin')).toEqual([
            { text: 'A', frame: FRAME },
            { text: 'B', frame: { left: 0, top: 0, width: 1000, height: 500 } },
        ]);
    });

    it('clips a frame that crosses the image edge', async () => {
        const frame = { left: -4, top: 480, width: 1010, height: 30 };

        mockRecognize.mockResolvedValue({ blocks: [{ lines: [{ text: 'P<UTO', frame }] }] });

        expect(await mlKitTextRecognizer.recognizeText(IMAGE, 'latin')).toEqual([
            { text: 'P<UTO', frame: { left: 0, top: 480, width: 1000, height: 20 } },
        ]);
    });

    it('rejects a URL that the library would download', async () => {
        const image = { ...IMAGE, uri: 'https://example.invalid/page.jpg' };

        await expect(mlKitTextRecognizer.recognizeText(image, 'latin')).rejects.toThrow('file scheme');
        expect(mockRecognize).not.toHaveBeenCalled();
    });
});

describe('Vision', () => {
    it('converts a normalized bottom-left box to top-left pixels', async () => {
        mockRecognize.mockResolvedValue([{ text: 'P<UTO', x: 0.05, y: 0.1, width: 0.9, height: 0.08 }]);

        expect(await visionTextRecognizer.recognizeText(IMAGE, 'latin')).toEqual([
            { text: 'P<UTO', frame: { left: 50, top: 410, width: 900, height: 40 } },
        ]);
    });

    it("requests the script's languages before English", async () => {
        mockRecognize.mockResolvedValue([]);

        await visionTextRecognizer.recognizeText(IMAGE, 'chinese');

        expect(mockRecognize).toHaveBeenCalledWith('file:///page.jpg', ['zh-Hans', 'zh-Hant', 'en-US']);
    });
});
