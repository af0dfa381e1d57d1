import { StyleSheet, View } from 'react-native';

import { CalendarIcon, DatabaseBackupIcon, PageIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Card, Divider } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Pill } from '../../components/atoms/Pill';
import { ListRow } from '../../components/molecules/ListRow';
import { formatTime } from '../../domain/dateFormat';
import { formatList } from '../../domain/labels';
import type { ShareLogEntry } from '../../domain/records';
import { useColors } from '../../theme/theme';

const FORMAT_DETAILS = {
    pdf: { icon: PageIcon, name: 'PDF' },
    calendar: { icon: CalendarIcon, name: 'Calendar file' },
    backup: { icon: DatabaseBackupIcon, name: 'Backup' },
};

function PrivacyPill({ entry: { format, masked } }: { entry: ShareLogEntry }) {
    if (format === 'backup') return <Pill label="Encrypted" tone="success" />;
    if (format === 'calendar') return <Pill label="No numbers" tone="success" />;

    return masked ? <Pill label="Number hidden" tone="success" /> : <Pill label="Not masked" tone="urgent" />;
}

function DetailLine({ label, value }: { label: string; value: string }) {
    const colors = useColors();

    return (
        <View style={styles.detail}>
            <AppText variant="hint" style={styles.detailLabel}>
                {label}
            </AppText>
            <AppText variant="hint" color={colors.text} style={styles.detailValue}>
                {value}
            </AppText>
        </View>
    );
}

export function ShareLogCard({ entry }: { entry: ShareLogEntry }) {
    const { format, documentTitle, personName, pagesIncluded, fieldsIncluded, destination } = entry;
    const { icon, name } = FORMAT_DETAILS[format];

    return (
        <Card style={styles.card}>
            <View accessible>
                <ListRow
                    leading={<IconBadge icon={icon} shape="tile" />}
                    title={entry.documentId ? documentTitle : 'All documents'}
                    subtitle={personName ? `${personName} · ${name}` : name}
                    status={<AppText variant="hint">{formatTime(new Date(entry.at))}</AppText>}
                />
                <Divider />
                <View style={styles.details}>
                    <DetailLine label="Sent to" value={destination ?? 'unknown'} />
                    {format === 'pdf' && (
                        <DetailLine label="Pages" value={formatList(pagesIncluded.map(String)) || 'None'} />
                    )}
                    {format !== 'backup' && <DetailLine label="Fields" value={fieldsIncluded.join(', ') || 'None'} />}
                    <View style={styles.pill}>
                        <PrivacyPill entry={entry} />
                    </View>
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: 8 },
    details: { gap: 4, padding: 12 },
    detail: { flexDirection: 'row', gap: 8 },
    detailLabel: { minWidth: 52 },
    detailValue: { flex: 1 },
    pill: { alignItems: 'flex-start', marginTop: 4 },
});
