import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/theme';

const PHONE_OFFSETS = [14, 186];

export function SyncIllustration() {
    const colors = useColors();
    const [, cloudColor] = colors.brandGradient;

    return (
        <Svg width={248} height={140} viewBox="0 0 248 140" aria-hidden>
            <Circle cx={124} cy={70} r={70} fill={colors.surfaceVariant} />
            <Path
                d="M66 106c22 2 36-6 42-20M182 106c-22 2-36-6-42-20"
                fill="none"
                stroke={colors.primary}
                strokeWidth={2.5}
                strokeDasharray="1 7"
                strokeLinecap="round"
            />
            <Path d="M97 82a21 21 0 0 1-2-42 29 29 0 0 1 56-3 22.5 22.5 0 0 1 0 45Z" fill={cloudColor} />
            <Path d="M116 50v-5a8 8 0 0 1 16 0v5" fill="none" stroke={colors.onBrand} strokeWidth={3.5} />
            <Rect x={110} y={49} width={28} height={22} rx={5} fill={colors.onBrand} />
            <Circle cx={124} cy={60} r={3.5} fill={cloudColor} />
            {PHONE_OFFSETS.map((offset) => (
                <G key={offset} transform={`translate(${offset} 50)`}>
                    <Rect
                        width={48}
                        height={84}
                        rx={9}
                        fill={colors.raisedSurface}
                        stroke={colors.outline}
                        strokeWidth={2}
                    />
                    <Rect x={12} y={14} width={24} height={32} rx={4} fill={cloudColor} />
                    <Circle cx={24} cy={27} r={6} fill="none" stroke={colors.onBrand} strokeWidth={1.5} />
                    <Path d="M12 58h24M12 68h15" stroke={colors.outline} strokeWidth={4} strokeLinecap="round" />
                </G>
            ))}
        </Svg>
    );
}
