import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavArrowDownIcon } from '../../assets/icons';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Tappable } from '../atoms/Tappable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
    value: string | undefined;
    placeholder?: string;
    leading?: ReactNode;
    /** Opens the sheet or the screen that holds the options. */
    onPress(): void;
}

export function SelectField({ value, placeholder = 'Choose', leading, onPress, ...frameProps }: SelectFieldProps) {
    const colors = useColors();

    return (
        <FieldFrame {...frameProps}>
            <Tappable
                aria-label={`${frameProps.label}: ${value || placeholder}`}
                onPress={() => onPress()}
                style={styles.control}
            >
                {leading}
                <AppText color={value ? colors.text : colors.textSecondary} style={styles.value}>
                    {value || placeholder}
                </AppText>
                <Icon source={NavArrowDownIcon} size={20} color={colors.textSecondary} />
            </Tappable>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    control: {
        flex: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: RADII.control,
    },
    value: { flex: 1 },
});
