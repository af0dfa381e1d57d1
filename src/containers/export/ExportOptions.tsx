import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    ClockIcon,
    DropletIcon,
    EyeClosedIcon,
    FramePlusInIcon,
    ListIcon,
    MultiplePagesIcon,
} from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { SettingRow, SwitchRow } from '../../components/molecules/SettingRow';
import { TextField } from '../../components/molecules/TextField';
import { MAX_PURPOSE_LENGTH } from '../../domain/export/pdfContent';
import { formatCount } from '../../domain/labels';
import { useSharePdf } from '../../store/pdfExport';
import { DiscardGuard } from '../common/DiscardGuard';
import { ExportFooter } from './ExportFooter';
import { OmittedFieldsNotice } from './OmittedFieldsNotice';
import { PreviewCard } from './PreviewCard';
import { FieldSelectionSheet, PageSelectionSheet } from './SelectionSheets';
import type { ExportDraft } from './useExportDraft';

interface ExportOptionsProps {
    documentId: string;
    draft: ExportDraft;
    onOpenPreview(): void;
    onReviewPage(pageId?: string): void;
    onClose(): void;
}

export function ExportOptions({ documentId, draft, onOpenPreview, onReviewPage, onClose }: ExportOptionsProps) {
    const { options, content, fields, pages, includedPages, unconfirmedPages, updateOptions } = draft;
    const { sharePdf, isPending, isSuccess, finishedPageCount } = useSharePdf();
    const [openSheet, setOpenSheet] = useState<'pages' | 'fields' | null>(null);
    const closeSheet = () => setOpenSheet(null);

    function handleShare() {
        sharePdf({
            documentId,
            options,
            pages: includedPages.map((page) => ({
                page,
                pageNumber: page.pageNumber,
                confirmedBoxes: page.isConfirmed ? page.boxes : null,
            })),
        });
    }

    return (
        <ScreenLayout
            header={{ title: 'Export PDF', onClose }}
            footer={
                <ExportFooter
                    draft={draft}
                    finishedPageCount={isPending ? finishedPageCount : null}
                    onReview={() => onReviewPage(unconfirmedPages[0]?.id)}
                    onShare={handleShare}
                />
            }
        >
            <PreviewCard draft={draft} isDisabled={isPending} onPress={onOpenPreview} />
            {!isPending && (
                <OmittedFieldsNotice
                    draft={draft}
                    onReviewPage={onReviewPage}
                    onChoosePages={() => setOpenSheet('pages')}
                />
            )}
            <View>
                <SwitchRow
                    icon={EyeClosedIcon}
                    title="Hide the number"
                    subtitle={options.isMasked ? 'In the text and on the pages' : 'The full number will be readable'}
                    isOn={options.isMasked}
                    isDisabled={isPending}
                    onChange={(isMasked) => updateOptions({ isMasked })}
                />
                <SwitchRow
                    icon={DropletIcon}
                    title="Watermark"
                    subtitle={content.watermark ?? 'Say who this copy is for'}
                    isOn={options.watermarkPurpose !== null}
                    isDisabled={isPending}
                    onChange={(isOn) => updateOptions({ watermarkPurpose: isOn ? '' : null })}
                />
                {options.watermarkPurpose !== null && (
                    <View style={styles.purposeField}>
                        <TextField
                            label="Who is it for?"
                            placeholder="Hotel Sol"
                            hint={
                                options.watermarkPurpose.length >= MAX_PURPOSE_LENGTH
                                    ? `Up to ${MAX_PURPOSE_LENGTH} characters fit across a page.`
                                    : undefined
                            }
                            value={options.watermarkPurpose}
                            maxLength={MAX_PURPOSE_LENGTH}
                            editable={!isPending}
                            autoCapitalize="words"
                            returnKeyType="done"
                            onChangeText={(watermarkPurpose) => updateOptions({ watermarkPurpose })}
                        />
                    </View>
                )}
                <SettingRow
                    icon={MultiplePagesIcon}
                    title="Pages"
                    subtitle={pages.length > 0 ? `${includedPages.length} of ${pages.length}` : 'None saved'}
                    isDisabled={isPending}
                    onPress={pages.length > 0 ? () => setOpenSheet('pages') : undefined}
                />
                <SettingRow
                    icon={ListIcon}
                    title="Fields"
                    subtitle={fields.length > 0 ? `${content.fields.length} of ${fields.length}` : 'None saved'}
                    isDisabled={isPending}
                    onPress={fields.length > 0 ? () => setOpenSheet('fields') : undefined}
                />
                {options.isMasked && includedPages.length > 0 && (
                    <SettingRow
                        icon={FramePlusInIcon}
                        title="Covered areas"
                        subtitle={
                            unconfirmedPages.length > 0
                                ? `${formatCount(unconfirmedPages.length, 'page')} to check`
                                : 'Checked by you'
                        }
                        isDisabled={isPending}
                        onPress={() => onReviewPage(includedPages[0]?.id)}
                    />
                )}
            </View>
            <Notice icon={ClockIcon} message="Each share is recorded in your share log." />
            {openSheet === 'pages' && <PageSelectionSheet draft={draft} onClose={closeSheet} />}
            {openSheet === 'fields' && <FieldSelectionSheet draft={draft} onClose={closeSheet} />}
            <DiscardGuard isActive={draft.hasEditedBoxes && !isSuccess} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    purposeField: { marginTop: 4, marginBottom: 8 },
});
