import { openURL } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Tappable } from '../../components/atoms/Tappable';
import { MessageDialog } from '../../components/molecules/MessageDialog';
import { showError } from '../../store/errorStore';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { STORE } from './billingMessages';

const PRIVACY_POLICY = `Validay collects no data. It has no account, no server and no analytics. Your documents stay on this phone unless you share them, back them up or sync them, encrypted, to your own cloud. Payment is handled by ${STORE.name}, which tells the app only about your subscription.`;

export function LegalLinks() {
    const colors = useColors();
    const [isPolicyOpen, setIsPolicyOpen] = useState(false);
    const links = [
        { label: 'Terms of use', onPress: () => openURL(STORE.termsUrl).catch(showError) },
        { label: 'Privacy policy', onPress: () => setIsPolicyOpen(true) },
    ];

    return (
        <View style={styles.row}>
            {links.map(({ label, onPress }) => (
                <Tappable key={label} role="link" onPress={onPress} style={styles.link}>
                    <AppText variant="badge" color={colors.primary}>
                        {label}
                    </AppText>
                </Tappable>
            ))}
            {isPolicyOpen && (
                <MessageDialog title="Privacy policy" message={PRIVACY_POLICY} onDismiss={() => setIsPolicyOpen(false)}>
                    <ActionButton label="OK" onPress={() => setIsPolicyOpen(false)} />
                </MessageDialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginBottom: -12 },
    link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADII.control },
});
