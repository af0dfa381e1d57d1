import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavArrowLeftIcon, XmarkIcon } from '../../assets/icons';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { IconButton, type IconButtonProps } from '../atoms/IconButton';

export interface ScreenHeaderProps {
    title: string;
    /** Shows a back arrow on the left. */
    onBack?(): void;
    /** Shows a close button: on the left, or on the right if there is a back arrow. */
    onClose?(): void;
    action?: IconButtonProps;
}

export function ScreenHeader({ title, onBack, onClose, action }: ScreenHeaderProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const backButton = onBack && <IconButton icon={NavArrowLeftIcon} label="Back" onPress={onBack} />;
    const closeButton = onClose && <IconButton icon={XmarkIcon} label="Close" onPress={onClose} />;

    return (
        <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
            <View style={styles.slot}>{backButton ?? closeButton}</View>
            <AppText
                variant="label"
                role="heading"
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.title}
            >
                {title}
            </AppText>
            <View style={styles.slot}>{action ? <IconButton {...action} /> : backButton && closeButton}</View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 4,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    slot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    title: { flex: 1 },
}));
