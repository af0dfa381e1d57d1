import { StyleSheet } from 'react-native';

import { SelectionMark } from '../../components/atoms/SelectionMark';
import { BottomSheet } from '../../components/molecules/BottomSheet';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { PageImage } from '../common/PageImage';
import type { ExportDraft } from './useExportDraft';

interface SelectionSheetProps {
    draft: ExportDraft;
    onClose(): void;
}

function CheckboxRow({ isChecked, ...rowProps }: ListRowProps & { isChecked: boolean }) {
    return (
        <ListRow
            role="checkbox"
            aria-checked={isChecked}
            trailing={<SelectionMark role="checkbox" isSelected={isChecked} />}
            style={styles.row}
            {...rowProps}
        />
    );
}

export function PageSelectionSheet({ draft, onClose }: SelectionSheetProps) {
    return (
        <BottomSheet title="Pages to include" onClose={onClose}>
            {draft.pages.map(({ id, filePath, pageNumber, isIncluded }) => (
                <CheckboxRow
                    key={id}
                    title={`Page ${pageNumber}`}
                    aria-label={`Page ${pageNumber}`}
                    leading={
                        <PageImage
                            filePath={filePath}
                            variant="thumbnail"
                            label={`Page ${pageNumber}`}
                            contentFit="cover"
                            style={styles.thumbnail}
                        />
                    }
                    isChecked={isIncluded}
                    onPress={() => draft.togglePage(id)}
                />
            ))}
        </BottomSheet>
    );
}

export function FieldSelectionSheet({ draft, onClose }: SelectionSheetProps) {
    return (
        <BottomSheet title="Fields to include" onClose={onClose}>
            {draft.fields.map(({ key, label }) => {
                const printedField = draft.content.fields.find((field) => field.key === key);

                return (
                    <CheckboxRow
                        key={key}
                        title={label}
                        subtitle={printedField?.text ?? 'Left out'}
                        isChecked={printedField !== undefined}
                        onPress={() => draft.toggleField(key)}
                    />
                );
            })}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { marginHorizontal: -SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
    thumbnail: { width: 80, height: 56, borderRadius: RADII.pill },
});
