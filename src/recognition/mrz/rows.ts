import type { Frame, OcrLine } from '../../domain/image';
import { mergeFrames } from '../frames';
import { countMatches } from '../text';
import { normalizeMrzText, TD3_LENGTH } from './characters';
import type { MrzRow } from './zone';

/** Bounds the work on a page with many lines. */
const MAX_FRAGMENT_COUNT = 24;
const MAX_SEED_COUNT = 10;
const MAX_FRAGMENT_LENGTH = 2 * TD3_LENGTH;
/** The following are in character widths. */
const TEXT_HEIGHT = 1.3;
const MAX_AXIS_OFFSET = 0.8;
const MAX_OVERLAP = 1.5;
const MAX_ROW_WIDTH = TD3_LENGTH + 6;

/** Fillers, digits and capitals count for a line, and other characters against it unless it has fillers. */
function getMrzLikeness(text: string): number {
    const fillerCount = countMatches(text, /[<«]/g);
    const otherCount = fillerCount > 0 ? 0 : countMatches(text, /[^A-Z\d]/g);

    return 2 * fillerCount + countMatches(text, /[A-Z\d]/g) - otherCount;
}

/** The width of one character. The longer side of the frame is along the text, also on a page turned sideways. */
export function getCharacterWidth({ frame, text }: MrzRow): number {
    return Math.max(frame.width, frame.height, 1) / text.length;
}

function getCenter({ left, top, width, height }: Frame) {
    return { x: left + width / 2, y: top + height / 2 };
}

/** Joins `seed` with the fragments on its axis. `tiltSign` is 1 for text that descends to the right. */
function joinFragments(seed: MrzRow, fragments: MrzRow[], tiltSign: number): MrzRow {
    const characterWidth = getCharacterWidth(seed);
    const seedCenter = getCenter(seed.frame);
    // A frame is axis-aligned, so its height beyond that of the text gives the size of the tilt.
    const slope = (tiltSign * Math.max(0, seed.frame.height - TEXT_HEIGHT * characterWidth)) / seed.frame.width;
    const parts = [seed];

    for (const fragment of fragments) {
        const { x, y } = getCenter(fragment.frame);
        const axisOffset = Math.abs(y - seedCenter.y - slope * (x - seedCenter.x));

        if (!(axisOffset < MAX_AXIS_OFFSET * characterWidth) || fragment === seed) continue;

        const isBesideAllParts = parts.every(({ frame }) => {
            const overlap = (frame.width + fragment.frame.width) / 2 - Math.abs(getCenter(frame).x - x);

            return overlap < MAX_OVERLAP * characterWidth;
        });
        const rowFrame = mergeFrames([...parts, fragment].map(({ frame }) => frame));

        if (isBesideAllParts && rowFrame.width < MAX_ROW_WIDTH * characterWidth) parts.push(fragment);
    }

    if (parts.length === 1) return seed;

    const lines = parts.flatMap((part) => part.lines).sort((first, second) => first.frame.left - second.frame.left);

    return createRow(lines);
}

function createRow(lines: OcrLine[]): MrzRow {
    const text = normalizeMrzText(lines.map((line) => line.text).join(''));

    return { text, frame: mergeFrames(lines.map(({ frame }) => frame)), lines };
}

/** Returns the possible MRZ rows: the most MRZ-like lines alone, and joined for each direction of tilt. */
export function listCandidateRows(lines: OcrLine[]): MrzRow[] {
    const fragments = lines
        .filter(({ text }) => text.length <= MAX_FRAGMENT_LENGTH)
        .map((line) => ({ line, likeness: getMrzLikeness(line.text) }))
        .filter(({ likeness }) => likeness > 0)
        .sort((first, second) => second.likeness - first.likeness)
        .slice(0, MAX_FRAGMENT_COUNT)
        .map(({ line }) => createRow([line]))
        .filter(({ text }) => text !== '');
    const seeds = fragments.slice(0, MAX_SEED_COUNT);
    const joinedRows = seeds.flatMap((seed) => [0, 1, -1].map((tiltSign) => joinFragments(seed, fragments, tiltSign)));

    return [...seeds, ...joinedRows].filter(
        (row, index, rows) => rows.findIndex(({ text }) => text === row.text) === index
    );
}

/** Tests whether the engine read characters that no MRZ has, other than spaces and guillemets. */
export function hasForeignCharacters({ lines }: MrzRow): boolean {
    return lines.some(({ text }) => /[^A-Z\d<«\s]/.test(text));
}

/** Returns the rows that share no OCR line with `usedRow`. */
export function excludeRow(rows: MrzRow[], usedRow: MrzRow | undefined): MrzRow[] {
    return rows.filter(({ lines }) => !lines.some((line) => usedRow?.lines.includes(line)));
}
