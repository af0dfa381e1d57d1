import { type PropsWithChildren, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { CoveredContext } from '../components/coveredContext';
import { LockContainer } from '../containers/lock/LockContainer';
import { PrivacyCover } from '../containers/lock/PrivacyCover';
import { lockEnabledSetting } from '../storage/settings/lockSettings';
import { endAbsence, startAbsence, useLockStatus } from '../store/lock';
import { useOperationContext } from '../store/session';
import { useSetting } from '../store/settings';

/** Unmounts `children` while the app is locked, so that no screen, sheet, dialog or accessibility node remains. */
export function LockGate({ children }: PropsWithChildren) {
    const { services, reportError } = useOperationContext();
    const { clock, screenPrivacy } = services;
    const isLockEnabled = useSetting(lockEnabledSetting);
    const status = useLockStatus();

    useEffect(() => {
        screenPrivacy.setAppSwitcherHidden(isLockEnabled).catch(reportError);
    }, [isLockEnabled, reportError, screenPrivacy]);

    // `inactive` is not timed: Face ID, Control Centre and system alerts cause it while the user is present.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'background') startAbsence(clock);
            if (state === 'active') endAbsence(clock);
        });

        return () => subscription.remove();
    }, [clock]);

    if (status === 'locked') return <LockContainer />;

    return (
        <>
            {/* Flattening this view would reparent the navigator whenever `aria-hidden` changes. */}
            <View collapsable={false} aria-hidden={status === 'covered'} style={styles.content}>
                <CoveredContext value={status === 'covered'}>{children}</CoveredContext>
            </View>
            {status === 'covered' && <PrivacyCover />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
