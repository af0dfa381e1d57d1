import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/theme';

export function DocumentsIllustration() {
    const colors = useColors();
    const [coverColor, badgeColor] = colors.brandGradient;

    return (
        <Svg width={208} height={184} viewBox="0 0 208 184" aria-hidden>
            <Circle cx={100} cy={92} r={90} fill={colors.surfaceVariant} />
            <Circle
                cx={100}
                cy={92}
                r={68}
                fill="none"
                stroke={colors.outline}
                strokeDasharray="2 6"
                strokeLinecap="round"
            />
            <G transform="rotate(-10 72 90)">
                <Rect x={28} y={30} width={88} height={120} rx={10} fill={coverColor} />
                <Rect x={34} y={30} width={82} height={120} rx={9} fill={badgeColor} />
                <G fill="none" stroke={colors.onBrand} strokeWidth={2.4} strokeLinecap="round" opacity={0.85}>
                    <Circle cx={75} cy={76} r={22} />
                    <Ellipse cx={75} cy={76} rx={9} ry={22} />
                    <Path d="M53 76h44" />
                    <Path d="M57 120h36M63 131h24" strokeWidth={4} />
                </G>
            </G>
            <G transform="rotate(8 146 120)">
                <Rect
                    x={94}
                    y={86}
                    width={104}
                    height={68}
                    rx={9}
                    fill={colors.raisedSurface}
                    stroke={colors.outline}
                    strokeWidth={2}
                />
                <Circle cx={119} cy={111} r={12} fill={colors.tones.accent.fill} />
                <Circle cx={119} cy={108} r={4} fill={colors.primary} />
                <Path d="M111 119.5c2-7 14-7 16 0a12 12 0 0 1-16 0Z" fill={colors.primary} />
                <Path
                    d="M141 105h43M141 117h28M108 139h76"
                    stroke={colors.outline}
                    strokeWidth={5}
                    strokeLinecap="round"
                />
            </G>
            <Circle cx={166} cy={44} r={20} fill={colors.primary} stroke={colors.background} strokeWidth={3} />
            <Path
                d="m157.5 44.5 6 6 11-12.5"
                fill="none"
                stroke={colors.onPrimary}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
