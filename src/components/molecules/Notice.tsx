import { StyleSheet, View } from 'react-native';

import { XmarkIcon } from '../../assets/icons';
import type { Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon, type IconSource } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Tappable } from '../atoms/Tappable';

interface NoticeProps {
    icon: IconSource;
    title?: string;
    message: string;
    /** Omit for a plain info box. */
    tone?: Tone;
    actions?: { label: string; onPress(): void }[];
    onDismiss?(): void;
}

/** A tinted info box or banner. */
export function Notice({ icon, title, message, tone, actions = [], onDismiss }: NoticeProps) {
    const colors = useColors();
    const { text: accentColor, fill } = tone
        ? colors.tones[tone]
        : { text: colors.primary, fill: colors.infoBackground };

    return (
        <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.box, { backgroundColor: fill }]}>
            <Icon source={icon} size={20} color={accentColor} />
            <View style={styles.body}>
                {title && (
                    <AppText variant="smallLabel" style={styles.title}>
                        {title}
                    </AppText>
                )}
                <AppText variant="hint" color={colors.text}>
                    {message}
                </AppText>
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map(({ label, onPress }) => (
                            <Tappable key={label} onPress={() => onPress()} style={styles.action}>
                                <AppText variant="badge" color={accentColor}>
                                    {label}
                                </AppText>
                            </Tappable>
                        ))}
                    </View>
                )}
            </View>
            {onDismiss && (
                <View style={styles.dismiss}>
                    <IconButton
                        icon={XmarkIcon}
                        label="Dismiss"
                        size={18}
                        color={colors.textSecondary}
                        onPress={onDismiss}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14, borderRadius: RADII.control },
    body: { flex: 1 },
    title: { marginTop: 1, marginBottom: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, marginLeft: -8, marginBottom: -12, marginTop: -2 },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderRadius: RADII.control,
    },
    dismiss: { margin: -12 },
});
