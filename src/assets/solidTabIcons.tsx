import Svg, { Circle, Path, type SvgProps } from 'react-native-svg';

import { useColors } from '../theme/theme';

// Iconoir has no solid variants of the tab icons. Inner details are stroked in the tab bar's background colour.

const SOLID_PROPS: SvgProps = {
    viewBox: '0 0 24 24',
    fill: 'currentColor',
    stroke: 'currentColor',
    strokeWidth: 1.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
};

export function SolidRadarIcon(props: SvgProps) {
    return (
        <Svg {...SOLID_PROPS} {...props}>
            <Circle cx={12} cy={12} r={10} />
            <Path
                d="M17.8 13.4A6 6 0 1 1 13.2 6.1M9.6 11.6 12 14 20.4 5.2"
                fill="none"
                stroke={useColors().background}
            />
        </Svg>
    );
}

export function SolidDocumentsIcon(props: SvgProps) {
    return (
        <Svg {...SOLID_PROPS} {...props}>
            <Path d="M7 2h9.5L21 6.5V19" fill="none" />
            <Path d="M4.5 5h10L18 8.5v12a1.5 1.5 0 0 1-1.5 1.5h-12A1.5 1.5 0 0 1 3 20.5v-14A1.5 1.5 0 0 1 4.5 5Z" />
            <Path d="M7 10h3M7 14h7M7 18h7" stroke={useColors().background} />
        </Svg>
    );
}

export function SolidPeopleIcon(props: SvgProps) {
    return (
        <Svg {...SOLID_PROPS} {...props}>
            <Circle cx={8} cy={7.5} r={3.5} />
            <Circle cx={18} cy={6} r={2.5} />
            <Path d="M1 20a7 6.5 0 0 1 14 0ZM14.6 12.4A5 4.5 0 0 1 23 15.5h-6a8 8 0 0 0-2.4-3.1Z" />
        </Svg>
    );
}

export function SolidSettingsIcon(props: SvgProps) {
    return (
        <Svg {...SOLID_PROPS} {...props}>
            <Circle cx={12} cy={12} r={7.5} />
            <Path d="M12 2.5v19M2.5 12h19M5.3 5.3l13.4 13.4M18.7 5.3 5.3 18.7" strokeWidth={3.6} />
            <Circle cx={12} cy={12} r={3.2} fill={useColors().background} stroke="none" />
        </Svg>
    );
}
