import { StyleSheet, View } from 'react-native';

import { CopyIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { DividedCard } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import type { FieldEntry } from '../../domain/fieldEntries';
import { useCopyText } from '../../store/useCopyText';

export function FieldList({ entries }: { entries: FieldEntry[] }) {
    const copyText = useCopyText();

    if (entries.length === 0) return null;

    return (
        <DividedCard>
            {entries.map(({ key, label, text }) => (
                <View key={key} style={styles.row}>
                    <View accessible style={styles.text}>
                        <AppText variant="hint">{label}</AppText>
                        <AppText variant="label">{text}</AppText>
                    </View>
                    <IconButton
                        icon={CopyIcon}
                        size={20}
                        label={`Copy ${label}`}
                        onPress={() => copyText(text, label)}
                    />
                </View>
            ))}
        </DividedCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12, paddingRight: 2, paddingVertical: 10 },
    text: { flex: 1 },
});
