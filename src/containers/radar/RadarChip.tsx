import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Card } from '../../components/atoms/Card';
import { DaysLeftPill } from '../../components/atoms/DaysLeftPill';
import { Flag } from '../../components/atoms/Flag';
import { ListRow } from '../../components/molecules/ListRow';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatDaysLeft, formatOwnedTitle } from '../../domain/labels';
import type { ExpiringDocument } from '../../domain/radar';
import { useColors } from '../../theme/theme';

export function RadarChip({
    entry: { document, person, daysLeft },
    onPress,
}: {
    entry: ExpiringDocument;
    onPress(): void;
}) {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    const isRenewing = document.status === 'renewing';

    return (
        <Card style={styles.card}>
            <ListRow
                aria-label={`${formatOwnedTitle(person, document.title)}, ${formatDaysLeft(daysLeft)}${isRenewing ? ', renewing' : ''}`}
                leading={<Avatar person={person} />}
                title={document.title}
                subtitle={
                    <View style={styles.subtitle}>
                        <Flag country={document.country} />
                        <AppText variant="hint" numberOfLines={1} style={styles.name}>
                            {person.name}
                        </AppText>
                    </View>
                }
                status={
                    <View style={[styles.status, hasLargeText && styles.stackedStatus]}>
                        <DaysLeftPill daysLeft={daysLeft} />
                        {isRenewing && (
                            <AppText variant="badge" color={colors.primary} maxFontSizeMultiplier={1.5}>
                                Renewing
                            </AppText>
                        )}
                    </View>
                }
                onPress={onPress}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: 8 },
    subtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1 },
    status: { alignItems: 'center', gap: 2 },
    stackedStatus: { alignItems: 'flex-start' },
});
