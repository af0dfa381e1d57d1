import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { IconSource } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Tappable } from '../../components/atoms/Tappable';
import { RADII } from '../../theme/metrics';

/** Above this font scale the actions use two columns, so that no label breaks inside a word. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export interface RoundAction {
    label: string;
    icon: IconSource;
    isDisabled?: boolean;
    onPress(): void;
}

export function RoundActions({ actions }: { actions: RoundAction[] }) {
    const width = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '50%' : '25%';

    return (
        <View style={styles.row}>
            {actions.map(({ label, icon, isDisabled, onPress }, index) => (
                <Tappable
                    key={index}
                    disabled={isDisabled}
                    onPress={() => onPress()}
                    style={[styles.action, { width }]}
                >
                    <IconBadge icon={icon} shape="ring" size={48} />
                    <AppText variant="smallLabel" isCentered style={styles.label}>
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginHorizontal: -10,
        marginVertical: -4,
    },
    action: { alignItems: 'center', gap: 6, padding: 4, borderRadius: RADII.control },
    label: { fontSize: 12, lineHeight: 16 },
});
