import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Divider } from '../../components/atoms/Card';
import { BOTTOM_CLEARANCE } from '../../components/molecules/ScreenLayout';
import type { DocumentListRow } from '../../domain/documentSearch';
import { formatCount } from '../../domain/labels';
import type { Person } from '../../domain/records';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { DocumentRow } from './DocumentRow';

function PersonHeader({ person, documentCount }: { person: Person; documentCount: number }) {
    const styles = useStyles();

    return (
        <View
            accessible
            role="heading"
            aria-label={`${person.name}, ${formatCount(documentCount, 'document')}`}
            style={styles.header}
        >
            <Avatar person={person} size={28} />
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
                {person.name}
            </AppText>
            <AppText variant="hint">{documentCount}</AppText>
        </View>
    );
}

interface DocumentListProps {
    ref: Ref<FlashListRef<DocumentListRow>>;
    rows: DocumentListRow[];
    emptyState: ReactElement;
    onOpenDocument(documentId: string): void;
}

/** Each row draws its own segment of the card outline, because a virtualized list has no element for a group. */
export function DocumentList({ ref, rows, emptyState, onOpenDocument }: DocumentListProps) {
    const styles = useStyles();

    return (
        <FlashList
            ref={ref}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
            ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
            renderItem={({ item: row }) =>
                row.type === 'person' ? (
                    <PersonHeader person={row.person} documentCount={row.documentCount} />
                ) : (
                    <View
                        style={[styles.segment, row.isFirst && styles.firstSegment, row.isLast && styles.lastSegment]}
                    >
                        {!row.isFirst && <Divider />}
                        <DocumentRow document={row.document} onPress={() => onOpenDocument(row.key)} />
                    </View>
                )
            }
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: BOTTOM_CLEARANCE },
    emptyState: { paddingTop: 24 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
    name: { flex: 1 },
    segment: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.outline },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    lastSegment: {
        marginBottom: 8,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
}));
