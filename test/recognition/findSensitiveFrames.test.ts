import type { OcrLine } from '../../src/domain/image';
import { findSensitiveFrames } from '../../src/recognition/findSensitiveFrames';
import { createLine, createLines, PASSPORT_DATA_ROW, PASSPORT_NAME_ROW } from './specimens';

function listCoveredTexts(lines: OcrLine[], identifiers: string[], recognizedLines = lines): string[] {
    const frames = findSensitiveFrames(recognizedLines, identifiers);
    const isCovered = ({ frame: { left, top, width, height } }: OcrLine) =>
        frames.some(
            (frame) =>
                frame.left <= left &&
                frame.top <= top &&
                frame.left + frame.width >= left + width &&
                frame.top + frame.height >= top + height
        );

    return lines.filter(isCovered).map(({ text }) => text);
}

test.each(['AB1234508', 'ab 123.450-8', 'A8I2345OB', 'Passport No.AB1234508', 'AB124508', 'ＡＢ１２３４５０８'])(
    'covers the identifier read as %s, and no other line',
    (text) => {
        expect(listCoveredTexts(createLines(['EXAMPLE', text, '12.04.1988']), ['AB1234508'])).toEqual([text]);
    }
);

test('covers an identifier that is split over lines', () => {
    expect(listCoveredTexts(createLines(['No. AB12', '34508 NORWAY', 'NORA']), ['AB1234508'])).toEqual([
        'No. AB12',
        '34508 NORWAY',
    ]);
});

test('covers the MRZ without any identifier', () => {
    const lines = [
        createLine('BEISPIEL', 40, 40),
        createLine(PASSPORT_NAME_ROW, 40, 500),
        createLine(PASSPORT_DATA_ROW, 40, 544),
    ];

    expect(listCoveredTexts(lines, [''])).toEqual([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]);
});

test('covers an MRZ row that the engine missed', () => {
    const lines = createLines([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]);

    expect(listCoveredTexts(lines, [], lines.slice(0, 1))).toEqual([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]);
});

test('covers the number row of a card of which only the name row was read', () => {
    const lines = createLines([
        'IDBEL591234567<8903<<<<<<<<<<<',
        '8804123F3103094BEL<<<<<<<<<<<4',
        'VOORBEELD<<ELS<<<<<<<<<<<<<<<<',
    ]);

    expect(listCoveredTexts(lines, [], lines.slice(2))).toHaveLength(3);
});

test('covers the start of an MRZ row of which only the end was read', () => {
    const lines = [createLine('C4T7K2M918D<<', 40, 500), createLine('3103094<<<<<<<<<<<<<<<6', 460, 500)];

    expect(listCoveredTexts(lines, [], lines.slice(1))).toHaveLength(2);
});
