import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { MediaImageIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { Tappable } from '../../components/atoms/Tappable';
import type { Draft } from '../../domain/draft';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { retakePage } from '../../store/draft/draftPages';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { PageImage } from '../common/PageImage';

interface ScannerControlsProps {
    draft: Draft;
    /** Includes the photos that are still being imported. */
    pageCount: number;
    isCameraReady: boolean;
    isCapturing: boolean;
    onCapture(): void;
    onOpenLibrary(): void;
    onDone(): void;
}

interface ControlButtonProps {
    label: string;
    isPrimary?: boolean;
    isDisabled: boolean;
    onPress(): void;
}

function ControlButton({ label, isPrimary, isDisabled, onPress }: ControlButtonProps) {
    const styles = useStyles();

    return (
        <Tappable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, isPrimary && styles.primary]}>
            <AppText variant="label" color={useColors().onViewer} maxFontSizeMultiplier={1.2}>
                {label}
            </AppText>
        </Tappable>
    );
}

function PageStrip({ pages }: Pick<Draft, 'pages'>) {
    const styles = useStyles();
    const scrollRef = useRef<ScrollView>(null);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
            onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        >
            {pages.map((page, index) => (
                <PageImage
                    key={page.id}
                    filePath={page.filePath}
                    variant="thumbnail"
                    label={`Page ${index + 1}`}
                    contentFit="cover"
                    style={styles.thumbnail}
                />
            ))}
        </ScrollView>
    );
}

/** The page strip, and the row with the shutter. */
export function ScannerControls({ draft, pageCount, isCameraReady, isCapturing, ...actions }: ScannerControlsProps) {
    const styles = useStyles();
    const colors = useColors();
    const lastPage = draft.pages.at(-1);
    const isFull = pageCount >= MAX_PAGE_COUNT;
    const canCapture = isCameraReady && !isCapturing && !isFull;
    const shutterLabel = pageCount === 0 ? 'Take photo' : 'Add page';

    return (
        <View style={styles.controls}>
            <View style={styles.stripRow}>
                {lastPage ? (
                    <PageStrip pages={draft.pages} />
                ) : (
                    <AppText variant="hint" color={colors.onViewer} maxFontSizeMultiplier={1.2} style={styles.note}>
                        Read on this phone only
                    </AppText>
                )}
                <IconButton
                    icon={MediaImageIcon}
                    label="Photo library"
                    color={colors.onViewer}
                    isDisabled={isFull || isCapturing}
                    onPress={actions.onOpenLibrary}
                />
            </View>
            <View style={styles.shutterRow}>
                <View style={styles.side}>
                    {lastPage && !draft.originalPageIds.includes(lastPage.id) && (
                        <ControlButton
                            label="Retake"
                            isDisabled={isCapturing || pageCount > draft.pages.length}
                            onPress={() => retakePage(lastPage.id)}
                        />
                    )}
                </View>
                <Pressable
                    role="button"
                    disabled={!canCapture}
                    onPress={actions.onCapture}
                    style={({ pressed }) => [styles.shutter, (pressed || !canCapture) && styles.dimmed]}
                >
                    <View style={styles.shutterRing}>
                        <View style={styles.shutterDisc} />
                    </View>
                    <AppText variant="smallLabel" color={colors.onViewer} maxFontSizeMultiplier={1.2}>
                        {shutterLabel}
                    </AppText>
                </Pressable>
                <View style={[styles.side, styles.endSide]}>
                    <ControlButton
                        label={pageCount > 0 || isCapturing ? 'Done' : 'Manual'}
                        isPrimary={pageCount > 0}
                        isDisabled={isCapturing}
                        onPress={actions.onDone}
                    />
                </View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
    stripRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    strip: { gap: 8 },
    note: { flex: 1, paddingLeft: MIN_TOUCH_SIZE + 8, textAlign: 'center', opacity: 0.75 },
    thumbnail: { width: 62, height: MIN_TOUCH_SIZE, borderRadius: RADII.pill },
    shutterRow: { flexDirection: 'row' },
    side: { flex: 1, alignItems: 'flex-start', paddingTop: 12 },
    endSide: { alignItems: 'flex-end' },
    button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16, borderRadius: RADII.control },
    primary: { backgroundColor: colors.brandGradient[1] },
    shutter: { alignItems: 'center', gap: 6 },
    dimmed: { opacity: 0.5 },
    shutterRing: { padding: 3, borderRadius: RADII.round, borderWidth: 3, borderColor: colors.onViewer },
    shutterDisc: { width: 60, height: 60, borderRadius: RADII.round, backgroundColor: colors.onViewer },
}));
