import { ActivityIndicator } from 'react-native';

import { RefreshIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { MessageDialog } from '../../components/molecules/MessageDialog';
import { SettingRow } from '../../components/molecules/SettingRow';
import { useRestorePurchases } from '../../store/entitlement';
import { showSuccess } from '../../store/snackbarStore';
import { useColors } from '../../theme/theme';
import { getBillingErrorMessage, NOTHING_TO_RESTORE_MESSAGE } from './billingMessages';

export function RestorePurchasesRow() {
    const colors = useColors();
    const restore = useRestorePurchases();
    const message = restore.isError
        ? getBillingErrorMessage(restore.error)
        : restore.data?.isPro === false && NOTHING_TO_RESTORE_MESSAGE;

    function startRestore() {
        restore.mutate(undefined, {
            onSuccess({ isPro }) {
                if (isPro) showSuccess('Validay Pro restored');
            },
        });
    }

    return (
        <>
            <SettingRow
                icon={RefreshIcon}
                title="Restore purchases"
                isDisabled={restore.isPending}
                trailing={restore.isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined}
                onPress={startRestore}
            />
            {message && (
                <MessageDialog {...message} onDismiss={restore.reset}>
                    <ActionButton label="OK" onPress={restore.reset} />
                </MessageDialog>
            )}
        </>
    );
}
