import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../dev/specimen';

/** The passport specimen with its number changed to 533401872 everywhere, while the check digits stay as they were. */
export const ALTERED_PASSPORT_LINES = createSpecimenLines(PASSPORT_SPECIMEN).map((line) => ({
    ...line,
    text: line.text.replace('533401372', '533401872'),
}));
