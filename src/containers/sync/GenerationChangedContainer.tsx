import { CloudXmarkIcon, InfoCircleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useDisconnectSync } from '../../store/sync';
import { SYNC_ERROR_TEXTS } from '../../sync/syncErrors';

/** Asks what to do after the store was wiped or replaced from elsewhere. */
export function GenerationChangedContainer({ onBack, onSetUp }: { onBack(): void; onSetUp(): void }) {
    const disconnect = useDisconnectSync();

    return (
        <ScreenLayout
            header={{ title: 'Sync', onBack }}
            footer={
                <>
                    <ActionButton
                        label="Keep on this phone only"
                        isBusy={disconnect.isPending}
                        onPress={disconnect.mutate}
                    />
                    <ActionButton label="Sync these documents again" variant="text" onPress={onSetUp} />
                </>
            }
        >
            <EmptyState icon={CloudXmarkIcon} tone="warning" {...SYNC_ERROR_TEXTS.generationChanged} />
            <Notice icon={InfoCircleIcon} message="To erase this phone too, choose Delete all data in Settings." />
        </ScreenLayout>
    );
}
