import { Mutex } from 'async-mutex';

import {
    createDraftPage,
    type Draft,
    type DraftPage,
    markPagesForRecognition,
    replaceDraftPage,
    setDraftTemplate,
} from '../../domain/draft';
import type { OperationContext } from '../../operations/context';
import { releasePageFiles } from '../../operations/draftStorage';
import { type PageRecognition, recognizePage } from '../../operations/pageImages';
import { getOcrScript } from '../../recognition/ocrScript';
import { getTemplate } from '../../templates/lookup';
import type { TemplateChoice } from '../../templates/templateSearch';
import { getDraft, updateDraft } from './draftStore';

const recognitionMutex = new Mutex();

function applyTemplate(draft: Draft, { templateId, country }: TemplateChoice): Draft {
    const oldTemplate = draft.templateId ? getTemplate(draft.templateId) : null;
    const title = draft.title === oldTemplate?.name ? null : draft.title;
    const newDraft = { ...setDraftTemplate(draft, getTemplate(templateId), country, oldTemplate?.fields ?? []), title };

    return getOcrScript(country) === getOcrScript(draft.country) ? newDraft : markPagesForRecognition(newDraft);
}

function applyRecognition(draft: Draft, oldPage: DraftPage, { page, lines, extraction }: PageRecognition): Draft {
    const newDraft = replaceDraftPage(draft, oldPage.id, {
        ...createDraftPage(page, false),
        ocrText: lines.map((line) => line.text).join('\n') || null,
        isOrientationFixed: oldPage.isOrientationFixed,
    });
    // A page with a document number supersedes the removed pages, which may have shown another document.
    const keptScans = draft.scans.filter(
        ({ pageId }) => !extraction.fields.docNumber || draft.pages.some(({ id }) => id === pageId)
    );
    // The earlier scan wins a tie, so the scans whose frames are outdated come last.
    const scans = [
        ...keptScans.filter(({ pageId, isBeforeRotation }) => !isBeforeRotation && pageId !== oldPage.id),
        { pageId: page.id, lines },
        ...keptScans.filter(({ isBeforeRotation }) => isBeforeRotation),
    ];
    const scannedDraft = { ...newDraft, scans };

    return !draft.templateId && extraction.detectedDocument
        ? applyTemplate(scannedDraft, extraction.detectedDocument)
        : scannedDraft;
}

async function recognizeDraftPage(context: OperationContext, { templateId, country }: Draft, page: DraftPage) {
    const script = getOcrScript(country);
    // A recognizer failure counts as a page without text: the page is kept, and the form asks for manual entry.
    const recognition = await recognizePage(context, page, { templateId, script }).catch((): PageRecognition => ({
        page,
        lines: [],
        extraction: { fields: {}, detectedDocument: null },
    }));
    const draft = getDraft();
    const isCurrent = draft?.pages.some(({ id }) => id === page.id) && getOcrScript(draft.country) === script;

    if (isCurrent) updateDraft((currentDraft) => applyRecognition(currentDraft, page, recognition));
    else if (recognition.page !== page) await releasePageFiles(context, [recognition.page.filePath]);
}

async function recognizeNextPages(context: OperationContext): Promise<void> {
    const draft = getDraft();
    const page = draft?.pages.find(({ isRecognitionPending }) => isRecognitionPending);

    if (!draft || !page) return;

    await recognizeDraftPage(context, draft, page);
    await recognizeNextPages(context);
}

/** Reads the pending pages in the background, one at a time. */
export function startRecognition(context: OperationContext): void {
    recognitionMutex.runExclusive(() => recognizeNextPages(context)).catch(context.reportError);
}

/** Pages that were read without a template are read again: its printed labels may reveal their orientation. */
export function chooseDraftTemplate(context: OperationContext, choice: TemplateChoice): void {
    updateDraft((draft) => applyTemplate(draft.templateId ? draft : markPagesForRecognition(draft), choice));
    startRecognition(context);
}
