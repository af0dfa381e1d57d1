import { countCharacters, MAX_NAME_LENGTH } from './limits';
import { EPOCH_TIMESTAMP, type Person } from './records';

/** Each has a contrast of at least 4.5:1 with white initials. */
export const PERSON_COLORS = [
    { name: 'Violet', value: '#5833BC' },
    { name: 'Teal', value: '#0B7285' },
    { name: 'Berry', value: '#B02E6B' },
    { name: 'Green', value: '#3B6E1E' },
    { name: 'Blue', value: '#1C5FC4' },
    { name: 'Orange', value: '#B4500A' },
    { name: 'Red', value: '#B3261E' },
    { name: 'Slate', value: '#4A5A75' },
] as const;

/** The id is the same on every device, and the epoch `updatedAt` loses to any edit during sync. */
export const INITIAL_SELF: Person = {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Me',
    relation: 'self',
    color: PERSON_COLORS[0].value,
    isSelf: true,
    createdAt: EPOCH_TIMESTAMP,
    updatedAt: EPOCH_TIMESTAMP,
    deletedAt: null,
};

export function isUnnamedSelf(person: Pick<Person, 'isSelf' | 'name'>): boolean {
    return person.isSelf && person.name === INITIAL_SELF.name;
}

export function normalizePersonName(text: string): string {
    return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the message to show, or null if `text` is valid. */
export function validatePersonName(text: string): string | null {
    const characterCount = countCharacters(normalizePersonName(text));

    if (characterCount === 0) return 'Enter a name.';

    return characterCount > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : null;
}

/** The first letters of the first and the last word, or the first two characters of a single word. */
export function getInitials(name: string): string {
    const [firstWord = [], ...otherWords] = name.split(' ').map((word) => [...word]);
    const lastWord = otherWords.at(-1);

    return (lastWord ? [firstWord[0], lastWord[0]] : firstWord.slice(0, 2)).join('').toUpperCase();
}
