import { getOcrScript } from '../../src/recognition/ocrScript';

test.each([
    ['HK', 'chinese'],
    ['IN', 'devanagari'],
    ['JP', 'japanese'],
    ['KR', 'korean'],
    ['DE', 'latin'],
    [null, 'latin'],
])('documents of %s use the %s recognizer', (country, expectedScript) => {
    expect(getOcrScript(country)).toBe(expectedScript);
});
