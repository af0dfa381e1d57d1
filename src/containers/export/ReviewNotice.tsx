import { SearchIcon, SparksIcon, WarningTriangleIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatCount } from '../../domain/labels';
import type { ExportPage } from './useExportDraft';

/** What recognition found on `page`, and what the user still has to look for. */
export function ReviewNotice({ page }: { page: ExportPage }) {
    if (page.recognitionStatus === 'pending') {
        return <Notice icon={SearchIcon} title="Looking for the number" message="The page is read on this phone." />;
    }

    if (page.recognitionStatus === 'error') {
        return (
            <Notice
                icon={WarningTriangleIcon}
                tone="danger"
                title="Couldn’t read this page"
                message="Nothing was covered for you. Drag over each number and barcode to cover it."
                actions={page.boxes.length === 0 ? [{ label: 'Try again', onPress: page.retryRecognition }] : []}
            />
        );
    }

    return page.suggestedBoxes.length === 0 ? (
        <Notice
            icon={WarningTriangleIcon}
            tone="warning"
            title="No number found on this page"
            message="If you can see one, or a barcode, drag over it to cover it."
        />
    ) : (
        <Notice
            icon={SparksIcon}
            title={`${formatCount(page.suggestedBoxes.length, 'area')} covered for you`}
            message="Look for barcodes and for sideways or punched numbers. Drag over them to cover them too."
        />
    );
}
