import { StyleSheet } from 'react-native';

import { KeyIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { BottomSheet } from '../../components/molecules/BottomSheet';
import { SettingRow } from '../../components/molecules/SettingRow';
import { useCurrentKeyId, useRevealKey } from '../../store/recoveryKey';
import { RecoveryKeyCard } from './RecoveryKeyCard';

/** Shows the current key after authentication. It renders nothing until a key exists. */
export function RecoveryKeyRow() {
    const revealKey = useRevealKey();

    if (!useCurrentKeyId()) return null;

    return (
        <>
            <SettingRow
                icon={KeyIcon}
                title="Show recovery key"
                subtitle="You need it on a new phone"
                isDisabled={revealKey.isPending}
                onPress={() => revealKey.mutate()}
            />
            {revealKey.data && (
                <BottomSheet title="Your recovery key" onClose={revealKey.reset}>
                    <AppText variant="hint" style={styles.message}>
                        Anyone with this key and your backup or cloud account can read your documents.
                    </AppText>
                    <RecoveryKeyCard recoveryKey={revealKey.data} />
                </BottomSheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    message: { marginBottom: 12 },
});
