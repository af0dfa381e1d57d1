import { findMatchingPerson } from '../../src/recognition/matchPerson';

test.each([
    ['a first name', 'Lena Marie Beispiel', ['Jonas', 'Lena'], 'Lena'],
    ['a full name in another order', 'Wei Zhang', ['Zhang Wei', 'Zhang Li'], 'Zhang Wei'],
    ['a transliterated name', 'Joerg Mueller', ['Jörg'], 'Jörg'],
    ['a name without its accent', 'Zoe Example', ['Zoë'], 'Zoë'],
    ['nobody by the surname alone', 'Lena Beispiel', ['Beispiel', 'Jonas Beispiel'], undefined],
    ['nobody by a middle name', 'Lena Marie Beispiel', ['Marie'], undefined],
    ['nobody if two people match', 'Lena Beispiel', ['Lena', 'Lena Beispiel'], undefined],
    ['nobody for an empty name', '', ['Lena'], undefined],
])('matches %s', (_, holderName, names, expectedName) => {
    const people = names.map((name) => ({ name, isSelf: false }));

    expect(findMatchingPerson(holderName, people)?.name).toBe(expectedName);
});

test('does not match the unnamed owner', () => {
    expect(findMatchingPerson('Me Example', [{ name: 'Me', isSelf: true }])).toBeNull();
});
