import { useState } from 'react';

import { InfoCircleIcon, ShieldCheckIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { DividedCard } from '../../components/atoms/Card';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { Section } from '../../components/molecules/Section';
import { type DeletedItem, groupRecords } from '../../sync/backup/restorePlan';
import type { VerifiedBackup } from '../../sync/backup/verifyBackup';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { formatBackupTime } from './backupLabels';
import { DeletedItemRow } from './DeletedItemRow';
import { SummaryCard } from './SummaryCard';

interface RestorePreviewProps {
    backup: VerifiedBackup;
    deletedItems: DeletedItem[];
    onBack(): void;
    onConfirm(selectedIds: ReadonlySet<string>): void;
}

export function RestorePreview({ backup, deletedItems, onBack, onConfirm }: RestorePreviewProps) {
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
    const { people, documents, pages } = groupRecords(backup.records);
    const isAllSelected = selectedIds.size === deletedItems.length;

    useBackInterceptor(onBack);

    function toggleItem(id: string) {
        const newIds = new Set(selectedIds);

        if (!newIds.delete(id)) newIds.add(id);
        setSelectedIds(newIds);
    }

    return (
        <ScreenLayout
            header={{ title: 'Restore', onBack }}
            footer={<ActionButton label="Restore" onPress={() => onConfirm(selectedIds)} />}
        >
            <SummaryCard
                icon={ShieldCheckIcon}
                tone="success"
                title="This backup is intact"
                message={`Made on ${formatBackupTime(backup.createdAt)}`}
                counts={{ personCount: people.length, documentCount: documents.length, pageCount: pages.length }}
            />
            {deletedItems.length > 0 && (
                <Section title="Deleted since this backup. Choose what to bring back.">
                    <DividedCard>
                        {deletedItems.map((item) => (
                            <DeletedItemRow
                                key={item.id}
                                item={item}
                                people={people}
                                isSelected={selectedIds.has(item.id)}
                                onToggle={() => toggleItem(item.id)}
                            />
                        ))}
                    </DividedCard>
                    {deletedItems.length > 1 && (
                        <ActionButton
                            label={isAllSelected ? 'Select none' : 'Select all'}
                            variant="text"
                            onPress={() =>
                                setSelectedIds(new Set(isAllSelected ? [] : deletedItems.map(({ id }) => id)))
                            }
                        />
                    )}
                </Section>
            )}
            <Notice
                icon={InfoCircleIcon}
                message="Nothing on this phone is erased. If a document is in both places, the newer version is kept."
            />
        </ScreenLayout>
    );
}
