import { View } from 'react-native';

import { SearchIcon, XmarkIcon } from '../../assets/icons';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { PlainInput } from '../atoms/PlainInput';

interface SearchFieldProps {
    placeholder: string;
    value: string;
    onChangeText(text: string): void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={styles.box}>
            <Icon source={SearchIcon} size={20} color={colors.textSecondary} />
            <PlainInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                autoCapitalize="none"
                returnKeyType="search"
                value={value}
                onChangeText={onChangeText}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon={XmarkIcon}
                    label="Clear search"
                    size={20}
                    color={colors.textSecondary}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    box: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 12,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceVariant,
    },
    input: { paddingHorizontal: 8 },
}));
