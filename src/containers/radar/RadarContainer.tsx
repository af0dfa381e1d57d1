import { Suspense, useMemo } from 'react';

import { ShieldCheckIcon, SuitcaseIcon } from '../../assets/icons';
import { DocumentsIllustration } from '../../assets/illustrations/DocumentsIllustration';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { computeRadar } from '../../domain/radar';
import { useDocuments } from '../../store/documents';
import { usePeople } from '../../store/people';
import { useToday } from '../../store/todayStore';
import { BackupNotice } from '../backup/BackupNotice';
import { RestoreNotice } from '../backup/RestoreNotice';
import { DraftNotice } from '../editor/DraftNotice';
import { LockOfferNotice } from '../lock/LockOfferNotice';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { SyncNotices } from '../sync/SyncNotices';
import { RadarList } from './RadarList';

interface RadarContainerProps {
    onOpenDocument(documentId: string): void;
    onAddDocument(): void;
    onResumeDraft(): void;
    onCheckTrip(): void;
    onOpenBackup(): void;
    onRestore(): void;
    onOpenSync(): void;
}

export function RadarContainer(props: RadarContainerProps) {
    const documents = useDocuments();
    const people = usePeople();
    const today = useToday();
    const radar = useMemo(() => computeRadar(documents, people, today), [documents, people, today]);
    const topNotices = (
        <>
            <DraftNotice onResume={props.onResumeDraft} />
            <RestoreNotice onOpenRestore={props.onRestore} />
            <SyncNotices onOpenSync={props.onOpenSync} onOpenDocument={props.onOpenDocument} />
            <ReminderNotice hasDocuments={documents.length > 0} />
        </>
    );

    if (documents.length === 0) {
        return (
            <ScreenLayout header={{ title: 'Radar' }}>
                {topNotices}
                <EmptyState
                    illustration={<DocumentsIllustration />}
                    title="No documents yet"
                    message="Add a passport, ID or visa and get reminded long before it expires."
                >
                    <ActionButton label="Add document" onPress={props.onAddDocument} />
                    <ActionButton label="Restore from a backup" variant="text" onPress={props.onRestore} />
                </EmptyState>
                <Notice icon={ShieldCheckIcon} message="No account. Your documents stay on this phone." />
            </ScreenLayout>
        );
    }

    return (
        <ScreenLayout
            header={{
                title: 'Radar',
                action: { icon: SuitcaseIcon, label: 'Check a trip', onPress: props.onCheckTrip },
            }}
            isScrollable={false}
        >
            <RadarList
                radar={radar}
                topNotices={topNotices}
                bottomNotices={
                    <>
                        <LockOfferNotice />
                        {/* Its queries are not preloaded, and must not delay the rest of Radar. */}
                        <Suspense>
                            <BackupNotice onOpenBackup={props.onOpenBackup} />
                        </Suspense>
                    </>
                }
                onOpenDocument={props.onOpenDocument}
                onCheckTrip={props.onCheckTrip}
            />
        </ScreenLayout>
    );
}
