import { View } from 'react-native';

import { CheckIcon } from '../../assets/icons';
import { RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { Icon } from './Icon';

/** Display only: the row that contains it is the checkbox or radio control. */
export function SelectionMark({ isSelected, role }: { isSelected: boolean; role: 'checkbox' | 'radio' }) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={[styles.mark, role === 'radio' && styles.round, isSelected && styles.selected]}>
            {isSelected && <Icon source={CheckIcon} size={18} color={colors.onPrimary} />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    mark: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        borderWidth: 1.5,
        borderColor: colors.textSecondary,
    },
    round: { borderRadius: RADII.round },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
