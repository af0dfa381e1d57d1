import { StyleSheet, View } from 'react-native';

import { RefreshDoubleIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { BAND_TONES } from '../../components/atoms/DaysLeftPill';
import { Pill } from '../../components/atoms/Pill';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { formatDate } from '../../domain/dateFormat';
import { getDaysBetween, getExpiryBand } from '../../domain/expiry';
import { BAND_LABELS, formatDaysLeft } from '../../domain/labels';
import type { DocumentStatus, IdentityDocument } from '../../domain/records';
import { useToday } from '../../store/todayStore';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { ReminderLine } from './ReminderLine';
import { StatusLine } from './StatusLine';

function formatHeadline(daysLeft: number | null): string {
    if (daysLeft === null) return 'Does not expire';
    if (daysLeft === 0) return 'Expires today';

    return daysLeft > 0 ? `${formatDaysLeft(daysLeft)} left` : `Expired ${formatDaysLeft(daysLeft)}`;
}

function getStatusPill(status: DocumentStatus, daysLeft: number | null): { label: string; tone: Tone } {
    if (status === 'archived') return { label: 'Archived', tone: 'neutral' };
    if (status === 'renewing') return { label: 'Renewing', tone: 'accent' };

    const band = daysLeft === null ? null : getExpiryBand(daysLeft);

    return band ? { label: BAND_LABELS[band], tone: BAND_TONES[band] } : { label: 'Valid', tone: 'success' };
}

export function StatusCard({ document, isReadOnly }: { document: IdentityDocument; isReadOnly: boolean }) {
    const colors = useColors();
    const today = useToday();
    const { status, issueDate, expiryDate, renewalStartedAt } = document;
    const daysLeft = expiryDate ? getDaysBetween(today, expiryDate) : null;
    const pill = getStatusPill(status, daysLeft);
    const isArchived = status === 'archived';

    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.text}>
                    <AppText variant="heading">{isArchived ? 'No longer in use' : formatHeadline(daysLeft)}</AppText>
                    {expiryDate && (
                        <AppText variant="hint">
                            {`${expiryDate < today ? 'Was valid until' : 'Expires'} ${formatDate(expiryDate)}`}
                        </AppText>
                    )}
                </View>
                <Pill {...pill} />
            </View>
            {!isArchived && issueDate && expiryDate && (
                <ProgressBar
                    label="Validity used"
                    fraction={getDaysBetween(issueDate, today) / getDaysBetween(issueDate, expiryDate)}
                    color={colors.tones[pill.tone].text}
                />
            )}
            {status === 'renewing' && renewalStartedAt && (
                <StatusLine icon={RefreshDoubleIcon} text={`Renewing since ${formatDate(renewalStartedAt)}`} />
            )}
            {!isArchived && expiryDate && expiryDate >= today && (
                <ReminderLine document={document} isReadOnly={isReadOnly} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12, padding: 14 },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
    text: { flexShrink: 1 },
});
