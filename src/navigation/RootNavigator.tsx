import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    StackActions,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { DefaultRemindersScreen } from '../screens/DefaultRemindersScreen';
import { useLockStatus } from '../store/lock';
import { useTappedReminderStore } from '../store/reminders';
import { useRestoreRequestStore } from '../store/session';
import type { StackRoutes } from '../types/navigation';
import { backupScreens } from './backupScreens';
import { documentScreens } from './documentScreens';
import { editorScreens } from './editorScreens';
import { exportScreens } from './exportScreens';
import { peopleScreens } from './peopleScreens';
import { renderScreenLayout } from './renderScreenLayout';
import { Stack } from './stack';
import { syncScreens } from './syncScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
    const { dark, colors } = useTheme();
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    const navigationRef = useNavigationContainerRef<StackRoutes>();
    const [isReady, setIsReady] = useState(false);
    const tappedDocumentId = useTappedReminderStore((state) => state.documentId);
    const isRestoreRequested = useRestoreRequestStore((state) => state.isRestoreRequested);
    // A tap can arrive while the app is still covered, and a lock that follows would discard the pushed screen.
    const canNavigate = useLockStatus() === 'unlocked' && isReady;

    useEffect(() => {
        if (!canNavigate || !tappedDocumentId) return;

        useTappedReminderStore.setState({ documentId: null });
        navigationRef.dispatch(StackActions.push('DocumentDetail', { documentId: tappedDocumentId }));
    }, [canNavigate, navigationRef, tappedDocumentId]);

    useEffect(() => {
        if (!canNavigate || !isRestoreRequested) return;

        useRestoreRequestStore.setState({ isRestoreRequested: false });
        navigationRef.navigate('Restore');
    }, [canNavigate, isRestoreRequested, navigationRef]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
            onReady={() => setIsReady(true)}
        >
            {/* Each container renders its own header, because the title and the actions depend on its state. */}
            <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="DefaultReminders" component={DefaultRemindersScreen} />
                {documentScreens}
                {editorScreens}
                {exportScreens}
                {peopleScreens}
                {syncScreens}
                {backupScreens}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
