import type { ExportDraft } from './useExportDraft';
import { EyeIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatList } from '../../domain/labels';

interface OmittedFieldsNoticeProps {
    draft: ExportDraft;
    onReview(): void;
    onChoosePages(): void;
}

/** Recognition can miss a value, so an omitted field that it did not find still gets a caution. */
export function OmittedFieldsNotice({ draft, onReview, onChoosePages }: OmittedFieldsNoticeProps) {
    const { options, includedPages, omittedFields, exposedFields } = draft;
    const isExposed = exposedFields.length > 0;

    if (includedPages.length === 0 || omittedFields.length === 0) return null;

    return (
        <Notice
            icon={EyeIcon}
            tone={isExposed ? 'warning' : undefined}
            title={isExposed ? 'Still visible on a page' : undefined}
            message={
                isExposed
                    ? formatList(exposedFields.map(({ label }) => label))
                    : 'Fields that you left out can still be printed on a page.'
            }
            actions={[
                ...(options.isMasked ? [{ label: 'Cover it', onPress: onReview }] : []),
                { label: 'Choose pages', onPress: onChoosePages },
            ]}
        />
    );
}
