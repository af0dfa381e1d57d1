import { printToFileAsync } from 'expo-print';

import { expoPdfPrinter } from '../../src/adapters/expoPdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4 = { width: 595.28, height: 841.89 };

it('prints at the paper size in whole points', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///Print/a.pdf', numberOfPages: 1 });

    expect(await expoPdfPrinter.printPdf('<p>A</p>', A4)).toBe('file:///Print/a.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>A</p>', width: 595, height: 842, textZoom: 100 });
});

it.each([undefined, {}])('rejects the result %j, which has no uri', async (result) => {
    (printToFileAsync as jest.Mock).mockResolvedValue(result);

    await expect(expoPdfPrinter.printPdf('<p>A</p>', A4)).rejects.toThrow('resolved without a uri');
});
