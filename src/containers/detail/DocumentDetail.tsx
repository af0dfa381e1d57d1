import { useState } from 'react';

import { AirplaneIcon, InfoCircleIcon, MoreHorizIcon, WarningTriangleIcon } from '../../assets/icons';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { Notice } from '../../components/molecules/Notice';
import { OptionSheet } from '../../components/molecules/OptionSheet';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { hasSixMonthAdvisory } from '../../domain/expiry';
import { listFieldEntries } from '../../domain/fieldEntries';
import { formatOwnedTitle } from '../../domain/labels';
import type { IdentityDocument, Person } from '../../domain/records';
import { listRenewalHistory } from '../../domain/renewalHistory';
import { useDeleteDocument, useDocuments } from '../../store/documents';
import { usePages } from '../../store/pages';
import { useReadOnlyPersonIds } from '../../store/people';
import { useToday } from '../../store/todayStore';
import { getTemplate } from '../../templates/lookup';
import { ReadOnlyNotice } from '../common/ReadOnlyNotice';
import { DocumentCover } from './DocumentCover';
import { FieldList } from './FieldList';
import { PageCarousel } from './PageCarousel';
import { RenewalHistory } from './RenewalHistory';
import { RoundActions } from './RoundActions';
import { StatusCard } from './StatusCard';
import { type DocumentActionCallbacks, useDocumentActions } from './useDocumentActions';

export interface DocumentDetailCallbacks extends DocumentActionCallbacks {
    onBack(): void;
    onOpenPage(pageIndex: number): void;
    onOpenDocument(documentId: string): void;
    onCheckTrip(): void;
    onUpgrade(): void;
}

interface DocumentDetailProps extends DocumentDetailCallbacks {
    document: IdentityDocument;
    person: Person;
}

export function DocumentDetail({ document, person, ...callbacks }: DocumentDetailProps) {
    const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
    const today = useToday();
    const pagesQuery = usePages(document.id);
    const history = listRenewalHistory(document, useDocuments());
    const isReadOnly = useReadOnlyPersonIds().has(person.id);
    const deletion = useDeleteDocument();
    const { roundActions, menuOptions } = useDocumentActions(document, {
        ...callbacks,
        isReadOnly,
        hasSuccessor: history.some(({ replacesId }) => replacesId === document.id),
        onDelete: () => setOverlay('deleteDialog'),
    });
    const template = getTemplate(document.templateId);
    const title = formatOwnedTitle(person, document.title);
    const isInUse = document.status !== 'archived';
    const header = {
        title,
        onBack: callbacks.onBack,
        action: { icon: MoreHorizIcon, label: 'More actions', onPress: () => setOverlay('menu') },
    };

    // The screen closes first, so it never renders the state of a deleted document.
    function confirmDeletion() {
        callbacks.onBack();
        deletion.mutate(document.id);
    }

    // The pages determine the height of the first element, so rendering without them would shift the whole body.
    if (pagesQuery.isPending) return <ScreenLayout header={header}>{null}</ScreenLayout>;

    return (
        <ScreenLayout header={header}>
            {isReadOnly && <ReadOnlyNotice onUpgrade={callbacks.onUpgrade} />}
            {pagesQuery.isError && (
                <Notice
                    icon={WarningTriangleIcon}
                    tone="danger"
                    message="The pages couldn’t be loaded."
                    actions={[{ label: 'Try again', onPress: pagesQuery.refetch }]}
                />
            )}
            {pagesQuery.data?.length ? (
                <PageCarousel pages={pagesQuery.data} onOpenPage={callbacks.onOpenPage} />
            ) : (
                <DocumentCover
                    document={document}
                    person={person}
                    onAddPages={isReadOnly ? undefined : callbacks.onEdit}
                />
            )}
            <StatusCard document={document} isReadOnly={isReadOnly} />
            <RoundActions actions={roundActions} />
            {isInUse && document.expiryDate && hasSixMonthAdvisory(template.docType, document.expiryDate, today) && (
                <Notice
                    icon={AirplaneIcon}
                    tone="warning"
                    title="Less than 6 months left"
                    message="Many countries refuse a passport this close to expiry."
                    actions={[{ label: 'Check a trip', onPress: callbacks.onCheckTrip }]}
                />
            )}
            <FieldList entries={listFieldEntries(document, template)} />
            {isInUse && template.renewalNote && (
                <Notice icon={InfoCircleIcon} title="About renewing" message={template.renewalNote} />
            )}
            <RenewalHistory history={history} shownDocumentId={document.id} onOpenDocument={callbacks.onOpenDocument} />
            {overlay === 'menu' && (
                <OptionSheet title={document.title} options={menuOptions} onClose={() => setOverlay(null)} />
            )}
            {overlay === 'deleteDialog' && (
                <ConfirmDialog
                    title="Delete this document?"
                    message={`${title} will be erased with its pages and reminders. This can’t be undone.`}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={confirmDeletion}
                    onCancel={() => setOverlay(null)}
                />
            )}
        </ScreenLayout>
    );
}
