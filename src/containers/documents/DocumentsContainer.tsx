import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArchiveIcon, PlusIcon, SearchIcon } from '../../assets/icons';
import { DocumentsIllustration } from '../../assets/illustrations/DocumentsIllustration';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { SearchField } from '../../components/molecules/SearchField';
import {
    createDocumentIndex,
    type DocumentFilter,
    type DocumentListRow,
    listDocumentRows,
} from '../../domain/documentSearch';
import { useDocuments } from '../../store/documents';
import { usePeople } from '../../store/people';
import { useToday } from '../../store/todayStore';
import { getTemplate } from '../../templates/lookup';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { DocumentList } from './DocumentList';
import { FilterBar } from './FilterBar';

const INITIAL_FILTER: DocumentFilter = { query: '', docType: null, status: null };

interface DocumentsContainerProps {
    onOpenDocument(documentId: string): void;
    onAddDocument(): void;
}

export function DocumentsContainer({ onOpenDocument, onAddDocument }: DocumentsContainerProps) {
    const documents = useDocuments();
    const people = usePeople();
    const today = useToday();
    const listRef = useRef<FlashListRef<DocumentListRow>>(null);
    const [filter, setFilter] = useState(INITIAL_FILTER);
    const index = useMemo(() => createDocumentIndex(documents, people, getTemplate), [documents, people]);
    const rows = useMemo(() => listDocumentRows(index, filter, today), [index, filter, today]);
    const header = { title: 'Documents', action: { icon: PlusIcon, label: 'Add a document', onPress: onAddDocument } };

    function updateFilter(patch: Partial<DocumentFilter>) {
        setFilter((currentFilter) => ({ ...currentFilter, ...patch }));
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    if (documents.length === 0) {
        return (
            <ScreenLayout header={header}>
                <EmptyState
                    illustration={<DocumentsIllustration />}
                    title="Nothing saved yet"
                    message="Your family’s passports, IDs and visas will be listed here, person by person."
                >
                    <ActionButton label="Add your first document" onPress={onAddDocument} />
                </EmptyState>
            </ScreenLayout>
        );
    }

    const hasOnlyArchivedMatches =
        rows.length === 0 &&
        filter.status === null &&
        listDocumentRows(index, { ...filter, status: 'archived' }, today).length > 0;
    const emptyState = hasOnlyArchivedMatches ? (
        <EmptyState
            icon={ArchiveIcon}
            title="Only in the archive"
            message="Archived documents are kept out of this list."
        >
            <ActionButton
                label="Show archived"
                variant="outlined"
                onPress={() => updateFilter({ status: 'archived' })}
            />
        </EmptyState>
    ) : (
        <EmptyState icon={SearchIcon} title="No matches" message="Try another title, number, country or name.">
            <ActionButton label="Show all documents" variant="outlined" onPress={() => updateFilter(INITIAL_FILTER)} />
        </EmptyState>
    );

    return (
        <ScreenLayout header={header} isScrollable={false}>
            <View>
                <View style={styles.search}>
                    <SearchField
                        placeholder="Search title, number or country"
                        value={filter.query}
                        onChangeText={(query) => updateFilter({ query })}
                    />
                </View>
                <FilterBar filter={filter} onChange={updateFilter} />
            </View>
            <DocumentList ref={listRef} rows={rows} emptyState={emptyState} onOpenDocument={onOpenDocument} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    search: { padding: SCREEN_MARGIN, paddingBottom: 4 },
});
