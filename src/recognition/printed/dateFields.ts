import { addCalendarDays, type CalendarDate, getDayNumber } from '../../domain/calendarDate';
import { addYears, getYear, removeCentury } from '../centuries';
import { type Assessment, createField } from '../confidence';
import { findBest } from '../ranking';
import type { ExtractedField } from '../types';
import type { PrintedDate } from './dates';
import { isLegible, type LabelledValue, labelValues } from './labelledValues';
import type { Label } from './labels';
import type { PrintedPage } from './page';

type DateKind = 'birth' | 'issue' | 'expiry';
type DateFields = Partial<Record<`${DateKind}Date`, ExtractedField>>;

const DATE_KINDS = ['birth', 'issue', 'expiry'];
/** Few documents that expire are valid for longer. */
const MAX_USUAL_VALIDITY_YEARS = 15;
const STANDARD_VALIDITY_YEARS = [5, 10];

/** Returns the dates that `date` can mean as a `kind`. Birth and issue dates are not in the future. */
function listReadings({ readings, hasCentury }: PrintedDate, kind: DateKind, referenceDate: CalendarDate) {
    if (kind === 'expiry') return readings;

    return readings
        .map((date) => (date > referenceDate && !hasCentury && kind === 'birth' ? addYears(date, -100) : date))
        .filter((date) => date <= referenceDate);
}

/** Omits each date that directly follows the label of another field, such as the revision date of a licence. */
function listFieldDates({ lines }: PrintedPage): PrintedDate[] {
    return lines.flatMap(({ dates, labels }) =>
        dates.filter(
            ({ start }) => !labels.some(({ kind, end }) => kind === 'other' && end <= start && start - end <= 2)
        )
    );
}

/** A label of the period of validity precedes two dates, of which the second is the expiry date. */
function labelDates(dates: PrintedDate[], labels: Label[]): LabelledValue<PrintedDate>[] {
    const dateLabels = labels.filter(({ kind }) => DATE_KINDS.includes(kind));
    const labelledDates = labelValues(dates, dateLabels);
    const [first, second] = labelledDates.filter(({ kind, isAdjacent }) => kind === 'expiry' && isAdjacent);

    if (!first || first.value.line !== second?.value.line) return labelledDates;

    const periodStart = first.value.start < second.value.start ? first : second;

    return labelledDates.map((item) => (item === periodStart ? { ...item, kind: 'issue' } : item));
}

/** Most documents expire on an anniversary of their issue or the day before. */
function isAnniversary(date: CalendarDate, laterDate: CalendarDate): boolean {
    const yearCount = getYear(laterDate) - getYear(date);

    return [yearCount, yearCount + 1].some(
        (count) => count > 0 && [0, 1].includes(getDayNumber(addYears(date, count)) - getDayNumber(laterDate))
    );
}

function isPrintedAs(date: PrintedDate, field: ExtractedField | undefined): boolean {
    return (
        field !== undefined && date.readings.some((reading) => removeCentury(reading) === removeCentury(field.value))
    );
}

/** Without a label, the birth date is the earliest date, the expiry date the latest, and the issue date between. */
function scoreGuess(date: CalendarDate, kind: DateKind, fields: DateFields, referenceDate: CalendarDate): number {
    const { birthDate, issueDate, expiryDate } = fields;
    const earliestIssueDate = addYears(expiryDate?.value ?? referenceDate, -MAX_USUAL_VALIDITY_YEARS);

    if (kind === 'birth') return date < earliestIssueDate ? -getDayNumber(date) : -Infinity;
    if (date <= (birthDate?.value ?? '') || date <= (issueDate?.value ?? earliestIssueDate)) return -Infinity;
    if (kind === 'expiry') return birthDate || issueDate || date > referenceDate ? getDayNumber(date) : -Infinity;

    return expiryDate && date < expiryDate.value ? Number(isAnniversary(date, expiryDate.value)) : -Infinity;
}

function guessDate(dates: PrintedDate[], kind: DateKind, fields: DateFields, referenceDate: CalendarDate) {
    const candidates = dates
        .filter((date) => !Object.values(fields).some((field) => isPrintedAs(date, field)))
        .filter(({ hasCentury, isDoubtful }) => hasCentury || !isDoubtful)
        .map((date) => ({ date, readings: listReadings(date, kind, referenceDate) }));
    const best = findBest(candidates, ({ readings: [reading] }) =>
        reading ? scoreGuess(reading, kind, fields, referenceDate) : -Infinity
    );

    return best && createDateField(best.date, best.readings, 'unconfirmed');
}

function createDateField({ frame }: PrintedDate, [reading, otherReading]: CalendarDate[], assessment: Assessment) {
    return reading ? createField(reading, frame, otherReading ? 'ambiguousDate' : assessment) : undefined;
}

function readLabelledDate(labelledDates: LabelledValue<PrintedDate>[], kind: DateKind, referenceDate: CalendarDate) {
    const labelledDate = labelledDates.find((item) => item.kind === kind);

    if (!labelledDate) return undefined;

    const { value: date, isAdjacent } = labelledDate;
    const isTrusted = isAdjacent && isLegible(date) && !date.isDoubtful;

    return createDateField(date, listReadings(date, kind, referenceDate), isTrusted ? 'labelled' : 'unconfirmed');
}

/** An issue date is confirmed if a verified expiry date follows it by a standard period of validity. */
function confirmIssueDate(issueDate: ExtractedField | undefined, mrzExpiryDate: ExtractedField | undefined) {
    if (!issueDate || !mrzExpiryDate || mrzExpiryDate.reviewReason) return issueDate;

    const yearCount = getYear(addCalendarDays(mrzExpiryDate.value, 1)) - getYear(issueDate.value);
    const isConfirmed =
        STANDARD_VALIDITY_YEARS.includes(yearCount) && isAnniversary(issueDate.value, mrzExpiryDate.value);

    return isConfirmed ? createField(issueDate.value, issueDate.frame, 'sourcesAgree') : issueDate;
}

/** Returns the three dates of a page. `mrzDates` take precedence, and bound the printed dates. */
export function extractPrintedDates(page: PrintedPage, mrzDates: DateFields, referenceDate: CalendarDate): DateFields {
    const dates = listFieldDates(page);
    const labelledDates = labelDates(dates, page.labels).filter(
        ({ value }) => !isPrintedAs(value, mrzDates.birthDate) && !isPrintedAs(value, mrzDates.expiryDate)
    );
    const fields = {
        birthDate: mrzDates.birthDate ?? readLabelledDate(labelledDates, 'birth', referenceDate),
        issueDate: readLabelledDate(labelledDates, 'issue', referenceDate),
        expiryDate: mrzDates.expiryDate ?? readLabelledDate(labelledDates, 'expiry', referenceDate),
    };

    fields.birthDate ??= guessDate(dates, 'birth', fields, referenceDate);
    fields.expiryDate ??= guessDate(dates, 'expiry', fields, referenceDate);
    fields.issueDate ??= guessDate(dates, 'issue', fields, referenceDate);

    const values = [fields.birthDate, fields.issueDate, fields.expiryDate].flatMap((field) => field?.value ?? []);
    const isChronological = values.every((value, index) => value >= (values[index - 1] ?? ''));
    const checkOrder = (field: ExtractedField | undefined) =>
        field && !isChronological ? createField(field.value, field.frame, 'sourcesDisagree') : field;

    return {
        birthDate: mrzDates.birthDate ?? checkOrder(fields.birthDate),
        issueDate: checkOrder(confirmIssueDate(fields.issueDate, mrzDates.expiryDate)),
        expiryDate: mrzDates.expiryDate ?? checkOrder(fields.expiryDate),
    };
}
