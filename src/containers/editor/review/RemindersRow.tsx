import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BellIcon, NavArrowDownIcon, NavArrowUpIcon } from '../../../assets/icons';
import { Icon } from '../../../components/atoms/Icon';
import { ReminderOffsetsEditor } from '../../../components/molecules/ReminderOffsetsEditor';
import { SettingRow } from '../../../components/molecules/SettingRow';
import { formatReminderOffsets } from '../../../domain/labels';
import { useColors } from '../../../theme/theme';

export function RemindersRow(props: ComponentProps<typeof ReminderOffsetsEditor>) {
    const colors = useColors();
    const [isExpanded, setIsExpanded] = useState(false);

    // The editor stays open while its text is invalid, so that the error is visible.
    function toggleEditor() {
        if (props.input.commitText()) setIsExpanded(!isExpanded);
    }

    return (
        <View style={styles.group}>
            <SettingRow
                icon={BellIcon}
                title="Reminders"
                subtitle={formatReminderOffsets(props.input.offsets)}
                trailing={
                    <Icon
                        source={isExpanded ? NavArrowUpIcon : NavArrowDownIcon}
                        size={20}
                        color={colors.textSecondary}
                    />
                }
                onPress={toggleEditor}
            />
            {isExpanded && <ReminderOffsetsEditor {...props} />}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
});
