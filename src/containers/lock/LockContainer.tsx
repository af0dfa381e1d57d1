import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { RadarIcon } from '../../assets/brandIcons';
import { InfoCircleIcon, WarningCircleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { Icon } from '../../components/atoms/Icon';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import type { AuthenticationResult } from '../../services/authenticator';
import { AUTHENTICATION_FAILURE_MESSAGES, NOT_ENROLLED_MESSAGE } from '../../store/authenticationMessages';
import { authenticateOwner, useAuthenticationMethod } from '../../store/lock';
import { useOperationContext } from '../../store/session';
import { useForegroundListener } from '../../store/useForegroundListener';
import { useColors } from '../../theme/theme';
import { describeLockMethod } from './lockMethods';

export function LockContainer() {
    const { services, reportError } = useOperationContext();
    const colors = useColors();
    const method = useAuthenticationMethod();
    const { icon, unlockLabel, isBiometric } = describeLockMethod(method);
    const [result, setResult] = useState<AuthenticationResult | null>(null);
    const hasPromptedRef = useRef(false);

    async function showPrompt() {
        setResult(await authenticateOwner(services, 'Unlock Validay'));
    }

    // Only once: closing a prompt also returns the app to the foreground, which would otherwise reopen it.
    function showInitialPrompt() {
        if (hasPromptedRef.current || AppState.currentState !== 'active') return;

        hasPromptedRef.current = true;
        services.screenPrivacy.dismissSystemSheets().catch(reportError).then(showPrompt);
    }

    const onMount = useEffectEvent(showInitialPrompt);

    useEffect(() => onMount(), []);
    useForegroundListener(showInitialPrompt);

    const footer = (
        <>
            <ActionButton label={unlockLabel} icon={icon} onPress={showPrompt} />
            {/* The system has one prompt, which offers the passcode beside or after the biometric check. */}
            {isBiometric && <ActionButton label="Use passcode" variant="text" onPress={showPrompt} />}
        </>
    );

    return (
        <ScreenLayout footer={footer}>
            <EmptyState
                illustration={
                    <BrandGradient style={styles.appIcon}>
                        <Icon source={RadarIcon} size={56} color={colors.onBrand} />
                    </BrandGradient>
                }
                title="Validay is locked"
                message="Your documents are hidden until you unlock."
            />
            {(result === 'lockedOut' || result === 'failed') && (
                <Notice icon={WarningCircleIcon} tone="danger" message={AUTHENTICATION_FAILURE_MESSAGES[result]} />
            )}
            {method === 'passcode' && <Notice icon={InfoCircleIcon} message={NOT_ENROLLED_MESSAGE} />}
            {method === 'none' && (
                <Notice
                    icon={WarningCircleIcon}
                    tone="warning"
                    title={NOT_ENROLLED_MESSAGE}
                    message="This phone no longer has a passcode. Nothing was deleted: set one, then come back."
                    actions={[{ label: 'Open settings', onPress: () => openSettings().catch(reportError) }]}
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    appIcon: { width: 96, height: 96, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
});
