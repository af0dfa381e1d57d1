import { StyleSheet, View } from 'react-native';

import { CameraIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { DOCUMENT_TYPE_ICONS } from '../../components/atoms/DocumentTypeIcon';
import { Flag } from '../../components/atoms/Flag';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { getCountryName } from '../../domain/countries';
import type { IdentityDocument, Person } from '../../domain/records';
import { getTemplate } from '../../templates/lookup';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

interface DocumentCoverProps {
    document: IdentityDocument;
    person: Person;
    /** Omit if the document is read-only. */
    onAddPages?(): void;
}

/** Replaces the carousel for a document without pages. */
export function DocumentCover({ document, person, onAddPages }: DocumentCoverProps) {
    const { onBrand } = useColors();

    return (
        <BrandGradient style={styles.cover}>
            <View style={styles.watermark}>
                <Icon
                    source={DOCUMENT_TYPE_ICONS[getTemplate(document.templateId).docType]}
                    size={148}
                    color={onBrand}
                />
            </View>
            <View style={styles.heading}>
                {document.country && (
                    <View style={styles.row}>
                        <Flag country={document.country} width={24} />
                        <AppText variant="smallLabel" color={onBrand} style={styles.text}>
                            {getCountryName(document.country)}
                        </AppText>
                    </View>
                )}
                <AppText variant="title" color={onBrand} numberOfLines={3} maxFontSizeMultiplier={1.4}>
                    {document.title}
                </AppText>
            </View>
            <View style={styles.footer}>
                <View style={[styles.row, styles.text]}>
                    <Avatar person={person} size={32} ringColor={onBrand} />
                    <AppText variant="label" color={onBrand} numberOfLines={2} style={styles.text}>
                        {person.name}
                    </AppText>
                </View>
                {onAddPages && (
                    <Tappable
                        onPress={() => onAddPages()}
                        style={[styles.row, styles.button, { borderColor: onBrand }]}
                    >
                        <Icon source={CameraIcon} size={18} color={onBrand} />
                        <AppText variant="smallLabel" color={onBrand}>
                            Add pages
                        </AppText>
                    </Tappable>
                )}
            </View>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    cover: {
        minHeight: 168,
        justifyContent: 'space-between',
        gap: 16,
        padding: 16,
        borderRadius: RADII.hero,
        overflow: 'hidden',
    },
    watermark: { position: 'absolute', top: -24, right: -20, opacity: 0.12, transform: [{ rotate: '12deg' }] },
    heading: { gap: 6 },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flexShrink: 1 },
    button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderWidth: 1, borderRadius: RADII.round },
});
