import type { ExpiryBand } from './expiry';
import { isUnnamedSelf } from './people';
import type { Person, Relation } from './records';
import type { DocumentType } from './template';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
    passport: 'Passport',
    id_card: 'ID card',
    travel_permit: 'Travel permit',
    driving_licence: 'Driving licence',
    visa: 'Visa',
    other: 'Other',
};

export const BAND_LABELS: Record<ExpiryBand, string> = {
    expired: 'Expired',
    thisWeek: 'This week',
    thisMonth: 'This month',
    monthsOut: 'Months out',
};

export const RELATION_LABELS: Record<Relation, string> = {
    self: 'Me',
    partner: 'Partner',
    parent: 'Parent',
    child: 'Child',
    other: 'Other',
};

/** Titles that start with a common noun and lose their capital inside a sentence, unlike "Schengen visa" or "ESTA". */
const COMMON_NOUN_TITLE =
    /^(Passport|Driv(ing|er|er's)|Identity|National|Residen(ce|t)|Visa|Visitor|Work|Study|Travel|Health|Permanent|Temporary|Learner|Voter|Entry)(?=$| [^A-Z])/;

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** `a, b and c` */
export function formatList(items: string[]): string {
    return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** `20 days`, `Today` or `3 days ago` */
export function formatDaysLeft(daysLeft: number): string {
    if (daysLeft === 0) return 'Today';

    return daysLeft > 0 ? formatCount(daysLeft, 'day') : `${formatCount(-daysLeft, 'day')} ago`;
}

/** `Mia’s passport`, or `Your passport` while the owner is still named "Me". */
export function formatOwnedTitle(person: Pick<Person, 'isSelf' | 'name'>, title: string): string {
    const possessive = isUnnamedSelf(person) ? 'Your' : `${person.name}’s`;

    return `${possessive} ${title.replace(COMMON_NOUN_TITLE, (word) => word.toLowerCase())}`;
}

/** `180, 90 and 7 days before` */
export function formatReminderOffsets(offsets: number[]): string {
    const advanceOffsets = offsets.filter((offset) => offset > 0);

    if (advanceOffsets.length === 0) return offsets.length === 0 ? 'No reminders' : 'On the expiry day';

    const advanceText = `${formatList(advanceOffsets.map(String))} ${advanceOffsets[0] === 1 ? 'day' : 'days'} before`;

    return offsets.includes(0) ? `${advanceText}, and on the day` : advanceText;
}
