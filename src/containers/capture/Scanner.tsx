import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FlashIcon, FlashOffIcon, NavArrowLeftIcon, XmarkIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { getFrameAspectRatio } from '../../domain/scannerFrame';
import type { CombinedScans } from '../../recognition/combineScans';
import { addPhotos, countDraftPages } from '../../store/draft/draftPages';
import { useDraftStore } from '../../store/draft/draftStore';
import { showError } from '../../store/errorStore';
import { useOperationContext } from '../../store/session';
import { getTemplate } from '../../templates/lookup';
import { useColors } from '../../theme/theme';
import type { StepProps } from '../editor/steps/StepLayout';
import { ScannerControls } from './ScannerControls';
import { ScannerOverlay } from './ScannerOverlay';

interface ScannerProps extends StepProps {
    scans: CombinedScans;
    /** False until the permission is granted, and while another screen covers this one. */
    isActive: boolean;
    onOpenLibrary(): void;
    onFailure(): void;
    onDone(): void;
}

export function Scanner({ draft, scans, isActive, onBack, onClose, onOpenLibrary, onFailure, onDone }: ScannerProps) {
    const context = useOperationContext();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const cameraRef = useRef<CameraView>(null);
    const [isReady, setIsReady] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const pageCount = useDraftStore(countDraftPages);
    const template = draft.templateId ? getTemplate(draft.templateId) : null;
    const frameAspectRatio = getFrameAspectRatio(template);
    const capture = useMutation({
        mutationFn: async () => cameraRef.current?.takePictureAsync(),
        onMutate: () => void impactAsync(),
        // The import is not awaited, so the next page can be taken while this one is stored and read.
        onSuccess: (photo) => void (photo && addPhotos(context, [{ ...photo, frameAspectRatio }]).catch(showError)),
        onError: (error) => showError(error, 'Couldn’t take the photo'),
    });

    return (
        <View
            style={[
                styles.screen,
                { paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: colors.viewerBackground },
            ]}
        >
            {isActive && <StatusBar style="light" />}
            <View style={styles.header}>
                <IconButton
                    icon={onBack ? NavArrowLeftIcon : XmarkIcon}
                    label={onBack ? 'Back' : 'Close'}
                    color={colors.onViewer}
                    onPress={onBack ?? onClose}
                />
                <AppText variant="label" role="heading" color={colors.onViewer} maxFontSizeMultiplier={1.4}>
                    Page {Math.min(pageCount + 1, MAX_PAGE_COUNT)}
                </AppText>
                <IconButton
                    icon={isTorchOn ? FlashOffIcon : FlashIcon}
                    label={isTorchOn ? 'Turn off the torch' : 'Turn on the torch'}
                    color={colors.onViewer}
                    onPress={() => setIsTorchOn(!isTorchOn)}
                />
            </View>
            <View style={styles.viewfinder}>
                {isActive && (
                    <CameraView
                        ref={cameraRef}
                        facing="back"
                        enableTorch={isTorchOn}
                        onCameraReady={() => setIsReady(true)}
                        onMountError={onFailure}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <ScannerOverlay draft={draft} template={template} scans={scans} pageCount={pageCount} />
            </View>
            <ScannerControls
                draft={draft}
                pageCount={pageCount}
                isCameraReady={isActive && isReady}
                isCapturing={capture.isPending}
                onCapture={() => capture.mutate()}
                onOpenLibrary={onOpenLibrary}
                onDone={onDone}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: 4 },
    viewfinder: { flex: 1, overflow: 'hidden' },
});
