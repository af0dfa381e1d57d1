import { useState } from 'react';

import { KeyIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';

export function RecoveryContainer({ onRetry, onErase }: { onRetry(): void; onErase(): void }) {
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <ScreenLayout
            footer={
                <>
                    <ActionButton label="Try again" onPress={onRetry} />
                    <ActionButton
                        label="Erase and start again"
                        variant="dangerText"
                        onPress={() => setIsConfirming(true)}
                    />
                </>
            }
        >
            <EmptyState
                icon={KeyIcon}
                title="Can’t open your documents"
                message="Nothing has been changed or deleted. Restart your phone and try again."
            />
            {isConfirming && (
                <ConfirmDialog
                    title="Erase everything?"
                    message="Every document on this phone is deleted. This can’t be undone."
                    confirmLabel="Erase"
                    isDestructive
                    onConfirm={onErase}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </ScreenLayout>
    );
}
