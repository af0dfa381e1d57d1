import { useState } from 'react';

import { WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { LoadingView } from '../../components/atoms/LoadingView';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import type { IdentityDocument, Page } from '../../domain/records';
import { useDocument } from '../../store/documents';
import { usePages } from '../../store/pages';
import { ExportOptions } from './ExportOptions';
import { FullPreview } from './FullPreview';
import { PageReview } from './PageReview';
import { useExportDraft } from './useExportDraft';

type ExportStep = { name: 'options' } | { name: 'preview' } | { name: 'review'; pageId: string };

function ExportSteps({ document, pages, onClose }: { document: IdentityDocument; pages: Page[]; onClose(): void }) {
    const draft = useExportDraft(document, pages);
    const [step, setStep] = useState<ExportStep>({ name: 'options' });
    const showPage = (pageId?: string) => setStep(pageId ? { name: 'review', pageId } : { name: 'options' });
    const reviewedPage = step.name === 'review' ? draft.includedPages.find(({ id }) => id === step.pageId) : undefined;

    if (reviewedPage)
        return <PageReview key={reviewedPage.id} draft={draft} page={reviewedPage} onShowPage={showPage} />;
    if (step.name === 'preview') return <FullPreview draft={draft} onBack={() => setStep({ name: 'options' })} />;

    return (
        <ExportOptions
            documentId={document.id}
            draft={draft}
            onOpenPreview={() => setStep({ name: 'preview' })}
            onReviewPage={showPage}
            onClose={onClose}
        />
    );
}

export function ExportPdfContainer({ documentId, onClose }: { documentId: string; onClose(): void }) {
    const document = useDocument(documentId);
    const pages = usePages(documentId);

    if (document && pages.data) return <ExportSteps document={document} pages={pages.data} onClose={onClose} />;

    return (
        <ScreenLayout header={{ title: 'Export PDF', onClose }}>
            {document && pages.isPending ? (
                <LoadingView />
            ) : (
                <EmptyState
                    icon={WarningTriangleIcon}
                    tone="warning"
                    title="Nothing to export"
                    message={
                        document
                            ? 'The pages couldn’t be loaded. Go back and try again.'
                            : 'This document has been deleted.'
                    }
                >
                    <ActionButton label="Go back" onPress={onClose} />
                </EmptyState>
            )}
        </ScreenLayout>
    );
}
