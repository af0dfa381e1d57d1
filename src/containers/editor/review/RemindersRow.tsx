import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BellIcon, NavArrowDownIcon, NavArrowUpIcon } from '../../../assets/icons';
import { Icon } from '../../../components/atoms/Icon';
import { ReminderOffsetsEditor } from '../../../components/molecules/ReminderOffsetsEditor';
import { SettingRow } from '../../../components/molecules/SettingRow';
import { formatReminderOffsets } from '../../../domain/labels';
import { editDraft } from '../../../store/draft/draftStore';
import { useColors } from '../../../theme/theme';

export function RemindersRow({ offsets }: { offsets: number[] }) {
    const colors = useColors();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <View style={styles.group}>
            <SettingRow
                icon={BellIcon}
                title="Reminders"
                subtitle={formatReminderOffsets(offsets)}
                trailing={
                    <Icon
                        source={isExpanded ? NavArrowUpIcon : NavArrowDownIcon}
                        size={20}
                        color={colors.textSecondary}
                    />
                }
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <ReminderOffsetsEditor
                    offsets={offsets}
                    onChange={(reminderOffsets) => editDraft((draft) => ({ ...draft, reminderOffsets }))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
});
