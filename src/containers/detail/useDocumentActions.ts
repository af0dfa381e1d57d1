import {
    ArchiveIcon,
    BadgeCheckIcon,
    CalendarPlusIcon,
    EditPencilIcon,
    ListIcon,
    RefreshDoubleIcon,
    ShareIosIcon,
    TrashIcon,
    UndoIcon,
    XmarkIcon,
} from '../../assets/icons';
import type { SheetOption } from '../../components/molecules/OptionSheet';
import { hasCalendarEvent } from '../../domain/calendarFile';
import type { DocumentStatus, IdentityDocument } from '../../domain/records';
import { useExportCalendar } from '../../store/calendar';
import { useSetDocumentStatus } from '../../store/documents';
import { showSuccess } from '../../store/snackbarStore';
import type { RoundAction } from './RoundActions';

export interface DocumentActionCallbacks {
    onEdit(): void;
    onMarkRenewed(): void;
    onExportPdf(): void;
    onOpenShareLog(): void;
}

interface DocumentActionOptions extends DocumentActionCallbacks {
    isReadOnly: boolean;
    /** A renewed document stays in the archive. */
    hasSuccessor: boolean;
    onDelete(): void;
}

/** Returns the actions that the document's status allows, for the row of round buttons and for the menu. */
export function useDocumentActions(document: IdentityDocument, options: DocumentActionOptions) {
    const { isReadOnly, hasSuccessor } = options;
    const statusMutation = useSetDocumentStatus();
    const calendarExport = useExportCalendar();
    const isArchived = document.status === 'archived';

    function createStatusHandler(status: DocumentStatus, successMessage: string) {
        return () =>
            statusMutation.mutate(
                { documentId: document.id, status },
                { onSuccess: () => showSuccess(successMessage) }
            );
    }

    const restoreAction = {
        label: 'Restore',
        icon: UndoIcon,
        onPress: createStatusHandler('active', 'Document restored'),
    };
    const archiveAction = {
        label: 'Archive',
        hint: 'Stops reminders and takes it off Radar',
        icon: ArchiveIcon,
        onPress: createStatusHandler('archived', 'Document archived'),
    };
    const calendarAction = {
        label: 'Add to calendar',
        hint: 'The expiry date, without the number',
        icon: CalendarPlusIcon,
        onPress: () => calendarExport.mutate({ documentId: document.id }),
    };
    const renewalActions = [
        document.status === 'renewing'
            ? { label: 'Cancel renewal', icon: XmarkIcon, onPress: createStatusHandler('active', 'Renewal cancelled') }
            : {
                  label: 'Start renewal',
                  icon: RefreshDoubleIcon,
                  onPress: createStatusHandler('renewing', 'Renewal started'),
              },
        { label: 'Mark renewed', icon: BadgeCheckIcon, onPress: options.onMarkRenewed },
    ];
    const restoreActions = hasSuccessor ? [] : [restoreAction];
    const archiveActions = isArchived ? restoreActions : [archiveAction];
    const writeActions = [
        { label: 'Edit', icon: EditPencilIcon, onPress: options.onEdit },
        ...(isArchived ? restoreActions : renewalActions),
    ];
    const roundActions: RoundAction[] = [
        ...writeActions.map((action) => ({ ...action, isDisabled: isReadOnly })),
        { label: 'Export PDF', icon: ShareIosIcon, onPress: options.onExportPdf },
    ];
    const menuOptions: SheetOption[] = [
        ...(hasCalendarEvent(document) ? [calendarAction] : []),
        { label: 'Share log', hint: 'What left this phone, and when', icon: ListIcon, onPress: options.onOpenShareLog },
        ...(isReadOnly ? [] : archiveActions),
        { label: 'Delete', icon: TrashIcon, isDestructive: true, onPress: options.onDelete },
    ];

    return { roundActions, menuOptions };
}
