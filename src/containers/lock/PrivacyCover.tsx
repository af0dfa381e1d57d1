import { Fragment } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useColors } from '../../theme/theme';

/** `FullWindowOverlay` also covers native modals, and exists only on iOS. */
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Rendered in the background, so that the first frame after a return shows no content. */
export function PrivacyCover() {
    const colors = useColors();

    return (
        <Overlay>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
        </Overlay>
    );
}
