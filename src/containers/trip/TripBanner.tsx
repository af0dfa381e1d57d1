import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AirplaneIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { Icon } from '../../components/atoms/Icon';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

/** `children` are rendered above the title. */
export function TripBanner({ title, message, children }: { title: string; message: string; children?: ReactNode }) {
    const { onBrand } = useColors();

    return (
        <BrandGradient style={styles.banner}>
            <View style={styles.watermark}>
                <Icon source={AirplaneIcon} size={128} color={onBrand} />
            </View>
            {children}
            <AppText variant="title" role="heading" color={onBrand}>
                {title}
            </AppText>
            <AppText variant="hint" color={onBrand}>
                {message}
            </AppText>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    banner: { gap: 4, padding: 16, borderRadius: RADII.hero, overflow: 'hidden' },
    watermark: { position: 'absolute', top: -12, right: -12, opacity: 0.12, transform: [{ rotate: '45deg' }] },
});
