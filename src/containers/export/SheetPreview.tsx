import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import {
    layoutSheets,
    PDF_COLORS,
    PDF_METRICS,
    type PdfBlock,
    TEXT_WATERMARK_AREA,
} from '../../domain/export/pdfLayout';
import { getDeviceSheetSize } from '../../store/pdfExport';
import type { TextVariant } from '../../theme/typography';
import { MaskedPage, PageOverlay } from './MaskedPage';
import type { ExportPage, ExportDraft } from './useExportDraft';

const { margin, blockGap, columnGap, lineHeight, captionSize, valueSize, titleSize } = PDF_METRICS;

const FONT_SIZES = { title: titleSize, label: valueSize, hint: captionSize } satisfies Partial<
    Record<TextVariant, number>
>;

export function layoutDraftSheets({ content, includedPages }: ExportDraft): PdfBlock<ExportPage>[][] {
    return layoutSheets(content, includedPages, getDeviceSheetSize());
}

function SheetText({ variant, children }: { variant: keyof typeof FONT_SIZES; children: string }) {
    const fontSize = FONT_SIZES[variant];

    return (
        <AppText
            variant={variant}
            color={variant === 'hint' ? PDF_COLORS.caption : PDF_COLORS.text}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * lineHeight }}
        >
            {children}
        </AppText>
    );
}

function SheetBlock({ block, draft }: { block: PdfBlock<ExportPage>; draft: ExportDraft }) {
    switch (block.type) {
        case 'title':
            return <SheetText variant="title">{block.text}</SheetText>;
        case 'fields':
            return (
                <View style={styles.fields}>
                    {block.fields.map(({ key, label, text }) => (
                        <View key={key} style={{ width: `${100 / block.columnCount}%`, paddingRight: columnGap }}>
                            <SheetText variant="hint">{label}</SheetText>
                            <SheetText variant="label">{text}</SheetText>
                        </View>
                    ))}
                </View>
            );
        case 'page':
            return (
                <MaskedPage
                    page={block.page}
                    width={block.widthFraction * (getDeviceSheetSize().width - 2 * margin)}
                    watermark={draft.content.watermark}
                    isScanning={draft.options.isMasked && block.page.recognitionStatus === 'pending'}
                />
            );
    }
}

/** One sheet of the PDF, laid out in points and then scaled to `width`. */
export function SheetPreview({ draft, sheetIndex, width }: { draft: ExportDraft; sheetIndex: number; width: number }) {
    const sheetSize = getDeviceSheetSize();
    const sheets = layoutDraftSheets(draft);
    const blocks = sheets[sheetIndex] ?? [];
    const scale = width / sheetSize.width;

    return (
        <View style={[styles.paper, { width, height: sheetSize.height * scale }]}>
            <View style={[styles.sheet, sheetSize, { transform: [{ scale }] }]}>
                <View style={styles.header}>
                    <SheetText variant="hint">{draft.content.runningHeader}</SheetText>
                    <SheetText variant="hint">{`${sheetIndex + 1} / ${sheets.length}`}</SheetText>
                </View>
                {blocks.map((block, index) => (
                    <SheetBlock key={block.type === 'page' ? block.page.id : index} block={block} draft={draft} />
                ))}
                {!blocks.some(({ type }) => type === 'page') && (
                    <View style={styles.textWatermark}>
                        <PageOverlay size={TEXT_WATERMARK_AREA} watermark={draft.content.watermark} />
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    paper: {
        overflow: 'hidden',
        alignSelf: 'center',
        backgroundColor: PDF_COLORS.paper,
        boxShadow: '0 1px 6px rgba(11, 13, 23, 0.18)',
    },
    sheet: { position: 'absolute', gap: blockGap, padding: margin, transformOrigin: 'top left' },
    header: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingBottom: 6,
        borderBottomWidth: 1,
        borderBottomColor: PDF_COLORS.rule,
    },
    fields: { flexDirection: 'row' },
    textWatermark: {
        position: 'absolute',
        top: margin + blockGap,
        left: margin,
        right: margin,
        aspectRatio: TEXT_WATERMARK_AREA.width / TEXT_WATERMARK_AREA.height,
    },
});
