import { useState } from 'react';
import { View } from 'react-native';

import { CheckIcon, CopyIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Card, Divider } from '../../components/atoms/Card';
import { useServices } from '../../services/useServices';
import { showError } from '../../store/errorStore';
import { CLIPBOARD_TIMEOUT_SECONDS } from '../../store/useCopyText';
import { formatRecoveryKey, getKeyGroups, type RecoveryKey } from '../../sync/keys/recoveryKey';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: RecoveryKey }) {
    const styles = useStyles();
    const { clipboard } = useServices();
    // A snackbar would be hidden when the card is in a sheet.
    const [isCopied, setIsCopied] = useState(false);

    function copyKey() {
        clipboard
            .copyText(formatRecoveryKey(recoveryKey), CLIPBOARD_TIMEOUT_SECONDS * 1000)
            .then(() => setIsCopied(true), showError);
    }

    return (
        <Card>
            <View style={styles.grid}>
                {getKeyGroups(recoveryKey).map((group, index) => (
                    <View
                        key={index}
                        accessible
                        role="group"
                        aria-label={`Group ${index + 1}: ${[...group].join(' ')}`}
                        style={styles.group}
                    >
                        <AppText variant="hint" maxFontSizeMultiplier={1.3}>
                            {index + 1}
                        </AppText>
                        <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.characters}>
                            {group}
                        </AppText>
                    </View>
                ))}
            </View>
            <Divider />
            <ActionButton
                label={isCopied ? `Copied for ${CLIPBOARD_TIMEOUT_SECONDS} seconds` : 'Copy key'}
                variant="text"
                icon={isCopied ? CheckIcon : CopyIcon}
                onPress={copyKey}
            />
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
    group: {
        flexBasis: '40%',
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 10,
        paddingVertical: 10,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceVariant,
    },
    characters: { flex: 1, textAlign: 'center', letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));
