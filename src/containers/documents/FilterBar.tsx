import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
    ArchiveIcon,
    CheckCircleIcon,
    HourglassIcon,
    MultiplePagesIcon,
    NavArrowDownIcon,
    RefreshDoubleIcon,
    WarningCircleIcon,
} from '../../assets/icons';
import { ChoiceChip } from '../../components/atoms/ChoiceChip';
import { DOCUMENT_TYPE_ICONS } from '../../components/atoms/DocumentTypeIcon';
import { OptionSheet, type SheetOption } from '../../components/molecules/OptionSheet';
import { type DocumentFilter, STATUS_FILTERS, type StatusFilter } from '../../domain/documentSearch';
import { BAND_MAX_DAYS } from '../../domain/expiry';
import { DOCUMENT_TYPE_LABELS } from '../../domain/labels';
import { DOCUMENT_TYPES } from '../../domain/template';
import { SCREEN_MARGIN } from '../../theme/metrics';

const STATUS_OPTIONS: Record<StatusFilter, Pick<SheetOption, 'label' | 'hint' | 'icon'>> = {
    active: { label: 'Active', hint: 'No renewal started', icon: CheckCircleIcon },
    dueSoon: { label: 'Due soon', hint: `Expires within ${BAND_MAX_DAYS.monthsOut} days`, icon: HourglassIcon },
    expired: { label: 'Expired', icon: WarningCircleIcon },
    renewing: { label: 'Renewing', icon: RefreshDoubleIcon },
    archived: { label: 'Archived', icon: ArchiveIcon },
};

interface FilterBarProps {
    filter: DocumentFilter;
    onChange(patch: Partial<DocumentFilter>): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
    const [openSheet, setOpenSheet] = useState<'Type' | 'Status' | null>(null);
    const typeOptions = [null, ...DOCUMENT_TYPES].map((docType) => ({
        label: docType ? DOCUMENT_TYPE_LABELS[docType] : 'Any type',
        icon: docType ? DOCUMENT_TYPE_ICONS[docType] : MultiplePagesIcon,
        isSelected: docType === filter.docType,
        onPress: () => onChange({ docType }),
    }));
    const statusOptions = [null, ...STATUS_FILTERS].map((status) => ({
        ...(status
            ? STATUS_OPTIONS[status]
            : { label: 'Any status', hint: 'Except archived', icon: MultiplePagesIcon }),
        isSelected: status === filter.status,
        onPress: () => onChange({ status }),
    }));

    return (
        <>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.chips}
            >
                <ChoiceChip
                    label="All"
                    isSelected={!filter.docType && !filter.status}
                    onPress={() => onChange({ docType: null, status: null })}
                />
                <ChoiceChip
                    label={filter.docType ? DOCUMENT_TYPE_LABELS[filter.docType] : 'Type'}
                    isSelected={filter.docType !== null}
                    trailingIcon={NavArrowDownIcon}
                    onPress={() => setOpenSheet('Type')}
                />
                <ChoiceChip
                    label={filter.status ? STATUS_OPTIONS[filter.status].label : 'Status'}
                    isSelected={filter.status !== null}
                    trailingIcon={NavArrowDownIcon}
                    onPress={() => setOpenSheet('Status')}
                />
            </ScrollView>
            {openSheet && (
                <OptionSheet
                    title={openSheet}
                    options={openSheet === 'Type' ? typeOptions : statusOptions}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
