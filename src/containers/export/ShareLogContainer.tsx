import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShieldCheckIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { listShareLogRows } from '../../domain/shareLog';
import { useShareLog } from '../../store/sharing';
import { useToday } from '../../store/todayStore';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ShareLogCard } from './ShareLogCard';

interface ShareLogContainerProps {
    /** Limits the log to one document. */
    documentId?: string;
    onExport(documentId: string): void;
    onBack(): void;
}

export function ShareLogContainer({ documentId, onExport, onBack }: ShareLogContainerProps) {
    const insets = useSafeAreaInsets();
    const entries = useShareLog();
    const today = useToday();
    const rows = useMemo(
        () =>
            listShareLogRows(documentId ? entries.filter((entry) => entry.documentId === documentId) : entries, today),
        [documentId, entries, today]
    );

    return (
        <ScreenLayout header={{ title: 'Share log', onBack }} isScrollable={rows.length === 0}>
            {rows.length === 0 ? (
                <EmptyState
                    icon={ShieldCheckIcon}
                    title="Nothing shared yet"
                    message={
                        documentId
                            ? 'When you share this document, you’ll see here what was sent, where and when.'
                            : 'Every PDF, calendar file and backup is listed here. To send a copy, open a document and choose Export PDF.'
                    }
                >
                    {documentId && <ActionButton label="Export PDF" onPress={() => onExport(documentId)} />}
                </EmptyState>
            ) : (
                <FlashList
                    data={rows}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.type}
                    tabIndex={0}
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + 16 }}
                    renderItem={({ item: row }) =>
                        row.type === 'date' ? (
                            <AppText variant="heading" role="heading" style={styles.date}>
                                {row.label}
                            </AppText>
                        ) : (
                            <ShareLogCard entry={row.entry} />
                        )
                    }
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    date: { marginTop: 20 },
});
