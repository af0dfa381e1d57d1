import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/molecules/MessageDialog';

/** Asks before the screen is left by any means. Turn `isActive` off while saving, so that a save can leave the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

    if (!blockedAction) return null;

    return (
        <ConfirmDialog
            title="Discard your changes?"
            message="What you changed here won’t be saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            onCancel={() => setBlockedAction(null)}
        />
    );
}
