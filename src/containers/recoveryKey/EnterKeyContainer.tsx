import { type ReactNode, useState } from 'react';

import { InfoCircleIcon, KeyIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import { TextField } from '../../components/molecules/TextField';
import { getUserMessage } from '../../domain/errors';
import { assertKeyId, parseRecoveryKey, type RecoveryKey } from '../../sync/keys/recoveryKey';
import { useBackInterceptor } from '../common/useBackInterceptor';

interface EnterKeyContainerProps {
    /** Says what the key unlocks. */
    message: string;
    expectedKeyId: string;
    isBusy?: boolean;
    onBack(): void;
    /** Called only with the key that `expectedKeyId` identifies. The key is not stored. */
    onEntered(key: RecoveryKey): void;
    /** Further help, below the form. */
    children?: ReactNode;
}

/** A whole screen. */
export function EnterKeyContainer({
    message,
    expectedKeyId,
    isBusy,
    onBack,
    onEntered,
    children,
}: EnterKeyContainerProps) {
    const [text, setText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    useBackInterceptor(onBack);

    function submitKey() {
        try {
            const key = parseRecoveryKey(text);

            assertKeyId(key, expectedKeyId);
            onEntered(key);
        } catch (error) {
            setErrorMessage(getUserMessage(error));
        }
    }

    return (
        <ScreenLayout
            header={{ title: 'Recovery key', onBack }}
            footer={<ActionButton label="Continue" isBusy={isBusy} onPress={submitKey} />}
        >
            <StepIntro icon={KeyIcon} title="Enter your recovery key" message={message} />
            <TextField
                label="Recovery key"
                placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
                hint="Capitals, spaces and hyphens don’t matter."
                error={errorMessage}
                value={text}
                multiline
                style={{ minHeight: 72, textAlignVertical: 'top', letterSpacing: 1 }}
                autoCapitalize="characters"
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                onChangeText={(newText) => {
                    setText(newText);
                    setErrorMessage(null);
                }}
                onSubmitEditing={submitKey}
            />
            <Notice
                icon={InfoCircleIcon}
                message="Still have your other phone? The key is in its Settings, under Sync or Backup."
            />
            {children}
        </ScreenLayout>
    );
}
