import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { ActionButton } from '../components/atoms/ActionButton';
import { MessageDialog } from '../components/molecules/MessageDialog';
import { dismissError, useErrorStore } from '../store/errorStore';
import { dismissSnackbar, useSnackbarStore } from '../store/snackbarStore';
import { RADII } from '../theme/metrics';

/** Hosts every dialog and the snackbar. It is inside the lock gate, so none of them shows while the app is locked. */
export function OverlayHost({ children }: PropsWithChildren) {
    const error = useErrorStore((state) => state.error);
    const message = useSnackbarStore((state) => state.message);

    return (
        <Portal.Host>
            {children}
            {message && (
                <Snackbar
                    key={message}
                    visible
                    duration={3000}
                    onDismiss={dismissSnackbar}
                    wrapperStyle={styles.snackbarPosition}
                    style={styles.snackbar}
                >
                    {message}
                </Snackbar>
            )}
            {error && (
                <MessageDialog title={error.title} message={error.message} onDismiss={dismissError}>
                    <ActionButton label="OK" onPress={dismissError} />
                </MessageDialog>
            )}
        </Portal.Host>
    );
}

const styles = StyleSheet.create({
    // Clears the tab bar and pinned footers, and lets taps through to the screen.
    snackbarPosition: { bottom: 76, paddingHorizontal: 8, pointerEvents: 'none' },
    snackbar: { borderRadius: RADII.control },
});
