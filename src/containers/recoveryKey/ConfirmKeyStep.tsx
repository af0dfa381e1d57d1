import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { PasswordCursorIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import { TextField, type TextFieldProps } from '../../components/molecules/TextField';
import { getKeyGroups, normalizeKeyText, type RecoveryKey } from '../../sync/keys/recoveryKey';

const FIRST_GROUP_NUMBER = 3;
const SECOND_GROUP_NUMBER = 8;

interface ConfirmKeyStepProps {
    recoveryKey: RecoveryKey;
    isBusy: boolean;
    onBack(): void;
    onConfirmed(): void;
}

export function ConfirmKeyStep({ recoveryKey, isBusy, onBack, onConfirmed }: ConfirmKeyStepProps) {
    const [typedGroups, setTypedGroups] = useState<Record<number, string>>({});
    const [isSubmitted, setIsSubmitted] = useState(false);
    const secondInputRef = useRef<TextInput>(null);

    function isGroupCorrect(groupNumber: number): boolean {
        return normalizeKeyText(typedGroups[groupNumber] ?? '') === getKeyGroups(recoveryKey)[groupNumber - 1];
    }

    function submitGroups() {
        setIsSubmitted(true);
        if ([FIRST_GROUP_NUMBER, SECOND_GROUP_NUMBER].every(isGroupCorrect)) onConfirmed();
    }

    function getFieldProps(groupNumber: number): TextFieldProps {
        return {
            label: `Group ${groupNumber}`,
            placeholder: '4 letters or digits',
            value: typedGroups[groupNumber] ?? '',
            error: isSubmitted && !isGroupCorrect(groupNumber) ? `This isn’t group ${groupNumber} of your key.` : null,
            autoCapitalize: 'characters',
            onChangeText: (text) => setTypedGroups({ ...typedGroups, [groupNumber]: text }),
        };
    }

    return (
        <ScreenLayout
            header={{ title: 'Recovery key', onBack }}
            footer={<ActionButton label="Confirm key" isBusy={isBusy} onPress={submitGroups} />}
        >
            <StepIntro
                icon={PasswordCursorIcon}
                title="Check your copy"
                message="Type two groups from the key that you just saved."
            />
            <TextField
                {...getFieldProps(FIRST_GROUP_NUMBER)}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => secondInputRef.current?.focus()}
            />
            <TextField
                {...getFieldProps(SECOND_GROUP_NUMBER)}
                ref={secondInputRef}
                returnKeyType="done"
                onSubmitEditing={submitGroups}
            />
            <ActionButton label="Show the key again" variant="text" onPress={onBack} />
        </ScreenLayout>
    );
}
