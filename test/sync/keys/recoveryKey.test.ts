import { hkdfSync } from 'node:crypto';

import { addRecoveryKey, loadKeyring, setCurrentKey } from '../../../src/sync/keys/keyring';
import {
    assertKeyId,
    createRecoveryKey,
    deriveKey,
    formatRecoveryKey,
    parseRecoveryKey,
} from '../../../src/sync/keys/recoveryKey';
import { createTestServices } from '../../support/testServices';

const KEY = createRecoveryKey(Uint8Array.from({ length: 16 }, (_, index) => index));
const OTHER_KEY = createRecoveryKey(new Uint8Array(16).fill(7));
const KEY_TEXT = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';

function expectUserMessage(task: () => unknown, userMessage: string) {
    expect(task).toThrow(expect.objectContaining({ userMessage }));
}

describe('recovery key', () => {
    it('is shown as eight groups that end in a checksum', () => {
        expect(formatRecoveryKey(KEY)).toBe(KEY_TEXT);
    });

    it.each([
        ['lower case', KEY_TEXT.toLowerCase()],
        ['no separators', KEY_TEXT.replaceAll('-', '')],
        ['spaces and line breaks', ` ${KEY_TEXT.replaceAll('-', ' \r\n')}\n`],
        ['en dashes and quotes', `“${KEY_TEXT.replaceAll('-', '–')}”.`],
        ['O for 0 and I for 1', KEY_TEXT.replaceAll('0', 'O').replaceAll('1', 'I')],
        ['l for 1', KEY_TEXT.replaceAll('1', 'l')],
        ['full-width characters', KEY_TEXT.replace('40R4', '４０Ｒ４')],
    ])('is parsed from text with %s', (_, text) => {
        expect(parseRecoveryKey(text)).toEqual(KEY);
    });

    it('detects every single-character typo', () => {
        const characters = KEY_TEXT.replaceAll('-', '');

        for (const [index, character] of [...characters].entries()) {
            for (const typo of '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.replace(character, '')) {
                expectUserMessage(
                    () => parseRecoveryKey(characters.slice(0, index) + typo + characters.slice(index + 1)),
                    'There’s a typo in this key. Check each group against your copy.'
                );
            }
        }
    });

    it('reports the length of an incomplete key', () => {
        expectUserMessage(
            () => parseRecoveryKey('000G-40R4'),
            'A recovery key has 32 letters and digits. You entered 8.'
        );
    });

    it('names a character outside the alphabet', () => {
        expectUserMessage(
            () => parseRecoveryKey(KEY_TEXT.replace('G', 'u')),
            'A recovery key never contains “U”. Check that character.'
        );
    });

    it('refuses a valid key with another keyId', () => {
        expect(() => assertKeyId(OTHER_KEY, KEY.keyId)).toThrow(`expected ${KEY.keyId}`);
    });

    it.each(['sync', 'sync-names', 'backup'] as const)('derives the %s key with its own HKDF label', (purpose) => {
        const expectedKey = new Uint8Array(hkdfSync('sha256', KEY.secret, '', `validay/v1/${purpose}`, 32));

        expect(deriveKey(KEY, purpose)).toEqual(expectedKey);
    });
});

describe('keyring', () => {
    it('keeps a replaced key after the current one', async () => {
        const { keyStore } = createTestServices();

        await setCurrentKey(keyStore, KEY);
        await setCurrentKey(keyStore, OTHER_KEY);

        expect(await loadKeyring(keyStore)).toEqual([OTHER_KEY, KEY]);
    });

    it('keeps the current key when another is added', async () => {
        const { keyStore } = createTestServices();

        for (const key of [KEY, OTHER_KEY, OTHER_KEY]) await addRecoveryKey(keyStore, key);

        expect(await loadKeyring(keyStore)).toEqual([KEY, OTHER_KEY]);
    });
});
