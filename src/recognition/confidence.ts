import type { Frame } from '../domain/image';
import { type ExtractedField, REVIEW_THRESHOLD, type ReviewReason } from './types';

/** What supports a value: two sources that agree, an MRZ without a sign of a misread, or a printed label. */
type Evidence = 'sourcesAgree' | 'cleanMrz' | 'labelled';

export type Assessment = Evidence | ReviewReason;

const CONFIDENCES: Record<Assessment, number> = {
    sourcesAgree: 0.95,
    cleanMrz: 0.85,
    labelled: 0.7,
    possiblyTruncated: 0.5,
    unconfirmed: 0.45,
    ambiguousDate: 0.4,
    sourcesDisagree: 0.35,
    checkDigitFailed: 0.3,
    patternMismatch: 0.2,
};

function isReviewReason(assessment: Assessment): assessment is ReviewReason {
    return CONFIDENCES[assessment] < REVIEW_THRESHOLD;
}

export function createField(value: string, frame: Frame, assessment: Assessment): ExtractedField {
    const field = { value, frame, confidence: CONFIDENCES[assessment] };

    return isReviewReason(assessment) ? { ...field, reviewReason: assessment } : field;
}
