import { useState } from 'react';
import { Keyboard } from 'react-native';

import { InfoCircleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { MessageDialog } from '../../components/molecules/MessageDialog';
import { Notice } from '../../components/molecules/Notice';
import { ReminderOffsetsEditor } from '../../components/molecules/ReminderOffsetsEditor';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useReminderOffsetsInput } from '../../components/molecules/useReminderOffsetsInput';
import { formatCount } from '../../domain/labels';
import { LONG_LEAD_OFFSET } from '../../domain/reminderOffsets';
import { defaultOffsetsSetting } from '../../storage/settings/reminderSettings';
import { useDocuments } from '../../store/documents';
import { useSaveDefaultOffsets } from '../../store/reminders';
import { useSetting } from '../../store/settings';
import { showSuccess } from '../../store/snackbarStore';
import { DiscardGuard } from '../common/DiscardGuard';

export function DefaultRemindersContainer({ onBack }: { onBack(): void }) {
    const storedOffsets = useSetting(defaultOffsetsSetting);
    const documentCount = useDocuments().filter((document) => document.status !== 'archived').length;
    const saveMutation = useSaveDefaultOffsets();
    const [offsets, setOffsets] = useState(storedOffsets);
    const [isAskingScope, setIsAskingScope] = useState(false);
    const offsetsInput = useReminderOffsetsInput(offsets, setOffsets);
    const isChanged = offsetsInput.hasText || offsets.join() !== storedOffsets.join();

    function saveOffsets(newOffsets: number[], shouldUpdateDocuments: boolean) {
        setIsAskingScope(false);
        saveMutation.mutate(
            { offsets: newOffsets, shouldUpdateDocuments },
            {
                onSuccess() {
                    showSuccess('Default reminders saved');
                    onBack();
                },
            }
        );
    }

    function submitForm() {
        const newOffsets = offsetsInput.commitText();

        if (!newOffsets) return;

        Keyboard.dismiss();
        if (documentCount > 0) setIsAskingScope(true);
        else saveOffsets(newOffsets, false);
    }

    return (
        <ScreenLayout
            header={{ title: 'Default reminders', onBack }}
            footer={
                <ActionButton
                    label="Save"
                    isDisabled={!isChanged}
                    isBusy={saveMutation.isPending}
                    onPress={submitForm}
                />
            }
        >
            <AppText variant="title" role="heading">
                How long before expiry?
            </AppText>
            <ReminderOffsetsEditor input={offsetsInput} />
            <Notice
                icon={InfoCircleIcon}
                message={`Reminders arrive at 9 in the morning. Passports and visas get an extra one ${LONG_LEAD_OFFSET} days before, because they take longer to renew.`}
            />
            <DiscardGuard isActive={isChanged && !saveMutation.isPending} />
            {isAskingScope && (
                <MessageDialog
                    title="Update saved documents too?"
                    message={`This would replace the reminders of ${formatCount(documentCount, 'saved document')}, including any you set yourself.`}
                    onDismiss={() => setIsAskingScope(false)}
                >
                    <ActionButton label="Update all documents" onPress={() => saveOffsets(offsets, true)} />
                    <ActionButton
                        label="New documents only"
                        variant="text"
                        onPress={() => saveOffsets(offsets, false)}
                    />
                </MessageDialog>
            )}
        </ScreenLayout>
    );
}
