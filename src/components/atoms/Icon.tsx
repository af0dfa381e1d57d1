import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';

import { useColors } from '../../theme/theme';

export type IconSource = ComponentType<SvgProps>;

/** Decorative: the control that contains it supplies the label. */
export function Icon({ source: Source, size = 24, color }: { source: IconSource; size?: number; color?: string }) {
    const colors = useColors();

    return <Source width={size} height={size} color={color ?? colors.primary} style={{ flexShrink: 0 }} aria-hidden />;
}
