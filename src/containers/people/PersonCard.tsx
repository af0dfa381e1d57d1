import { StyleSheet, View } from 'react-native';

import { LockIcon, NavArrowRightIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { DividedCard } from '../../components/atoms/Card';
import { DaysLeftPill } from '../../components/atoms/DaysLeftPill';
import { Icon } from '../../components/atoms/Icon';
import { Pill } from '../../components/atoms/Pill';
import { Tappable } from '../../components/atoms/Tappable';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatMonthYear } from '../../domain/dateFormat';
import { getExpiryBand } from '../../domain/expiry';
import type { ExpiringDocument } from '../../domain/radar';
import type { Person } from '../../domain/records';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { formatPersonSummary } from './personLabels';

interface PersonCardProps {
    person: Person;
    documentCount: number;
    nextExpiry: ExpiringDocument | undefined;
    isReadOnly: boolean;
    onOpen(): void;
    onOpenDocument(documentId: string): void;
}

export function PersonCard({ person, documentCount, nextExpiry, isReadOnly, onOpen, onOpenDocument }: PersonCardProps) {
    const colors = useColors();
    const hasLargeText = useHasLargeText();

    return (
        <DividedCard>
            <Tappable onPress={onOpen} style={styles.row}>
                <Avatar person={person} size={48} />
                <View style={styles.text}>
                    <AppText variant="heading" numberOfLines={2}>
                        {person.name}
                    </AppText>
                    <AppText variant="hint">{formatPersonSummary(person, documentCount)}</AppText>
                    {isReadOnly && (
                        <View style={styles.readOnly}>
                            <Icon source={LockIcon} size={16} color={colors.tones.warning.text} />
                            <AppText variant="hint" color={colors.tones.warning.text} style={styles.text}>
                                Read-only: over the free limit of {FREE_PERSON_LIMIT}
                            </AppText>
                        </View>
                    )}
                </View>
                <Icon source={NavArrowRightIcon} size={20} color={colors.textSecondary} />
            </Tappable>
            {nextExpiry && (
                <Tappable
                    onPress={() => onOpenDocument(nextExpiry.document.id)}
                    style={[styles.row, styles.nextExpiry, hasLargeText && styles.stacked]}
                >
                    <AppText variant="hint" numberOfLines={2} style={!hasLargeText && styles.text}>
                        Next: {nextExpiry.document.title}
                    </AppText>
                    {getExpiryBand(nextExpiry.daysLeft) ? (
                        <DaysLeftPill daysLeft={nextExpiry.daysLeft} />
                    ) : (
                        <Pill label={formatMonthYear(nextExpiry.expiryDate)} tone="neutral" />
                    )}
                </Tappable>
            )}
        </DividedCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
    nextExpiry: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
    stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 4 },
    text: { flex: 1 },
    readOnly: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
});
