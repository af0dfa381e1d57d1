import { listDocuments } from '../storage/repositories/documentRepository';
import { commitChange } from './commitChange';
import type { OperationContext } from './context';
import { requireDocument } from './guards';
import { patchDocument } from './updateDocument';

/** Archives the other successors. Deleting them would lose both if two devices chose differently. */
export function resolveRenewalConflict(context: OperationContext, keptDocumentId: string): Promise<void> {
    return commitChange(context, async (change) => {
        const { replacesId } = await requireDocument(change.manager, keptDocumentId);

        for (const successor of replacesId ? await listDocuments(change.manager, { replacesId }) : []) {
            if (successor.id !== keptDocumentId && successor.status !== 'archived') {
                await patchDocument(change, successor, { status: 'archived', renewalStartedAt: null });
            }
        }
    });
}
