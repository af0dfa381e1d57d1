import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { Tappable } from '../../components/atoms/Tappable';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatDate, formatWeekdayDate } from '../../domain/dateFormat';
import { formatDaysLeft, formatOwnedTitle } from '../../domain/labels';
import type { ExpiringDocument } from '../../domain/radar';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

export function AttentionCard({ entry, onPress }: { entry: ExpiringDocument; onPress(): void }) {
    const { onBrand } = useColors();
    const { document, person, expiryDate, daysLeft } = entry;
    const title = formatOwnedTitle(person, document.title);
    const daysText = formatDaysLeft(daysLeft);
    const [figure, ...unitWords] = daysText.split(' ');
    const hasLargeText = useHasLargeText();
    const description = (
        <View>
            <AppText variant="heading" color={onBrand}>
                {title}
            </AppText>
            <AppText variant="hint" color={onBrand}>
                {daysLeft < 0 ? `Expired ${formatDate(expiryDate)}` : `Expires ${formatWeekdayDate(expiryDate)}`}
            </AppText>
        </View>
    );

    return (
        <Tappable aria-label={`Next needing attention: ${title}, ${daysText}`} onPress={onPress} style={styles.card}>
            <BrandGradient style={styles.gradient}>
                <AppText variant="hint" color={onBrand}>
                    Next needing attention
                </AppText>
                <View style={styles.row}>
                    <Avatar person={person} size={48} ringColor={onBrand} />
                    <View style={styles.text}>{!hasLargeText && description}</View>
                    <View style={styles.figure}>
                        <AppText
                            variant={daysLeft === 0 ? 'heading' : 'figure'}
                            color={onBrand}
                            maxFontSizeMultiplier={1.2}
                        >
                            {figure}
                        </AppText>
                        {unitWords.length > 0 && (
                            <AppText variant="hint" color={onBrand} maxFontSizeMultiplier={1.2} style={styles.unit}>
                                {unitWords.join(' ')}
                            </AppText>
                        )}
                    </View>
                </View>
                {hasLargeText && description}
            </BrandGradient>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADII.hero },
    gradient: { gap: 6, padding: 16, paddingTop: 14 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1 },
    figure: { alignItems: 'center' },
    unit: { marginTop: -4 },
});
