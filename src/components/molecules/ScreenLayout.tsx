import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
    KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Leaves room below the content for the raised tab button and for a field's error text. */
export const BOTTOM_CLEARANCE = 40;

interface ScreenLayoutProps {
    /** Omit for a screen without a header. */
    header?: ScreenHeaderProps;
    children: ReactNode;
    /** Pinned below the body and above the keyboard. */
    footer?: ReactNode;
    /** False when the body is a virtualized list, which then supplies its own margins. */
    isScrollable?: boolean;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrollable body has the screen margin and a gap of 16 between its children. */
export function ScreenLayout({ header, children, footer, isScrollable = true, scrollRef }: ScreenLayoutProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
            {header && <ScreenHeader {...header} />}
            {isScrollable ? (
                <KeyboardAwareScrollView
                    ref={scrollRef}
                    bottomOffset={footerHeight + BOTTOM_CLEARANCE}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.content,
                        !footer && { paddingBottom: insets.bottom + BOTTOM_CLEARANCE },
                    ]}
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={styles.body}>{children}</View>
            )}
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <View
                        style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN },
    footer: {
        gap: 4,
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 12,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.background,
    },
}));
