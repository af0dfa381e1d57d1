import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Card, Divider } from '../../components/atoms/Card';
import type { IconSource } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import type { Tone } from '../../theme/colors';

interface SummaryCardProps {
    icon: IconSource;
    tone: Tone;
    title: string;
    message: string;
    /** Omit for a card without figures. */
    counts?: { personCount: number; documentCount: number; pageCount: number };
    /** Shown under `message`. */
    children?: ReactNode;
}

function Figure({ count, singular, plural }: { count: number; singular: string; plural: string }) {
    const noun = count === 1 ? singular : plural;

    return (
        <View accessible role="group" aria-label={`${count} ${noun}`} style={styles.figure}>
            <AppText variant="title">{count}</AppText>
            <AppText variant="hint">{noun}</AppText>
        </View>
    );
}

/** The state of a backup above the number of people, documents and pages that it concerns. */
export function SummaryCard({ icon, tone, title, message, counts, children }: SummaryCardProps) {
    return (
        <Card>
            <View style={styles.head}>
                <IconBadge icon={icon} shape="disc" size={64} tone={tone} />
                <AppText variant="heading" role="heading" isCentered style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="hint" isCentered>
                    {message}
                </AppText>
                {children && <View style={styles.detail}>{children}</View>}
            </View>
            {counts && (
                <>
                    <Divider />
                    <View style={styles.figures}>
                        <Figure count={counts.personCount} singular="person" plural="people" />
                        <Figure count={counts.documentCount} singular="document" plural="documents" />
                        <Figure count={counts.pageCount} singular="page" plural="pages" />
                    </View>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    head: { alignItems: 'center', gap: 4, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 16 },
    title: { marginTop: 8 },
    detail: { alignSelf: 'stretch', marginTop: 12 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
    figure: { flexGrow: 1, minWidth: 80, alignItems: 'center' },
});
