import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Icon, type IconSource } from './Icon';

interface IconBadgeProps {
    icon: IconSource;
    /** `ring` for settings and actions, `tile` for documents, `disc` for the head of a dialog or an empty state. */
    shape: 'ring' | 'tile' | 'disc';
    size?: number;
    tone?: Tone;
}

export function IconBadge({ icon, shape, size = 40, tone = 'accent' }: IconBadgeProps) {
    const colors = useColors();
    const shapeStyle = {
        ring: { borderRadius: RADII.round, borderWidth: 1, borderColor: colors.outline },
        tile: { borderRadius: RADII.control, backgroundColor: colors.surfaceVariant },
        disc: { borderRadius: RADII.round, backgroundColor: colors.tones[tone].fill },
    }[shape];

    return (
        <View style={[shapeStyle, { width: size, height: size, alignItems: 'center', justifyContent: 'center' }]}>
            <Icon
                source={icon}
                size={Math.round(size * (shape === 'tile' ? 0.58 : 0.5))}
                color={colors.tones[tone].text}
            />
        </View>
    );
}
