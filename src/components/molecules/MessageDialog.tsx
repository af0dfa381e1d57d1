import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { ActionButton } from '../atoms/ActionButton';
import { AppText } from '../atoms/AppText';

interface MessageDialogProps {
    title: string;
    message: string;
    /** Called for a tap outside and for the Android back button. */
    onDismiss(): void;
    /** The buttons, stacked. */
    children: ReactNode;
}

/** Open while it is mounted. It renders in a portal, so `children` cannot read a screen's React context. */
export function MessageDialog({ title, message, onDismiss, children }: MessageDialogProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
                <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
                    <AppText variant="heading" role="heading" isCentered>
                        {title}
                    </AppText>
                    <AppText color={colors.textSecondary} isCentered>
                        {message}
                    </AppText>
                    <View style={styles.buttons}>{children}</View>
                </ScrollView>
            </Dialog>
        </Portal>
    );
}

interface ConfirmDialogProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isBusy?: boolean;
    onConfirm(): void;
    onCancel(): void;
}

export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isBusy,
    onConfirm,
    onCancel,
}: ConfirmDialogProps) {
    return (
        <MessageDialog title={title} message={message} onDismiss={onCancel}>
            <ActionButton
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
            />
            <ActionButton label={cancelLabel} variant="text" isDisabled={isBusy} onPress={onCancel} />
        </MessageDialog>
    );
}

const useStyles = createThemedStyles((colors) => ({
    dialog: { maxHeight: '85%', borderRadius: RADII.sheet, backgroundColor: colors.raisedSurface },
    scrollView: { flexGrow: 0 },
    content: { gap: 8, paddingHorizontal: 20, paddingBottom: 12 },
    buttons: { gap: 4, marginTop: 12 },
}));
