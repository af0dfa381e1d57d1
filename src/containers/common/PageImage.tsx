import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { WarningTriangleIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import type { PageVariant } from '../../storage/pageStore';
import { usePageUri } from '../../store/pages';
import { useColors } from '../../theme/theme';

interface PageImageProps {
    filePath: string;
    variant: PageVariant;
    label: string;
    contentFit?: 'contain' | 'cover';
    /** Keeps the full resolution. Otherwise the bitmap is downscaled to the size of the view. */
    isZoomable?: boolean;
    /** Must give the view a size. */
    style: StyleProp<ViewStyle>;
}

/** Decrypts a page into memory. `cachePolicy` keeps expo-image from writing the plaintext to its disk cache. */
export function PageImage({ filePath, variant, label, contentFit = 'contain', isZoomable, style }: PageImageProps) {
    const colors = useColors();
    const { data: uri, isError } = usePageUri(filePath, variant);

    return (
        <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
            {uri && (
                <Image
                    source={{ uri }}
                    accessibilityLabel=""
                    allowDownscaling={!isZoomable}
                    cachePolicy="none"
                    contentFit={contentFit}
                    draggable={false}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {isError && <Icon source={WarningTriangleIcon} color={colors.textSecondary} />}
            {isError && variant === 'image' && (
                <AppText variant="hint" isCentered>
                    This page can’t be opened. Edit the document to replace it.
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', gap: 8, overflow: 'hidden' },
});
