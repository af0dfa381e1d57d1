import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { setLockEnabled } from '../../operations/setLockEnabled';
import { useServices } from '../../services/useServices';
import { NOT_ENROLLED_MESSAGE } from '../../store/authenticationMessages';
import { showError } from '../../store/errorStore';
import { useAuthenticationMethod } from '../../store/lock';
import { showSuccess } from '../../store/snackbarStore';
import { confirmOwner } from '../../store/useAuthorize';
import { useOperation } from '../../store/useOperation';
import { describeLockMethod } from './lockMethods';

/** The caller renders `dialog`, which explains a missing device passcode. */
export function useLockSwitch() {
    const services = useServices();
    const method = useAuthenticationMethod();
    const saveLockEnabled = useOperation(setLockEnabled, 'Couldn’t change the app lock');
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    // Turning the lock on authenticates too, which proves that the owner can unlock.
    async function switchLock(isEnabled: boolean) {
        if (method === 'none') return setIsDialogOpen(true);
        if (!(await confirmOwner(services, isEnabled ? 'Turn on the app lock' : 'Turn off the app lock'))) return;

        saveLockEnabled.mutate(isEnabled, {
            onSuccess: () => showSuccess(isEnabled ? 'App lock is on' : 'App lock is off'),
        });
    }

    function openSystemSettings() {
        setIsDialogOpen(false);
        openSettings().catch(showError);
    }

    const dialog = isDialogOpen && (
        <ConfirmDialog
            title="This phone has no passcode"
            message={NOT_ENROLLED_MESSAGE}
            confirmLabel="Open settings"
            cancelLabel="Not now"
            onConfirm={openSystemSettings}
            onCancel={() => setIsDialogOpen(false)}
        />
    );

    return { ...describeLockMethod(method), switchLock, dialog };
}
