import { StyleSheet, View } from 'react-native';

import { ShareIosIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { formatCount } from '../../domain/labels';
import type { ExportDraft } from './useExportDraft';

interface ExportFooterProps {
    draft: ExportDraft;
    /** Null unless the PDF is being generated. */
    finishedPageCount: number | null;
    onReview(): void;
    onShare(): void;
}

export function ExportFooter({ draft, finishedPageCount, onReview, onShare }: ExportFooterProps) {
    const pageCount = draft.includedPages.length;
    const isEmpty = pageCount === 0 && draft.content.fields.length === 0;

    if (finishedPageCount !== null) {
        const message =
            finishedPageCount < pageCount
                ? `Preparing page ${finishedPageCount + 1} of ${pageCount}`
                : 'Creating the PDF';

        return (
            <View style={styles.progress}>
                <AppText variant="smallLabel" isCentered aria-live="polite">
                    {message}
                </AppText>
                <ProgressBar fraction={(finishedPageCount + 0.5) / (pageCount + 1)} label="Export progress" />
            </View>
        );
    }

    if (draft.unconfirmedPages.length > 0) {
        return (
            <ActionButton label={`Check ${formatCount(draft.unconfirmedPages.length, 'page')}`} onPress={onReview} />
        );
    }

    return (
        <>
            {isEmpty && (
                <AppText variant="hint" isCentered>
                    Choose at least one page or field.
                </AppText>
            )}
            <ActionButton label="Share PDF" icon={ShareIosIcon} isDisabled={isEmpty} onPress={onShare} />
        </>
    );
}

const styles = StyleSheet.create({
    progress: { minHeight: 50, justifyContent: 'center', gap: 8 },
});
