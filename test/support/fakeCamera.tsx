import { useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { ImageFile } from '../../src/domain/image';

/** The state behind the Jest mock of expo-camera. */
export const fakeCamera = {
    permissionStatus: 'granted' as 'granted' | 'denied',
    /** Produces the photo of the next shot. */
    takePhoto: (): Promise<ImageFile> => Promise.reject(new Error('fakeCamera.takePhoto is not set')),
};

async function getPermission() {
    return { status: fakeCamera.permissionStatus, granted: fakeCamera.permissionStatus === 'granted' };
}

export function useCameraPermissions() {
    const [permission, setPermission] = useState(null);
    const refreshPermission = useCallback(() => getPermission().then(setPermission), []);

    useEffect(() => void refreshPermission(), [refreshPermission]);

    return [permission, refreshPermission, refreshPermission];
}

export function CameraView({ ref, onCameraReady, enableTorch }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: () => fakeCamera.takePhoto() }));
    useEffect(() => void onCameraReady());

    return <View testID="camera" aria-selected={enableTorch} />;
}
