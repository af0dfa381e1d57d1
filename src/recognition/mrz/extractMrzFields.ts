import type { CalendarDate } from '../../domain/calendarDate';
import { getCountryName } from '../../domain/countries';
import type { Template } from '../../domain/template';
import { createField } from '../confidence';
import { getNumberPattern } from '../printed/number';
import type { PrintedPage } from '../printed/page';
import type { Extraction } from '../types';
import { extractMrzBirthDate, extractMrzExpiryDate } from './dateFields';
import { extractMrzName } from './name';
import { repairNumber } from './number';
import { findMainNumber, SECONDARY_NUMBERS } from './secondaryNumbers';
import { getStateCountry } from './states';
import type { MrzZone } from './zone';

export interface MrzContext {
    page: PrintedPage;
    /** The template that the zone indicates. */
    template: Template;
    /** True if the user chose `template`. */
    isTemplateChosen: boolean;
    referenceDate: CalendarDate;
}

/** The nationality has no check digit, so it is filled only from a clean zone or if it equals the issuing state. */
function extractNationality({ nationality, issuingState, isClean, dataRow }: MrzZone) {
    const country = getStateCountry(nationality ?? '');

    return country && (isClean || nationality === issuingState)
        ? createField(getCountryName(country), dataRow.frame, 'cleanMrz')
        : undefined;
}

export function extractMrzFields(zone: MrzZone, context: MrzContext) {
    const { page, template, isTemplateChosen, referenceDate } = context;
    const dates = [zone.birthDate, zone.expiryDate].filter((date) => date !== undefined);
    const isClean = zone.isClean && !dates.some(({ isRepaired }) => isRepaired);
    const secondaryNumber = SECONDARY_NUMBERS[template.id];
    const number =
        zone.number &&
        repairNumber(zone.number, {
            pattern: secondaryNumber ? null : getNumberPattern(template),
            printedNumbers: page.numbers.map(({ text }) => text),
            isClean,
        });
    const composite = zone.checkComposite(number?.field ?? '');
    const dateContext = { zone, composite, printedDates: page.dates, referenceDate };
    const expiryDate = extractMrzExpiryDate(dateContext);
    const docNumber =
        zone.number && number?.value ? createField(number.value, zone.number.frame, number.assessment) : undefined;
    const fields: Extraction['fields'] = {
        docNumber,
        holderName: zone.name && extractMrzName(zone.name, page, isClean),
        birthDate: extractMrzBirthDate(dateContext, expiryDate?.value),
        expiryDate,
    };

    if (secondaryNumber && docNumber) {
        const isVerified = isClean && composite === 'passed';

        if (secondaryNumber.fieldKey) fields[secondaryNumber.fieldKey] = docNumber;
        if (isTemplateChosen) fields.docNumber = findMainNumber(secondaryNumber, docNumber, { zone, page, isVerified });
    }

    const hasFailedCheck =
        composite === 'failed' || number?.assessment === 'checkDigitFailed' || dates.some(({ isValid }) => !isValid);

    if (!hasFailedCheck) fields.nationality = extractNationality(zone);

    return { fields, hasFailedCheck };
}
