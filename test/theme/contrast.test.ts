import { PERSON_COLORS } from '../../src/domain/people';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
    const [red, green, blue] = [1, 3, 5]
        .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)];

    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(colors) {
    const surfaces = [colors.background, colors.raisedSurface, colors.surfaceVariant, colors.infoBackground];

    return [
        ...surfaces.flatMap((surface) =>
            [colors.text, colors.textSecondary, colors.primary, colors.danger].map((text) => [text, surface])
        ),
        ...Object.values(colors.tones).flatMap(({ text, fill }) => [
            [text, fill],
            [text, colors.background],
            [colors.text, fill],
        ]),
        ...[...colors.brandGradient, ...PERSON_COLORS.map(({ value }) => value)].map((fill) => [colors.onBrand, fill]),
        [colors.onPrimary, colors.primary],
        [colors.onDanger, colors.danger],
        [colors.onViewer, colors.viewerBackground],
    ];
}

it.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('gives every text and fill pair of the %s theme a contrast of 4.5', (_, colors) => {
    expect(listColorPairs(colors).filter(([text, fill]) => getContrast(text, fill) < 4.5)).toEqual([]);
});
