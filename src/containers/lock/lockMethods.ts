import { Platform } from 'react-native';

import { FaceIdIcon, FingerprintIcon, LockIcon, PasswordCursorIcon } from '../../assets/icons';
import type { IconSource } from '../../components/atoms/Icon';
import type { AuthenticationMethod } from '../../services/authenticator';

interface LockMethod {
    icon: IconSource;
    unlockLabel: string;
    /** What turning the lock on requires, as a subtitle. */
    summary: string;
    isBiometric: boolean;
}

const IS_ANDROID = Platform.OS === 'android';

const LOCK_METHODS: Record<AuthenticationMethod | 'unknown', LockMethod> = {
    face: {
        icon: FaceIdIcon,
        unlockLabel: IS_ANDROID ? 'Unlock with your face' : 'Unlock with Face ID',
        summary: IS_ANDROID ? 'Face or passcode' : 'Face ID or passcode',
        isBiometric: true,
    },
    fingerprint: {
        icon: FingerprintIcon,
        unlockLabel: 'Unlock with fingerprint',
        summary: 'Fingerprint or passcode',
        isBiometric: true,
    },
    passcode: {
        icon: PasswordCursorIcon,
        unlockLabel: 'Unlock with passcode',
        summary: 'Your phone’s passcode',
        isBiometric: false,
    },
    none: { icon: LockIcon, unlockLabel: 'Unlock', summary: 'Needs a passcode on this phone', isBiometric: false },
    unknown: { icon: LockIcon, unlockLabel: 'Unlock', summary: 'Your phone’s screen lock', isBiometric: false },
};

export function describeLockMethod(method: AuthenticationMethod | undefined): LockMethod {
    return LOCK_METHODS[method ?? 'unknown'];
}
