import { Notice } from '../../components/molecules/Notice';
import { lockEnabledSetting, lockOfferAnsweredSetting } from '../../storage/settings/lockSettings';
import { useSaveSetting, useSetting } from '../../store/settings';
import { useLockSwitch } from './useLockSwitch';

/** Radar renders it only while documents exist. */
export function LockOfferNotice() {
    const isLockEnabled = useSetting(lockEnabledSetting);
    const isAnswered = useSetting(lockOfferAnsweredSetting);
    const saveAnswered = useSaveSetting(lockOfferAnsweredSetting);
    const { icon, switchLock, dialog } = useLockSwitch();

    if (isLockEnabled || isAnswered) return null;

    return (
        <>
            <Notice
                icon={icon}
                tone="accent"
                title="Lock Validay?"
                message="Keep your documents hidden from anyone else who holds your phone."
                actions={[
                    { label: 'Turn on app lock', onPress: () => switchLock(true) },
                    { label: 'Not now', onPress: () => saveAnswered.mutate(true) },
                ]}
            />
            {dialog}
        </>
    );
}
