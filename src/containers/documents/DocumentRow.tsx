import { AppText } from '../../components/atoms/AppText';
import { BAND_TONES } from '../../components/atoms/DaysLeftPill';
import { DocumentTypeIcon } from '../../components/atoms/DocumentTypeIcon';
import { Pill } from '../../components/atoms/Pill';
import { ListRow } from '../../components/molecules/ListRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { getCountryName } from '../../domain/countries';
import { formatMonthYear } from '../../domain/dateFormat';
import { getDaysBetween, getExpiryBand } from '../../domain/expiry';
import { formatDaysLeft } from '../../domain/labels';
import type { IdentityDocument } from '../../domain/records';
import { useToday } from '../../store/todayStore';
import { getTemplate } from '../../templates/lookup';
import type { Tone } from '../../theme/colors';
import { DocumentNumberLine, getUnmaskedSuffix } from './DocumentNumberLine';

/** A status with a `tone` is shown as a pill. */
function getRowStatus({ status, expiryDate }: IdentityDocument, today: CalendarDate): { label: string; tone?: Tone } {
    if (status === 'archived') return { label: 'Archived', tone: 'neutral' };
    if (status === 'renewing') return { label: 'Renewing', tone: 'accent' };
    if (!expiryDate) return { label: 'No expiry' };

    const daysLeft = getDaysBetween(today, expiryDate);
    const band = getExpiryBand(daysLeft);

    if (!band) return { label: formatMonthYear(expiryDate) };

    return { label: band === 'expired' ? 'Expired' : formatDaysLeft(daysLeft), tone: BAND_TONES[band] };
}

/** Has no outline: put it in a card. */
export function DocumentRow({ document, onPress }: { document: IdentityDocument; onPress(): void }) {
    const { title, country, docNumber, templateId } = document;
    const { label, tone } = getRowStatus(document, useToday());
    const numberSuffix = getUnmaskedSuffix(docNumber);
    const spokenNumber = numberSuffix && `ending in ${numberSuffix}`;

    return (
        <ListRow
            aria-label={[title, country && getCountryName(country), spokenNumber, label].filter(Boolean).join(', ')}
            leading={<DocumentTypeIcon docType={getTemplate(templateId).docType} />}
            title={title}
            subtitle={<DocumentNumberLine document={document} />}
            status={tone ? <Pill label={label} tone={tone} /> : <AppText variant="hint">{label}</AppText>}
            onPress={onPress}
        />
    );
}
