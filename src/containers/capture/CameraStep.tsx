import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { CameraIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import type { CombinedScans } from '../../recognition/combineScans';
import { usePickPhotos } from '../../store/draft/draftPages';
import { showError } from '../../store/errorStore';
import { useForegroundListener } from '../../store/useForegroundListener';
import type { StepProps } from '../editor/steps/StepLayout';
import { Scanner } from './Scanner';

const DENIED_TEXT = {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan a document. Pages are read on this phone and never sent anywhere.',
};
const FAILED_TEXT = {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can choose a photo or type the details instead.',
};

interface CameraStepProps extends StepProps {
    scans: CombinedScans;
    /** Continues to the review, with or without pages. */
    onDone(): void;
}

export function CameraStep({ onDone, ...props }: CameraStepProps) {
    const [permission, , refreshPermission] = useCameraPermissions({ request: true });
    const [hasFailed, setHasFailed] = useState(false);
    const isFocused = useIsFocused();
    const pickPhotos = usePickPhotos();
    const isDenied = permission?.status === 'denied';

    function openLibrary() {
        pickPhotos.mutate(undefined, { onSuccess: (hasSelection) => hasSelection && onDone() });
    }

    // The user may have allowed the camera in the system settings.
    useForegroundListener(() => void refreshPermission().catch(showError));

    if (!isDenied && !hasFailed) {
        return (
            <Scanner
                {...props}
                isActive={permission?.granted === true && isFocused}
                onOpenLibrary={openLibrary}
                onFailure={() => setHasFailed(true)}
                onDone={onDone}
            />
        );
    }

    return (
        <ScreenLayout header={{ title: 'Camera', onBack: props.onBack, onClose: props.onClose }}>
            <EmptyState icon={CameraIcon} {...(isDenied ? DENIED_TEXT : FAILED_TEXT)}>
                {isDenied ? (
                    <ActionButton label="Open settings" onPress={() => openSettings().catch(showError)} />
                ) : (
                    <ActionButton label="Try again" onPress={() => setHasFailed(false)} />
                )}
                <ActionButton label="Choose from photo library" variant="text" onPress={openLibrary} />
                <ActionButton label="Enter manually" variant="text" onPress={onDone} />
            </EmptyState>
        </ScreenLayout>
    );
}
