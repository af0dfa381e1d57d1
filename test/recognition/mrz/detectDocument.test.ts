import { createMrz, extract, PASSPORT_DATA_ROW, PASSPORT_NAME_ROW, readPage } from '../specimens';

const SPANISH_ID_ROWS = createMrz('TD1', { code: 'ID', state: 'ESP', number: 'BAC123456', optionalData: '12345678Z' });

test.each([
    ['de-passport', 'DE', [PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]],
    ['generic-passport', 'NO', createMrz('TD3')],
    ['generic-passport', null, createMrz('TD3', { state: 'UTO' })],
    ['cn-passport', 'CN', createMrz('TD3', { state: 'CHN', number: 'EA1234567' })],
    ['hk-passport', 'HK', createMrz('TD3', { state: 'CHN', number: 'H21234567' })],
    ['mo-passport', 'MO', createMrz('TD3', { state: 'CHN', number: 'MB1234567' })],
    ['pl-id-card', 'PL', createMrz('TD1', { code: 'I<', state: 'POL', number: 'ABC123456' })],
    ['pl-residence-card', 'PL', createMrz('TD1', { code: 'IR', state: 'POL', nationality: 'UKR' })],
    ['us-passport-card', 'US', createMrz('TD1', { code: 'IP', state: 'USA', number: 'C12345678' })],
    ['it-visa', 'IT', createMrz('MRVB', { code: 'VC', state: 'ITA', nationality: 'IND' })],
])('detects %s of %s', (templateId, country, rows) => {
    expect(extract(rows).detectedDocument).toEqual({ templateId, country });
});

test('detects the generic template for a verified number in an unknown series', () => {
    const rows = createMrz('TD3', { state: 'GBR', number: 'XY123456' });

    expect(extract(rows).detectedDocument).toEqual({ templateId: 'generic-passport', country: 'GB' });
});

test('keeps a chosen template that shares the format with another of its country', () => {
    const { detectedDocument } = extract([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW], 'de-temporary-passport');

    expect(detectedDocument?.templateId).toBe('de-temporary-passport');
});

test('detects another document than the chosen one', () => {
    expect(extract([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW], 'de-id-card').detectedDocument?.templateId).toBe(
        'de-passport'
    );
});

test('detects nothing without an MRZ', () => {
    expect(extract(['Date of expiry', '09.03.2031']).detectedDocument).toBeNull();
});

test('takes the main number from the optional data if the chosen template keeps the MRZ number apart', () => {
    expect(readPage(SPANISH_ID_ROWS, 'es-id-card')).toMatchObject({
        docNumber: '12345678Z',
        supportNumber: 'BAC123456',
    });
});

test('returns the MRZ number while no template is chosen', () => {
    expect(readPage(SPANISH_ID_ROWS).docNumber).toBe('BAC123456');
});

test('does not take the passport number in the MRZ of a US visa for the visa number', () => {
    const rows = createMrz('MRVA', { code: 'VN', state: 'USA', nationality: 'NOR' });

    expect(readPage(['Passport Number', 'HF3920571', 'R4455667', ...rows], 'us-visa')).toMatchObject({
        docNumber: 'R4455667 (unconfirmed)',
        passportNumber: 'HF3920571',
    });
});
