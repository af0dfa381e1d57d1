import type { Frame } from '../image';
import type { ImageSize } from './geometry';
import type { PdfContent, PdfField } from './pdfContent';
import {
    layoutSheets,
    layoutWatermark,
    PDF_COLORS,
    PDF_METRICS,
    type PdfBlock,
    type SheetSize,
    TEXT_WATERMARK_AREA,
    WATERMARK_OPACITY,
} from './pdfLayout';

/** A page as JPEG tiles that contain no pixel under `boxes`. */
export interface TiledPage extends ImageSize {
    tiles: { frame: Frame; jpegBase64: string }[];
    boxes: Frame[];
}

function escapeHtml(text: string): string {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The margin is the sheet's padding, because iOS ignores the margin of `@page`. */
function formatStyleSheet({ width, height }: SheetSize): string {
    const { margin, blockGap, columnGap, lineHeight, captionSize, valueSize, titleSize } = PDF_METRICS;

    return `@page { size: ${width}pt ${height}pt; margin: 0 }
        * { box-sizing: border-box; margin: 0 }
        body { font: ${valueSize}pt/${lineHeight} -apple-system, Roboto, sans-serif; color: ${PDF_COLORS.text};
            overflow-wrap: anywhere; -webkit-text-size-adjust: none }
        section { position: relative; padding: ${margin}pt ${margin}pt 0 }
        section + section { break-before: page }
        section > * + * { margin-top: ${blockGap}pt; break-inside: avoid }
        header { display: flex; justify-content: space-between; padding-bottom: 6pt;
            border-bottom: 1pt solid ${PDF_COLORS.rule} }
        header, dt { font-size: ${captionSize}pt; color: ${PDF_COLORS.caption} }
        h1 { font-size: ${titleSize}pt }
        dl { display: flex }
        dl > div { padding-right: ${columnGap}pt }
        dd { font-weight: 500 }
        figure { margin-left: auto; margin-right: auto }
        svg { display: block; width: 100% }
        aside { position: absolute; top: ${margin}pt; left: ${margin}pt; right: ${margin}pt }`;
}

function formatFrameAttributes({ left, top, width, height }: Frame): string {
    return `x="${left}" y="${top}" width="${width}" height="${height}"`;
}

function formatWatermark(text: string, size: ImageSize): string {
    const { x, y, fontSize, transform } = layoutWatermark(text, size);

    return `<text x="${x}" y="${y}" font-size="${fontSize}" transform="${transform}" text-anchor="middle"
        font-weight="bold" fill="${PDF_COLORS.watermark}" fill-opacity="${WATERMARK_OPACITY}">${escapeHtml(text)}</text>`;
}

/** SVG keeps the tiles aligned: HTML layout would round each one to CSS pixels. */
function formatSvg({ tiles, boxes, ...size }: TiledPage, watermark: string | null): string {
    const elements = [
        ...tiles.map(
            ({ frame, jpegBase64 }) =>
                `<image ${formatFrameAttributes(frame)} preserveAspectRatio="none" href="data:image/jpeg;base64,${jpegBase64}"/>`
        ),
        ...boxes.map((box) => `<rect ${formatFrameAttributes(box)} fill="${PDF_COLORS.box}"/>`),
        watermark ? formatWatermark(watermark, size) : '',
    ];

    return `<svg viewBox="0 0 ${size.width} ${size.height}">${elements.join('')}</svg>`;
}

function formatField({ label, text }: PdfField, columnCount: number): string {
    return `<div style="width: ${100 / columnCount}%"><dt>${escapeHtml(label)}</dt><dd><bdi>${escapeHtml(text)}</bdi></dd></div>`;
}

function formatBlock(block: PdfBlock<TiledPage>, watermark: string | null): string {
    switch (block.type) {
        case 'title':
            return `<h1>${escapeHtml(block.text)}</h1>`;
        case 'fields':
            return `<dl>${block.fields.map((field) => formatField(field, block.columnCount)).join('')}</dl>`;
        case 'page':
            return `<figure style="width: ${100 * block.widthFraction}%">${formatSvg(block.page, watermark)}</figure>`;
    }
}

export function formatPdfHtml(content: PdfContent, pages: TiledPage[], sheetSize: SheetSize): string {
    const { watermark, runningHeader, fileName } = content;
    const sections = layoutSheets(content, pages, sheetSize).map((blocks, index, sheets) => {
        const textWatermark =
            watermark && !blocks.some(({ type }) => type === 'page')
                ? `<aside>${formatSvg({ ...TEXT_WATERMARK_AREA, tiles: [], boxes: [] }, watermark)}</aside>`
                : '';

        return `<section>
            <header><span>${escapeHtml(runningHeader)}</span><span>${index + 1} / ${sheets.length}</span></header>
            ${blocks.map((block) => formatBlock(block, watermark)).join('')}${textWatermark}
        </section>`;
    });

    return `<!DOCTYPE html>
        <html><head><meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${escapeHtml(fileName)}</title><style>${formatStyleSheet(sheetSize)}</style></head>
        <body>${sections.join('')}</body></html>`;
}
