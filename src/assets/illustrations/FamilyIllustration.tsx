import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/theme';

const VIEW_WIDTH = 280;
const VIEW_HEIGHT = 168;

/** Identity cards, from back to front. `x` and `y` locate the centre. */
const CARDS = [
    { x: 42, y: 112, rotation: -22, color: '#3B6E1E' },
    { x: 238, y: 112, rotation: 22, color: '#B4500A' },
    { x: 86, y: 98, rotation: -11, color: '#0B7285' },
    { x: 194, y: 98, rotation: 11, color: '#B02E6B' },
];

function IdentityCard({ x, y, rotation, color }: (typeof CARDS)[number]) {
    const colors = useColors();

    return (
        <G transform={`translate(${x} ${y}) rotate(${rotation})`}>
            <Rect
                x={-27}
                y={-38}
                width={54}
                height={76}
                rx={8}
                fill={colors.raisedSurface}
                stroke={colors.outline}
                strokeWidth={2}
            />
            <Circle cy={-12} r={15} fill={color} />
            <Circle cy={-16} r={5} fill={colors.onBrand} />
            <Path d="M-9-3c2-8 16-8 18 0a14 14 0 0 1-18 0Z" fill={colors.onBrand} />
            <Path d="M-14 15h28M-9 25h18" stroke={colors.outline} strokeWidth={4} strokeLinecap="round" />
        </G>
    );
}

export function FamilyIllustration({ height }: { height: number }) {
    const colors = useColors();
    const [frameColor, screenColor] = colors.brandGradient;

    return (
        <Svg
            width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
            height={height}
            viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
            aria-hidden
        >
            <Circle cx={140} cy={84} r={84} fill={colors.surfaceVariant} />
            {CARDS.map((card) => (
                <IdentityCard key={card.color} {...card} />
            ))}
            <Rect x={103} y={22} width={74} height={130} rx={14} fill={frameColor} />
            <Rect x={107} y={26} width={66} height={122} rx={11} fill={screenColor} />
            <G fill="none" stroke={colors.onBrand} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
                <Path d="M133 34h14" stroke={frameColor} strokeWidth={4} />
                <Path d="m140 54 19 7v16c0 12-8 20-19 25-11-5-19-13-19-25V61Z" />
                <Path d="m132 77 6 6 11-12" />
                <Path d="M122 118h36M129 130h22" strokeWidth={4} opacity={0.6} />
            </G>
            <Path
                d="M214 16c1 9 4 12 13 13-9 1-12 4-13 13-1-9-4-12-13-13 9-1 12-4 13-13ZM58 30c.6 5.5 2.5 7.4 8 8-5.5.6-7.4 2.5-8 8-.6-5.5-2.5-7.4-8-8 5.5-.6 7.4-2.5 8-8Z"
                fill={colors.primary}
            />
        </Svg>
    );
}
