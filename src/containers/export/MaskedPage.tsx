import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';

import type { ImageSize } from '../../domain/export/geometry';
import { layoutWatermark, PDF_COLORS, WATERMARK_OPACITY } from '../../domain/export/pdfLayout';
import type { Frame } from '../../domain/image';
import { useColors } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';
import { PageImage } from '../common/PageImage';
import type { ExportPage } from './useExportDraft';

interface PageOverlayProps {
    size: ImageSize;
    boxes?: Frame[];
    watermark: string | null;
}

/** The boxes and the watermark, as the PDF draws them. Fills its parent. */
export function PageOverlay({ size, boxes = [], watermark }: PageOverlayProps) {
    return (
        <Svg viewBox={`0 0 ${size.width} ${size.height}`} style={StyleSheet.absoluteFill} aria-hidden>
            {boxes.map(({ left, top, width, height }, index) => (
                <Rect key={index} x={left} y={top} width={width} height={height} fill={PDF_COLORS.box} />
            ))}
            {watermark && (
                <Text
                    {...layoutWatermark(watermark, size)}
                    textAnchor="middle"
                    fontFamily={TEXT_STYLES.title.fontFamily}
                    fill={PDF_COLORS.watermark}
                    fillOpacity={WATERMARK_OPACITY}
                >
                    {watermark}
                </Text>
            )}
        </Svg>
    );
}

interface MaskedPageProps {
    page: ExportPage;
    width: number;
    watermark: string | null;
    /** Dims the page while its boxes are not known yet. */
    isScanning: boolean;
}

export function MaskedPage({ page, width, watermark, isScanning }: MaskedPageProps) {
    const colors = useColors();

    return (
        <View style={{ width, height: (width * page.height) / page.width, alignSelf: 'center' }}>
            <PageImage
                filePath={page.filePath}
                variant="image"
                label={`Page ${page.pageNumber}`}
                style={StyleSheet.absoluteFill}
            />
            <PageOverlay size={page} boxes={page.boxes} watermark={watermark} />
            {isScanning && (
                <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}>
                    <ActivityIndicator color={colors.onViewer} aria-label="Looking for the number" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    scrim: { alignItems: 'center', justifyContent: 'center' },
});
