import Svg, { Circle, Path, type SvgProps } from 'react-native-svg';

const STROKE_PROPS: SvgProps = {
    viewBox: '0 0 24 24',
    fill: 'none',
    stroke: 'currentColor',
    strokeWidth: 1.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
};

/** The Validay mark: radar rings whose hand ends a check mark. */
export function RadarIcon(props: SvgProps) {
    return (
        <Svg {...STROKE_PROPS} {...props}>
            <Path d="M21.6 9.2A10 10 0 1 1 16.6 3.1" />
            <Path d="M17.8 13.4A6 6 0 1 1 13.2 6.1" fill="none" />
            <Path d="M9.6 11.6 12 14 20.4 5.2" fill="none" />
        </Svg>
    );
}

export function ScanIcon(props: SvgProps) {
    return (
        <Svg {...STROKE_PROPS} {...props}>
            <Path d="M8 3H6a3 3 0 0 0-3 3v2M16 3h2a3 3 0 0 1 3 3v2M8 21H6a3 3 0 0 1-3-3v-2M16 21h2a3 3 0 0 0 3-3v-2" />
            <Path d="M12 8v8M8 12h8" />
        </Svg>
    );
}

export function PassportIcon(props: SvgProps) {
    return (
        <Svg {...STROKE_PROPS} {...props}>
            <Path d="M6.5 2h11a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2h-11a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2ZM9.5 18h5" />
            <Circle cx={12} cy={10} r={4} />
            <Path d="M8 10h8M12 6c1.9 2.2 1.9 5.8 0 8-1.9-2.2-1.9-5.8 0-8Z" strokeWidth={1.1} />
        </Svg>
    );
}

export function IdCardIcon(props: SvgProps) {
    return (
        <Svg {...STROKE_PROPS} {...props}>
            <Path d="M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM14.5 10h4M14.5 14h3" />
            <Circle cx={8.5} cy={10.2} r={1.8} />
            <Path d="M5.5 15.5c.6-2 5.4-2 6 0" />
        </Svg>
    );
}
