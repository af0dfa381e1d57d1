import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';

import { WarningTriangleIcon } from '../assets/icons';
import { ActionButton } from '../components/atoms/ActionButton';
import { EmptyState } from '../components/molecules/EmptyState';
import { ScreenLayout } from '../components/molecules/ScreenLayout';

/** Retrying remounts the children, which reopens storage and locks the app again. Nothing is reported anywhere. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch() {
        hideSplashScreen();
    }

    render() {
        if (!this.state.hasError) return this.props.children;

        return (
            <ScreenLayout
                footer={<ActionButton label="Try again" onPress={() => this.setState({ hasError: false })} />}
            >
                <EmptyState
                    icon={WarningTriangleIcon}
                    tone="danger"
                    title="Something went wrong"
                    message="Validay couldn’t show this screen. Your saved documents are not affected."
                />
            </ScreenLayout>
        );
    }
}
