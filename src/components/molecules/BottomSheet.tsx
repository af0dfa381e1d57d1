import { type ComponentRef, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XmarkIcon } from '../../assets/icons';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { CoveredContext } from '../coveredContext';

const HANDLE_HEIGHT = 25;
const MAX_WINDOW_FRACTION = 0.85;

interface BottomSheetProps {
    title: string;
    /** Called after the closing animation. The parent then unmounts the sheet. */
    onClose(): void;
    /** Starts the closing animation. */
    isClosing?: boolean;
    children: ReactNode;
}

/** Opens when it mounts, and is as tall as its content. */
export function BottomSheet({ title, onClose, isClosing, children }: BottomSheetProps) {
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isCovered = use(CoveredContext);
    const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
    const duration = useReducedMotion() ? 0 : 180;
    const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
    const [contentHeight, setContentHeight] = useState(0);
    const hasClosedRef = useRef(false);

    // A second tap restarts the closing animation, and the library then reports both the interrupted and the new one.
    function handleClose() {
        if (hasClosedRef.current) return;

        hasClosedRef.current = true;
        onClose();
    }

    useEffect(() => Keyboard.dismiss(), []);

    // `open` animates to the current `height`, so it runs again after the content is measured.
    useEffect(() => {
        if (isClosing) sheetRef.current?.close();
        else sheetRef.current?.open();
    }, [contentHeight, isClosing]);

    return (
        <RawBottomSheet
            ref={sheetRef}
            height={contentHeight + HANDLE_HEIGHT}
            openDuration={duration}
            closeDuration={duration}
            draggable
            closeOnPressBack
            onClose={handleClose}
            customModalProps={{ statusBarTranslucent: true, navigationBarTranslucent: true, 'aria-label': title }}
            customStyles={{ wrapper: styles.scrim, container: styles.sheet, draggableIcon: styles.handle }}
        >
            <View
                aria-hidden={isCovered}
                style={[styles.content, { maxHeight }, isCovered && styles.covered]}
                onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
            >
                <View style={styles.header}>
                    <AppText variant="heading" role="heading" style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton
                        icon={XmarkIcon}
                        label="Close"
                        color={colors.textSecondary}
                        onPress={() => sheetRef.current?.close()}
                    />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + 16 }}
                >
                    {children}
                </ScrollView>
            </View>
        </RawBottomSheet>
    );
}

const useStyles = createThemedStyles((colors) => ({
    scrim: { backgroundColor: colors.scrim },
    sheet: {
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.raisedSurface,
    },
    handle: { backgroundColor: colors.outline },
    content: { position: 'absolute', top: HANDLE_HEIGHT, left: 0, right: 0 },
    covered: { opacity: 0, pointerEvents: 'none' },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SCREEN_MARGIN,
        paddingRight: 4,
        paddingBottom: 4,
    },
    title: { flex: 1 },
}));
