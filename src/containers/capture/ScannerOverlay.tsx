import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import { useHasLargeText } from '../../components/useHasLargeText';
import type { Draft } from '../../domain/draft';
import { formatList } from '../../domain/labels';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { getFrameAspectRatio } from '../../domain/scannerFrame';
import type { Template } from '../../domain/template';
import type { CombinedScans } from '../../recognition/combineScans';
import { PAGE_LIMIT_MESSAGE } from '../../store/draft/draftPages';
import { usePeople, useReadOnlyPersonIds } from '../../store/people';
import type { Tone } from '../../theme/colors';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { usePageProgress } from '../editor/usePageProgress';

const BRACKET_LENGTH = 32;
const BRACKET_STROKE = 3;
/** The height that the guidance above the frame and the status below it need together. */
const TEXT_CLEARANCE = 128;
const LARGE_TEXT_CLEARANCE = 184;

interface ScannerOverlayProps {
    draft: Draft;
    template: Template | null;
    scans: CombinedScans;
    pageCount: number;
}

function getGuidance(template: Template | null, pageCount: number): string {
    if (pageCount >= MAX_PAGE_COUNT) return PAGE_LIMIT_MESSAGE;
    if (pageCount === 1 && template?.pageCount === 2) return 'Now turn it over for the back';
    if (pageCount > 0) return 'Add another page, or tap Done';
    if (template?.pageCount === 2) return 'Fit the front inside the frame';

    return `Fit the ${template?.docType === 'passport' ? 'photo page' : 'document'} inside the frame`;
}

function getLastPageStatus({ pages, scans }: Draft, { fields }: CombinedScans): { label: string; tone: Tone } | null {
    const lines = scans.find(({ pageId }) => pageId === pages.at(-1)?.id)?.lines;
    const scannedFields = Object.values(fields);

    if (!lines) return null;
    if (scannedFields.length === 0) return { label: 'No details found yet', tone: 'warning' };
    if (lines.length === 0) return { label: `Page ${pages.length} added`, tone: 'success' };

    return scannedFields.some((field) => field?.reviewReason)
        ? { label: 'Some details need a look', tone: 'warning' }
        : { label: `Page ${pages.length} read on this phone`, tone: 'success' };
}

/** The dark outline keeps the brackets visible over a white page. */
function FrameBrackets({ width, height }: { width: number; height: number }) {
    const colors = useColors();
    const inset = BRACKET_STROKE;
    const path = [
        `M${inset} ${inset + BRACKET_LENGTH}V${inset}h${BRACKET_LENGTH}`,
        `M${width - inset} ${inset + BRACKET_LENGTH}V${inset}h${-BRACKET_LENGTH}`,
        `M${inset} ${height - inset - BRACKET_LENGTH}V${height - inset}h${BRACKET_LENGTH}`,
        `M${width - inset} ${height - inset - BRACKET_LENGTH}V${height - inset}h${-BRACKET_LENGTH}`,
    ].join('');

    return (
        <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
            <Path d={path} stroke={colors.scrim} strokeWidth={2 * BRACKET_STROKE} />
            <Path d={path} stroke={colors.onViewer} strokeWidth={BRACKET_STROKE} />
        </Svg>
    );
}

/** The guidance, the frame in the document's shape, and the state of recognition. */
export function ScannerOverlay({ draft, template, scans, pageCount }: ScannerOverlayProps) {
    const styles = useStyles();
    const colors = useColors();
    const [size, setSize] = useState({ width: 0, height: 0 });
    const progress = usePageProgress(draft);
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const readOnlyNames = usePeople().flatMap(({ id, name }) => (readOnlyPersonIds.has(id) ? name : []));
    const aspectRatio = getFrameAspectRatio(template);
    const textClearance = useHasLargeText() ? LARGE_TEXT_CLEARANCE : TEXT_CLEARANCE;
    const frameWidth = Math.min(size.width - 2 * SCREEN_MARGIN, (size.height - textClearance) * aspectRatio);
    const status = progress ? { label: progress.label, tone: 'neutral' as const } : getLastPageStatus(draft, scans);

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
            <View style={[styles.margin, styles.topMargin]}>
                <AppText color={colors.onViewer} isCentered maxFontSizeMultiplier={1.3} style={styles.guidance}>
                    {getGuidance(template, pageCount)}
                </AppText>
            </View>
            {frameWidth > 0 && <FrameBrackets width={frameWidth} height={frameWidth / aspectRatio} />}
            <View aria-live="polite" style={styles.margin}>
                {status && <Pill {...status} />}
                {!status && !draft.personId && readOnlyNames.length > 0 && (
                    <AppText
                        variant="hint"
                        color={colors.onViewer}
                        isCentered
                        numberOfLines={2}
                        style={styles.guidance}
                    >
                        Read-only on the free plan: {formatList(readOnlyNames)}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    overlay: { alignItems: 'center' },
    margin: { flex: 1, alignItems: 'center', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
    topMargin: { justifyContent: 'flex-end' },
    guidance: {
        overflow: 'hidden',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: RADII.control,
        backgroundColor: colors.scrim,
    },
}));
