import type { Template } from '../../domain/template';
import { createSpan, normalizePrintedText, type PrintedLine, type Span } from './span';

export type LabelKind = 'number' | 'birth' | 'issue' | 'expiry' | 'surname' | 'givenNames' | 'fullName' | 'other';

export interface Label extends Span {
    kind: LabelKind;
    followsValue?: boolean;
}

/** Labels that any document may print, separated by `|`. A template adds its own for the number and two dates. */
const COMMON_LABELS: Record<LabelKind, string> = {
    number: 'passport no|passport number|document no|document number|doc no|licence no|license no|licence number|license number|card no|card number|permit no|visa no|id no|id number|DL|DLN|LIC|LIC no|DL no',
    birth: 'date of birth|birth date|DOB|born|date de naissance|DDN|ne le|nee le|Geburtsdatum|Geburtstag|nacimiento|data de nascimento|data nascimento|data di nascita|geboortedatum|data urodzenia|出生日期|出生|生年月日|日生|생년월일|जन्म तिथि|تاريخ الميلاد',
    issue: 'date of issue|issue date|issued|issued on|issuing date|ISS|valid from|date de delivrance|Ausstellungsdatum|fecha de expedicion|签发日期',
    expiry: 'date of expiry|expiry|expiration|expires|EXP|valid until|valid to|valid till|valid thru|valable jusqu|gultig bis|fecha de caducidad|有效期至',
    surname:
        'surname|last name|family name|primary identifier|LN|nom|Nachname|Familienname|apellidos|apelido|sobrenome|cognome|achternaam|nazwisko',
    givenNames:
        'given names|given name|first name|first names|forenames|secondary identifier|FN|prenoms|prenom|Vornamen|Vorname|nombres|voornamen|imiona',
    fullName: 'name|full name|nome|nombre|naam|姓名|氏名|성명',
    other: 'place of birth|place of issue|nationality|authority|signature|address|sex|class|restrictions|donor|height|eyes|REV|DD|personal no|control number|father name|fathers name|mother name|middle name|post name|type',
};
/** The field numbers that the EU and the AAMVA licence designs share, and the `ID` of some US states. */
const NUMBERED_KINDS: Record<string, LabelKind> = {
    1: 'surname',
    2: 'givenNames',
    3: 'birth',
    '4A': 'issue',
    '4B': 'expiry',
    ID: 'number',
};
/** At the start of a line, the delimiter of a field number may be lost. */
const LEADING_NUMBER = /^[^A-Z\d]{0,2}([1235])(?:[.,)]?\s*(?=[A-Z]|$)|[.,)]?\s+(?=\d)|\.(?=\d\d\D\d\d\D\d\d|\d{5}))/;
/** In a merged row, a field number follows the value of the previous field. */
const INNER_NUMBER = /(?<=[A-Z] |\d{4} )(2(?=\.? ?[A-Z]{2})|[35](?=\. ))\.?/;
const LETTERED_NUMBER = /(?<![A-Z\d])(4 ?[A-D])(?:[.,)]|NO\b|(?=\s|$|ISS|EXP|LIC|DL|NUM|\d\d\D\d\d\D))|^(ID)(?![A-Z])/;
const NUMBERED_LABEL = new RegExp(`${LEADING_NUMBER.source}|${INNER_NUMBER.source}|${LETTERED_NUMBER.source}`, 'g');
const AAMVA_COUNTRIES = ['US', 'CA'];
/** A shorter label matches only as a whole word. A longer one also matches where the engine dropped the spaces. */
const MIN_FUSED_LENGTH = 6;
/** Abbreviations on US licences, with what may follow them when the engine drops the space. */
const FUSED_ABBREVIATIONS: Record<string, string> = { DL: '(?![A-Z]{2})', LN: '', FN: '' };
/** Japanese documents print "born" and "valid until" after the date. */
const TRAILING_LABELS = ['日生', 'まで有効'];
const SEPARATORS = /[\s!-/:-@[-`{-~°’]+/g;

interface LabelMatcher {
    pattern: RegExp;
    kindsByText: Map<string, LabelKind>;
}

const matchersByTemplate = new Map<Template | null, LabelMatcher>();

function createLabelPattern(words: string[]): string {
    const pattern = words.join("[\\s.'’°#/()-]{0,3}");
    const isShortLatinLabel = words.join('').length < MIN_FUSED_LENGTH && /^[A-Z]/.test(pattern);

    if (pattern in FUSED_ABBREVIATIONS) return `(?<![A-Z])${pattern}${FUSED_ABBREVIATIONS[pattern]}`;

    return isShortLatinLabel ? `(?<![A-Z](?<!4[A-D]))${pattern}(?![A-Z])` : pattern;
}

function createMatcher(template: Template | null): LabelMatcher {
    const labelsByKind = [
        ...Object.entries(COMMON_LABELS).map(([kind, labels]) => [kind, labels.split('|')] as const),
        // `expiry` is last, so a label for the whole period of validity counts as one for its end.
        ...(['number', 'issue', 'expiry'] as const).map((kind) => [kind, template?.printedLabels[kind] ?? []] as const),
    ];
    const labels = labelsByKind
        .flatMap(([kind, texts]) =>
            texts.map((text) => ({
                kind: kind as LabelKind,
                words: normalizePrintedText(text).split(SEPARATORS).filter(Boolean),
            }))
        )
        .filter(({ words }) => /^\D./.test(words.join('')))
        .sort((first, second) => second.words.join('').length - first.words.join('').length);

    return {
        pattern: new RegExp(labels.map(({ words }) => createLabelPattern(words)).join('|'), 'g'),
        kindsByText: new Map(labels.map(({ words, kind }) => [words.join(''), kind])),
    };
}

function findNumberedLabels(line: PrintedLine, template: Template): Label[] {
    const numberKey = AAMVA_COUNTRIES.includes(template.country ?? '') ? '4D' : '5';

    return [...line.text.matchAll(NUMBERED_LABEL)].map((match) => {
        const key = match.slice(1).join('').replace(' ', '');
        const kind = key === numberKey ? 'number' : (NUMBERED_KINDS[key] ?? 'other');

        return { ...createSpan(line, match.index, match.index + match[0].length), kind };
    });
}

/** Returns the labels in `line`, from left to right. */
export function findLabels(line: PrintedLine, template: Template | null): Label[] {
    const matcher = matchersByTemplate.get(template) ?? createMatcher(template);
    const labels = [...line.text.matchAll(matcher.pattern)].map(({ 0: text, index }) => ({
        ...createSpan(line, index, index + text.length),
        kind: matcher.kindsByText.get(text.replace(SEPARATORS, '')) ?? 'other',
        followsValue: TRAILING_LABELS.includes(text),
    }));

    matchersByTemplate.set(template, matcher);

    if (template?.docType !== 'driving_licence') return labels;

    return [...findNumberedLabels(line, template), ...labels].sort((first, second) => first.start - second.start);
}
