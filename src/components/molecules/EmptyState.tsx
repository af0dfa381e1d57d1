import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import type { IconSource } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';

interface EmptyStateProps {
    /** Give `illustration` or `icon`. */
    illustration?: ReactNode;
    icon?: IconSource;
    tone?: Tone;
    title: string;
    message: string;
    /** The buttons for the next step. */
    children?: ReactNode;
}

/** Centred in the free space of its parent. Also serves error and denied states. */
export function EmptyState({ illustration, icon, tone, title, message, children }: EmptyStateProps) {
    const colors = useColors();

    return (
        <View style={styles.container}>
            <View style={styles.picture}>
                {icon ? <IconBadge icon={icon} shape="disc" size={88} tone={tone} /> : illustration}
            </View>
            <AppText variant="title" role="heading" isCentered>
                {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered style={styles.message}>
                {message}
            </AppText>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 8 },
    picture: { alignItems: 'center', marginBottom: 12 },
    message: { paddingHorizontal: 16 },
    actions: { gap: 4, marginTop: 16 },
});
