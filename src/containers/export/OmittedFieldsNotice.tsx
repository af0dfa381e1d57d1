import { EyeIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatList } from '../../domain/labels';
import type { ExportDraft } from './useExportDraft';

interface OmittedFieldsNoticeProps {
    draft: ExportDraft;
    onReviewPage(pageId?: string): void;
    onChoosePages(): void;
}

/** Recognition can miss a value, so an omitted field that it did not find still gets a caution. */
export function OmittedFieldsNotice({ draft, onReviewPage, onChoosePages }: OmittedFieldsNoticeProps) {
    const { options, includedPages, omittedFields, exposedFields, exposingPages } = draft;
    const pageNumbers = formatList(exposingPages.map(({ pageNumber }) => String(pageNumber)));
    const pageToCover = exposingPages[0] ?? includedPages[0];
    const isExposed = exposedFields.length > 0;

    if (!pageToCover || omittedFields.length === 0) return null;

    return (
        <Notice
            icon={EyeIcon}
            tone={isExposed ? 'warning' : undefined}
            title={
                isExposed ? `Still visible on ${exposingPages.length > 1 ? 'pages' : 'page'} ${pageNumbers}` : undefined
            }
            message={
                isExposed
                    ? formatList(exposedFields.map(({ label }) => label))
                    : 'Fields that you left out can still be printed on a page.'
            }
            actions={[
                ...(options.isMasked ? [{ label: 'Cover it', onPress: () => onReviewPage(pageToCover.id) }] : []),
                { label: 'Choose pages', onPress: onChoosePages },
            ]}
        />
    );
}
