import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import type { Draft } from '../../domain/draft';
import { formatList } from '../../domain/labels';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import type { Template } from '../../domain/template';
import type { CombinedScans } from '../../recognition/combineScans';
import { PAGE_LIMIT_MESSAGE } from '../../store/draft/draftPages';
import { usePeople, useReadOnlyPersonIds } from '../../store/people';
import { getTemplate } from '../../templates/lookup';
import type { Tone } from '../../theme/colors';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { usePageProgress } from '../editor/usePageProgress';

/** ISO/IEC 7810 ID-3 and ID-1, and ISO 216. */
const ASPECT_RATIOS = { booklet: 125 / 88, card: 85.6 / 54, sheet: 210 / 297 };
const BRACKET_LENGTH = 32;
const BRACKET_STROKE = 3;
/** The height that the guidance above the frame and the status below it need together. */
const TEXT_CLEARANCE = 128;

interface ScannerOverlayProps {
    draft: Draft;
    scans: CombinedScans;
    pageCount: number;
}

function getDocumentShape(template: Template | null): keyof typeof ASPECT_RATIOS {
    if (!template) return 'booklet';
    if (template.mrzFormat === 'TD1' || template.pageCount === 2) return 'card';
    if (template.hasMrz) return 'booklet';

    return template.docType === 'id_card' || template.docType === 'driving_licence' ? 'card' : 'sheet';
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

function FrameBrackets({ width, height }: { width: number; height: number }) {
    const [left, top, right, bottom] = [
        BRACKET_STROKE,
        BRACKET_STROKE,
        width - BRACKET_STROKE,
        height - BRACKET_STROKE,
    ];
    const length = BRACKET_LENGTH;

    return (
        <Svg width={width} height={height} aria-hidden>
            <Path
                d={`M${left} ${top + length}V${top}h${length}M${right - length} ${top}H${right}v${length}M${right} ${bottom - length}V${bottom}h${-length}M${left + length} ${bottom}H${left}v${-length}`}
                fill="none"
                stroke={useColors().onViewer}
                strokeWidth={BRACKET_STROKE}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}

/** The guidance, the frame in the document's shape, and the state of recognition. */
export function ScannerOverlay({ draft, scans, pageCount }: ScannerOverlayProps) {
    const styles = useStyles();
    const colors = useColors();
    const [size, setSize] = useState({ width: 0, height: 0 });
    const progress = usePageProgress(draft);
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const readOnlyNames = usePeople().flatMap(({ id, name }) => (readOnlyPersonIds.has(id) ? name : []));
    const template = draft.templateId ? getTemplate(draft.templateId) : null;
    const aspectRatio = ASPECT_RATIOS[getDocumentShape(template)];
    const frameWidth = Math.min(size.width - 2 * SCREEN_MARGIN, (size.height - TEXT_CLEARANCE) * aspectRatio);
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
