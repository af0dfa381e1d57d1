import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIcon, PlusIcon, TrashIcon, UndoIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { addCenteredBox, type BoxSelection } from '../../domain/export/boxEditing';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { BoxEditor } from './BoxEditor';
import { PageStrip } from './PageStrip';
import { ReviewNotice } from './ReviewNotice';
import type { ExportPage, ExportDraft } from './useExportDraft';

interface PageReviewProps {
    draft: ExportDraft;
    page: ExportPage;
    /** Without `pageId`, ends the review. */
    onShowPage(pageId?: string): void;
}

export function PageReview({ draft, page, onShowPage }: PageReviewProps) {
    const { includedPages, unconfirmedPages } = draft;
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const [isUncoveredDialogOpen, setIsUncoveredDialogOpen] = useState(false);
    const isScanning = page.recognitionStatus === 'pending';
    const isKnownWithoutNumber = page.recognitionStatus === 'success' && page.suggestedBoxes.length === 0;
    const otherPages = unconfirmedPages.filter(({ id }) => id !== page.id);
    const nextPage = otherPages.find(({ pageNumber }) => pageNumber > page.pageNumber) ?? otherPages[0];

    useBackInterceptor(() => onShowPage());

    function changeBoxes(selection: BoxSelection) {
        setSelectedIndex(selection.selectedIndex);
        draft.reviewPage(page.id, { boxes: selection.boxes, isConfirmed: false });
    }

    function removeSelectedBox() {
        changeBoxes({ boxes: page.boxes.filter((_, index) => index !== selectedIndex), selectedIndex: null });
    }

    function confirmPage() {
        draft.reviewPage(page.id, { boxes: page.boxes, isConfirmed: true });
        onShowPage(nextPage?.id);
    }

    function omitPage() {
        draft.togglePage(page.id);
        onShowPage(nextPage?.id);
    }

    return (
        <ScreenLayout
            header={{
                title: `Check page ${page.pageNumber}`,
                onBack: () => onShowPage(),
                action: {
                    icon: UndoIcon,
                    label: 'Reset boxes',
                    isDisabled: !page.isEdited,
                    onPress: () => changeBoxes({ boxes: page.suggestedBoxes, selectedIndex: null }),
                },
            }}
            footer={
                <ActionButton
                    label={nextPage ? 'Confirm and next' : 'Confirm page'}
                    icon={CheckIcon}
                    isDisabled={isScanning}
                    onPress={
                        page.boxes.length > 0 || isKnownWithoutNumber
                            ? confirmPage
                            : () => setIsUncoveredDialogOpen(true)
                    }
                />
            }
        >
            <ReviewNotice page={page} />
            <BoxEditor page={page} selectedIndex={selectedIndex} onSelect={setSelectedIndex} onChange={changeBoxes} />
            <View style={styles.tools}>
                <View style={styles.tool}>
                    <ActionButton
                        label="Add box"
                        icon={PlusIcon}
                        variant="outlined"
                        isDisabled={isScanning}
                        onPress={() => changeBoxes(addCenteredBox(page.boxes, page))}
                    />
                </View>
                <View style={styles.tool}>
                    <ActionButton
                        label="Remove"
                        icon={TrashIcon}
                        variant="outlined"
                        isDisabled={selectedIndex === null}
                        onPress={removeSelectedBox}
                    />
                </View>
            </View>
            {includedPages.length > 1 && (
                <PageStrip pages={includedPages} currentPageId={page.id} onSelect={onShowPage} />
            )}
            <ActionButton label="Leave this page out" variant="text" onPress={omitPage} />
            {isUncoveredDialogOpen && (
                <ConfirmDialog
                    title="Nothing is covered"
                    message="Any number on this page will be readable in the PDF."
                    confirmLabel="Include it as it is"
                    cancelLabel="Keep editing"
                    isDestructive
                    onConfirm={confirmPage}
                    onCancel={() => setIsUncoveredDialogOpen(false)}
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tool: { flexGrow: 1, minWidth: '45%' },
});
