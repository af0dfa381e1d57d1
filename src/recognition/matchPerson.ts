import { isUnnamedSelf } from '../domain/people';
import type { Person } from '../domain/records';
import { foldTransliteration, splitWords } from './text';

function getNameWords(name: string): string[] {
    return splitWords(name).map(foldTransliteration);
}

/**
 * Returns the one person whose name, often only a first name, is part of `holderName` ("Given Names Surname"), or null
 * if there is none or more than one.
 */
export function findMatchingPerson<T extends Pick<Person, 'name' | 'isSelf'>>(holderName: string, people: T[]) {
    const holderWords = getNameWords(holderName);
    const matches = people
        .filter((person) => !isUnnamedSelf(person))
        .map((person) => ({ person, words: getNameWords(person.name) }))
        // Relatives share surnames and middle names, so the first given name must be among the matched words.
        .filter(
            ({ words }) => words.includes(holderWords[0] ?? '') && words.every((word) => holderWords.includes(word))
        );
    const [match, otherMatch] = matches;

    return match && !otherMatch ? match.person : null;
}
