import { getInitialReminderOffsets } from '../domain/reminderOffsets';
import { listDocuments } from '../storage/repositories/documentRepository';
import { writeSetting } from '../storage/repositories/settingRepository';
import { defaultOffsetsSetting } from '../storage/settings/reminderSettings';
import { getTemplate } from '../templates/lookup';
import { commitChange } from './commitChange';
import type { OperationContext } from './context';
import { patchDocument } from './updateDocument';

export function saveDefaultOffsets(
    context: OperationContext,
    { offsets, shouldUpdateDocuments }: { offsets: number[]; shouldUpdateDocuments: boolean }
): Promise<void> {
    return commitChange(context, async (change) => {
        await writeSetting(change.manager, defaultOffsetsSetting, offsets);

        if (!shouldUpdateDocuments) return;

        for (const document of await listDocuments(change.manager)) {
            const reminderOffsets = getInitialReminderOffsets(getTemplate(document.templateId).docType, offsets);

            if (document.status !== 'archived') await patchDocument(change, document, { reminderOffsets });
        }
    });
}
