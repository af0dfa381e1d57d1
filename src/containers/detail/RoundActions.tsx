import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { IconSource } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Tappable } from '../../components/atoms/Tappable';
import { useHasLargeText } from '../../components/useHasLargeText';
import { RADII } from '../../theme/metrics';

export interface RoundAction {
    label: string;
    icon: IconSource;
    isDisabled?: boolean;
    onPress(): void;
}

export function RoundActions({ actions }: { actions: RoundAction[] }) {
    const width = useHasLargeText() ? '50%' : '25%';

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
