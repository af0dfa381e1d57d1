import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

export interface IconButtonProps {
    icon: IconSource;
    label: string;
    onPress(): void;
    color?: string;
    size?: number;
    isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size, isDisabled }: IconButtonProps) {
    return (
        <Tappable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            <Icon source={icon} color={color} size={size} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
    },
});
