import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SuitcaseIcon } from '../../assets/icons';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { BOTTOM_CLEARANCE } from '../../components/molecules/ScreenLayout';
import type { ExpiryBand } from '../../domain/expiry';
import type { ExpiringDocument, Radar } from '../../domain/radar';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AllClearCard } from './AllClearCard';
import { AttentionCard } from './AttentionCard';
import { BandHeader } from './BandHeader';
import { RadarChip } from './RadarChip';
import { RadarDial } from './RadarDial';

type RadarRow =
    { type: 'header'; key: ExpiryBand; documentCount: number } | { type: 'chip'; key: string; entry: ExpiringDocument };

interface RadarListProps {
    radar: Radar;
    /** Notices that need action now. */
    topNotices: ReactNode;
    /** Suggestions, shown below the bands. */
    bottomNotices: ReactNode;
    onOpenDocument(documentId: string): void;
    onCheckTrip(): void;
}

/** An empty band keeps its header while any other band has a document. */
function listRows({ bands }: Radar): RadarRow[] {
    if (bands.every(({ entries }) => entries.length === 0)) return [];

    return bands.flatMap(({ band, entries }): RadarRow[] => [
        { type: 'header', key: band, documentCount: entries.length },
        ...entries.map((entry) => ({ type: 'chip' as const, key: entry.document.id, entry })),
    ]);
}

export function RadarList({ radar, topNotices, bottomNotices, onOpenDocument, onCheckTrip }: RadarListProps) {
    const listRef = useRef<FlashListRef<RadarRow>>(null);
    const rows = useMemo(() => listRows(radar), [radar]);
    const { nextAttention } = radar;

    function scrollToBand(band: ExpiryBand) {
        void listRef.current?.scrollToIndex({ index: rows.findIndex((row) => row.key === band), animated: true });
    }

    return (
        <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            renderItem={({ item: row }) =>
                row.type === 'header' ? (
                    <BandHeader band={row.key} documentCount={row.documentCount} />
                ) : (
                    <RadarChip entry={row.entry} onPress={() => onOpenDocument(row.key)} />
                )
            }
            ListHeaderComponent={
                <View style={styles.header}>
                    {topNotices}
                    {nextAttention ? (
                        <AttentionCard
                            entry={nextAttention}
                            onPress={() => onOpenDocument(nextAttention.document.id)}
                        />
                    ) : (
                        <AllClearCard radar={radar} onOpenDocument={onOpenDocument} />
                    )}
                    <RadarDial bands={radar.bands} onOpenDocument={onOpenDocument} onShowBand={scrollToBand} />
                </View>
            }
            ListFooterComponent={
                <View style={styles.footer}>
                    <Card>
                        <ListRow
                            leading={<IconBadge icon={SuitcaseIcon} shape="tile" />}
                            title="Can we all travel?"
                            subtitle="Check everyone’s passport for a trip"
                            onPress={onCheckTrip}
                        />
                    </Card>
                    {bottomNotices}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { padding: SCREEN_MARGIN, paddingBottom: BOTTOM_CLEARANCE },
    header: { gap: 16 },
    footer: { gap: 12, marginTop: 20 },
});
